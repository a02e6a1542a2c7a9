// Hermes has no `Intl.Segmenter`.
import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** Returns the first grapheme cluster of `name` in upper case. A flag or an emoji can span several code points. */
export function getAvatarInitial(name: string): string {
  const [initial = ''] = splitGraphemes(name);
  return initial.toUpperCase();
}
