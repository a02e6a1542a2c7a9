import { compareStrings } from '../collections';

export interface Voice {
  identifier: string;
  /** A BCP 47 language tag. */
  language: string;
  quality: string;
}

/** The accent that phones of other languages are most likely to have installed. */
const FALLBACK_LANGUAGE_TAG = 'en-US';

function getQualityRank({ identifier, quality }: Voice): number {
  // expo-speech reports the premium voices of iOS as 'Default'.
  if (identifier.includes('.premium.')) return 2;
  return quality === 'Enhanced' ? 1 : 0;
}

/** Android's network voices are silent or late without a good connection. */
function isOfflineEnglishVoice({ identifier, language }: Voice): boolean {
  return /^en\b/.test(language) && !identifier.endsWith('-network');
}

/**
 * Returns the English voice of the highest quality, preferring the accents of `languageTags` in their order.
 * Returns undefined if none exceeds the default quality, since the system's own choice is then the best.
 */
export function selectBestVoice(voices: Voice[], languageTags: string[]): Voice | undefined {
  const ascendingTags = [...languageTags, FALLBACK_LANGUAGE_TAG].reverse();
  const getAccentRank = (voice: Voice) => ascendingTags.lastIndexOf(voice.language);
  const [bestVoice] = voices
    .filter((voice) => isOfflineEnglishVoice(voice) && getQualityRank(voice) > 0)
    .sort(
      (first, second) =>
        getQualityRank(second) - getQualityRank(first) ||
        getAccentRank(second) - getAccentRank(first) ||
        compareStrings(first.identifier, second.identifier),
    );
  return bestVoice;
}
