import { renderLoop } from './renderLoop';
import { AAC_FRAME_SAMPLES, measurePeakDecibels, measureRmsDecibels } from './signal';

/** A one-second loop whose only note starts on the last beat and sustains across the loop boundary. */
const score = {
  beatsPerMinute: 120,
  beatsPerChord: 2,
  sections: [{ kind: 'verse', chords: [[45, 57, 60, 64, 67]] }],
  tonalParts: [
    {
      instrument: { attackSeconds: 0.05, releaseSeconds: 0.1, partials: [{ frequencyRatio: 1, gain: 1 }] },
      gain: 1,
      durationBeats: 1.5,
      transposeSemitones: 0,
      patterns: [[[1, 0]]],
    },
  ],
  drumParts: [],
  echoGain: 0,
  targetRmsDecibels: -20,
};

describe('renderLoop', () => {
  const loop = renderLoop(score);

  it('returns a whole number of AAC frames', () => {
    expect(loop.length / AAC_FRAME_SAMPLES).toBe(43);
  });

  it('normalises to targetRmsDecibels', () => {
    expect(measureRmsDecibels(loop)).toBeCloseTo(-20);
  });

  it('wraps the end of a note to the start of the loop', () => {
    expect(measurePeakDecibels(loop.subarray(0, AAC_FRAME_SAMPLES))).toBeCloseTo(measurePeakDecibels(loop));
  });

  it('is continuous across the loop boundary', () => {
    const extrapolatedSample = 2 * loop.at(-1) - loop.at(-2);

    expect(loop[0]).toBeCloseTo(extrapolatedSample, 3);
  });

  it('omits a part from the sections that it is silent in', () => {
    const silentPart = { ...score.tonalParts[0], transposeSemitones: 7, silentIn: ['verse'] };

    expect(renderLoop({ ...score, tonalParts: [...score.tonalParts, silentPart] })).toEqual(loop);
  });

  it('is deterministic', () => {
    expect(renderLoop(score)).toEqual(loop);
  });
});
