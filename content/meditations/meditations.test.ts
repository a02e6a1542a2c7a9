import { meditationSchema } from '@/domain/catalog/schema';
import { MEDITATION_THEMES } from '@/domain/catalog/vocabulary';

import { getMeditationMusicTrack, meditations } from './index';

const SLOW_SPEECH_WORDS_PER_SECOND = 2;

/** Seconds from the end of each spoken sentence to the next one, or to the end of the meditation. */
function getSilenceDurations({ guidance, minutes }) {
  return guidance.map((entry, index) => {
    const nextStartSeconds = guidance[index + 1]?.atSeconds ?? minutes * 60;
    return nextStartSeconds - entry.atSeconds - entry.text.split(' ').length / SLOW_SPEECH_WORDS_PER_SECOND;
  });
}

describe('meditations', () => {
  it('match the catalogue schema', () => {
    expect(meditationSchema.array().parse(meditations)).toEqual(meditations);
  });

  it.each(['id', 'title'])('each have a unique %s', (field) => {
    expect(new Set(meditations.map((meditation) => meditation[field])).size).toBe(meditations.length);
  });

  it('include three-minute-reset', () => {
    expect(meditations).toContainEqual(
      expect.objectContaining({ id: 'three-minute-reset', theme: 'calm', minutes: 3 }),
    );
  });
});

describe.each(MEDITATION_THEMES)('the %s theme', (theme) => {
  const themeMeditations = meditations.filter((meditation) => meditation.theme === theme);

  it('has three meditations', () => {
    expect(themeMeditations).toHaveLength(3);
  });

  it('has a meditation of at most five minutes', () => {
    expect(Math.min(...themeMeditations.map((meditation) => meditation.minutes))).toBeLessThanOrEqual(5);
  });
});

describe.each(meditations)('guidance of $id', (meditation) => {
  const sentences = meditation.guidance.map((entry) => entry.text);

  it('has one sentence per entry', () => {
    expect(sentences.filter((sentence) => !/^[A-Z][^.?!]*[.?]”?$/.test(sentence))).toEqual([]);
  });

  it('leaves at least two seconds after each sentence', () => {
    expect(Math.min(...getSilenceDurations(meditation))).toBeGreaterThanOrEqual(2);
  });

  it('has no silence longer than 70 seconds', () => {
    expect(Math.max(...getSilenceDurations(meditation))).toBeLessThanOrEqual(70);
  });

  it('mentions neither breath-holding nor a supine position', () => {
    expect(sentences.join(' ')).not.toMatch(
      /hold\w* (your|the) breath|\b(lie|lying) (flat|back|down|on your back)/i,
    );
  });
});

describe('getMeditationMusicTrack', () => {
  it.each([
    ['calm', 'calm'],
    ['gratitude', 'warm'],
    ['sleep', 'night'],
  ])('maps the %s theme to the %s track', (theme, expectedTrack) => {
    expect(getMeditationMusicTrack({ theme })).toBe(expectedTrack);
  });
});
