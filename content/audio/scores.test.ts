import { listTonalNotes } from './renderLoop';
import { MUSIC_TRACKS, SCORES } from './scores';
import { convertBeatsToSamples, countLoopSamples } from './scoreTiming';
import { SAMPLE_RATE } from './signal';

describe.each(MUSIC_TRACKS)('the %s score', (track) => {
  const score = SCORES[track];

  it('lasts over four minutes', () => {
    expect(countLoopSamples(score) / SAMPLE_RATE).toBeGreaterThan(240);
  });

  it('has no two sections of the same kind and chords', () => {
    const distinctSections = new Set(score.sections.map((section) => JSON.stringify(section)));
    expect(distinctSections.size).toBe(score.sections.length);
  });

  it('varies its melody when the same chords and patterns recur', () => {
    const melody = score.tonalParts.find((part) => part.isMelody);
    const [section] = score.sections;
    expect(listTonalNotes(score, melody, section, melody.patterns.length)).not.toEqual(
      listTonalNotes(score, melody, section, 0),
    );
  });
});

it('keeps the upbeat score on a half-second grid for an hour of repeats', () => {
  expect(convertBeatsToSamples(SCORES.upbeat, 7200)).toBe(3600 * SAMPLE_RATE);
});
