import { SAMPLE_RATE } from './signal';

interface SinePartial {
  frequencyRatio: number;
  gain: number;
  /** Time constant of the exponential decay. The partial sustains when omitted. */
  decaySeconds?: number;
}

export interface Instrument {
  attackSeconds: number;
  /** Length of the fade that follows a note's duration. */
  releaseSeconds: number;
  partials: SinePartial[];
}

export const PAD: Instrument = {
  attackSeconds: 2,
  releaseSeconds: 3,
  partials: [
    { frequencyRatio: 1, gain: 1 },
    { frequencyRatio: 1.003, gain: 0.3 },
    { frequencyRatio: 1.998, gain: 0.35 },
    { frequencyRatio: 3.002, gain: 0.12 },
    { frequencyRatio: 4, gain: 0.04 },
  ],
};

export const CHIME: Instrument = {
  attackSeconds: 0.012,
  releaseSeconds: 2,
  partials: [
    { frequencyRatio: 1, gain: 1, decaySeconds: 1.5 },
    { frequencyRatio: 2, gain: 0.2, decaySeconds: 0.7 },
    { frequencyRatio: 4.01, gain: 0.06, decaySeconds: 0.25 },
  ],
};

export const ELECTRIC_PIANO: Instrument = {
  attackSeconds: 0.008,
  releaseSeconds: 0.3,
  partials: [
    { frequencyRatio: 1, gain: 1, decaySeconds: 1.2 },
    { frequencyRatio: 2.002, gain: 0.4, decaySeconds: 0.6 },
    { frequencyRatio: 3, gain: 0.15, decaySeconds: 0.3 },
    { frequencyRatio: 5, gain: 0.05, decaySeconds: 0.1 },
  ],
};

export const MARIMBA: Instrument = {
  attackSeconds: 0.004,
  releaseSeconds: 0.08,
  partials: [
    { frequencyRatio: 1, gain: 1, decaySeconds: 0.2 },
    { frequencyRatio: 4, gain: 0.18, decaySeconds: 0.04 },
  ],
};

/** The upper partials keep the line audible on a phone speaker. */
export const BASS: Instrument = {
  attackSeconds: 0.01,
  releaseSeconds: 0.08,
  partials: [
    { frequencyRatio: 1, gain: 1, decaySeconds: 0.7 },
    { frequencyRatio: 2, gain: 0.55, decaySeconds: 0.4 },
    { frequencyRatio: 3, gain: 0.25, decaySeconds: 0.2 },
    { frequencyRatio: 4, gain: 0.12, decaySeconds: 0.15 },
  ],
};

export const KICK_DRUM: Instrument = {
  attackSeconds: 0.003,
  releaseSeconds: 0.08,
  partials: [
    { frequencyRatio: 1, gain: 1, decaySeconds: 0.09 },
    { frequencyRatio: 1.6, gain: 0.6, decaySeconds: 0.04 },
    { frequencyRatio: 2.9, gain: 0.4, decaySeconds: 0.02 },
    { frequencyRatio: 6.3, gain: 0.2, decaySeconds: 0.008 },
  ],
};

export const WOODBLOCK: Instrument = {
  attackSeconds: 0.002,
  releaseSeconds: 0.03,
  partials: [
    { frequencyRatio: 1, gain: 1, decaySeconds: 0.025 },
    { frequencyRatio: 1.47, gain: 0.6, decaySeconds: 0.018 },
    { frequencyRatio: 2.63, gain: 0.4, decaySeconds: 0.01 },
  ],
};

/** A dense inharmonic cluster approximates noise without a random source. */
export const HI_HAT: Instrument = {
  attackSeconds: 0.004,
  releaseSeconds: 0.03,
  partials: [1, 1.071, 1.113, 1.229, 1.307, 1.361, 1.493, 1.579, 1.697, 1.741, 1.867, 1.973].map(
    (frequencyRatio) => ({ frequencyRatio, gain: 0.25, decaySeconds: 0.025 }),
  ),
};

/** A raised-cosine ramp from 0 to 1, clamped at `progress` 1. */
function getFadeGain(progress: number): number {
  return progress >= 1 ? 1 : (1 - Math.cos(Math.PI * progress)) / 2;
}

/** Returns `durationSeconds` of a note followed by its release. `pitch` is a MIDI note number. */
export function renderNote(instrument: Instrument, pitch: number, durationSeconds: number): Float32Array {
  const { attackSeconds, releaseSeconds, partials } = instrument;
  const angularFrequency = 2 * Math.PI * 440 * 2 ** ((pitch - 69) / 12);
  const totalSeconds = durationSeconds + releaseSeconds;

  return new Float32Array(Math.round(totalSeconds * SAMPLE_RATE)).map((_, index) => {
    const seconds = index / SAMPLE_RATE;
    let sample = 0;
    for (const { frequencyRatio, gain, decaySeconds = Infinity } of partials) {
      sample +=
        gain * Math.exp(-seconds / decaySeconds) * Math.sin(angularFrequency * frequencyRatio * seconds);
    }
    return (
      sample * getFadeGain(seconds / attackSeconds) * getFadeGain((totalSeconds - seconds) / releaseSeconds)
    );
  });
}
