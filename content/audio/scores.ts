import type { MusicTrack } from '../mediaIds';
import {
  BASS,
  CHIME,
  ELECTRIC_PIANO,
  HI_HAT,
  KICK_DRUM,
  MARIMBA,
  PAD,
  WOODBLOCK,
  type Instrument,
} from './instruments';

/** MIDI note numbers of a five-voice chord, lowest first. */
export type Chord = [number, number, number, number, number];
type VoiceIndex = 0 | 1 | 2 | 3 | 4;

/** A part that takes its pitches from the current chord. */
export interface TonalPart {
  instrument: Instrument;
  gain: number;
  durationBeats: number;
  transposeSemitones: number;
  /** Successive chords cycle through the patterns. `beat` is relative to the chord's start. */
  patterns: [beat: number, ...voices: VoiceIndex[]][][];
}

/** A part with a fixed pitch, repeated for every chord. */
export interface DrumPart {
  instrument: Instrument;
  gain: number;
  pitch: number;
  beats: number[];
}

export interface Score {
  beatsPerMinute: number;
  beatsPerChord: number;
  chords: Chord[];
  tonalParts: TonalPart[];
  drumParts: DrumPart[];
  /** Gain of the first echo of the tonal parts. */
  echoGain: number;
  targetRmsDecibels: number;
}

const A_ADD9: Chord = [45, 59, 61, 64, 69];
const A_MINOR7: Chord = [45, 57, 60, 64, 67];
const B_FLAT_MAJOR7: Chord = [46, 57, 62, 65, 69];
const B_MINOR7: Chord = [47, 59, 62, 66, 69];
const C_ADD9: Chord = [48, 55, 62, 64, 67];
const D_MAJOR: Chord = [50, 57, 62, 66, 69];
const D_MINOR7: Chord = [50, 57, 60, 65, 69];
const E_MINOR7: Chord = [40, 55, 59, 62, 67];
const F_ADD9: Chord = [41, 57, 60, 65, 67];
const G_ADD9: Chord = [43, 59, 62, 67, 69];
const G_MINOR7: Chord = [43, 58, 62, 65, 70];
const LOW_A_FLAT: Chord = [44, 51, 56, 60, 63];
const LOW_B_FLAT_MINOR7: Chord = [46, 53, 56, 61, 65];
const LOW_D_FLAT: Chord = [49, 53, 56, 61, 68];
const LOW_G_FLAT_MAJOR7: Chord = [42, 54, 58, 61, 65];

const PAD_PART: TonalPart = {
  instrument: PAD,
  gain: 0.2,
  durationBeats: 8,
  transposeSemitones: 0,
  patterns: [[[0, 0, 1, 2, 3, 4]]],
};

export const SCORES: Record<MusicTrack, Score> = {
  upbeat: {
    beatsPerMinute: 124,
    beatsPerChord: 8,
    chords: [
      [D_MAJOR, A_ADD9, B_MINOR7, G_ADD9],
      [D_MAJOR, A_ADD9, G_ADD9, A_ADD9],
      [B_MINOR7, G_ADD9, E_MINOR7, A_ADD9],
    ].flat(),
    tonalParts: [
      {
        instrument: BASS,
        gain: 0.42,
        durationBeats: 0.4,
        transposeSemitones: 0,
        patterns: [[0.5, 1.5, 2.5, 3.5, 4.5, 5.5, 6.5, 7].map((beat) => [beat, 0])],
      },
      {
        instrument: ELECTRIC_PIANO,
        gain: 0.15,
        durationBeats: 0.9,
        transposeSemitones: 0,
        patterns: [[0, 1.5, 3, 4.5, 6].map((beat) => [beat, 1, 2, 3, 4])],
      },
      {
        instrument: MARIMBA,
        gain: 0.3,
        durationBeats: 1,
        transposeSemitones: 12,
        // prettier-ignore
        patterns: [
          [[0, 4], [1, 3], [1.5, 4], [2.5, 2], [4, 3], [5.5, 2], [6.5, 1]],
          [[0.5, 2], [1, 3], [2, 4], [3.5, 3], [5, 2]],
          [[0, 2], [0.5, 3], [1.5, 4], [3, 3], [4, 4], [5.5, 3], [6.5, 2]],
          [[0, 3], [1.5, 2], [3, 1], [6, 2], [7, 3]],
        ],
      },
    ],
    drumParts: [
      { instrument: KICK_DRUM, gain: 0.6, pitch: 35, beats: [0, 1, 2, 3, 4, 5, 6, 7] },
      { instrument: WOODBLOCK, gain: 0.16, pitch: 81, beats: [1, 3, 5, 7] },
      { instrument: HI_HAT, gain: 0.1, pitch: 110, beats: [0.5, 1.5, 2.5, 3.5, 3.75, 4.5, 5.5, 6.5, 7.5] },
    ],
    echoGain: 0.22,
    targetRmsDecibels: -22,
  },
  steady: {
    beatsPerMinute: 104,
    beatsPerChord: 8,
    chords: [
      [A_MINOR7, F_ADD9, C_ADD9, G_ADD9],
      [A_MINOR7, F_ADD9, C_ADD9, E_MINOR7, D_MINOR7, G_ADD9],
    ].flat(),
    tonalParts: [
      { ...PAD_PART, gain: 0.04 },
      {
        instrument: BASS,
        gain: 0.38,
        durationBeats: 1,
        transposeSemitones: 0,
        patterns: [[0, 2.5, 4, 6.5].map((beat) => [beat, 0])],
      },
      {
        instrument: ELECTRIC_PIANO,
        gain: 0.15,
        durationBeats: 2,
        transposeSemitones: 0,
        patterns: [[0, 2.5, 5].map((beat) => [beat, 1, 2, 3, 4])],
      },
      {
        instrument: MARIMBA,
        gain: 0.22,
        durationBeats: 1,
        transposeSemitones: 12,
        // prettier-ignore
        patterns: [
          [[1, 2], [2, 3], [3.5, 4], [6, 3]],
          [[1, 4], [2.5, 2], [4, 1]],
        ],
      },
    ],
    drumParts: [
      { instrument: KICK_DRUM, gain: 0.5, pitch: 35, beats: [0, 2, 4, 5.5, 6] },
      { instrument: WOODBLOCK, gain: 0.13, pitch: 76, beats: [1, 3, 5, 7] },
      { instrument: HI_HAT, gain: 0.06, pitch: 110, beats: [0.5, 1.5, 2.5, 3.5, 4.5, 5.5, 6.5, 7.5] },
    ],
    echoGain: 0.25,
    targetRmsDecibels: -23,
  },
  calm: {
    beatsPerMinute: 64,
    beatsPerChord: 8,
    chords: [D_MAJOR, G_ADD9, B_MINOR7, G_ADD9, E_MINOR7, A_ADD9],
    tonalParts: [
      PAD_PART,
      {
        instrument: CHIME,
        gain: 0.26,
        durationBeats: 3,
        transposeSemitones: 12,
        // prettier-ignore
        patterns: [[[2, 4], [5, 3]], [[3, 2]], [[2, 3], [3.5, 4], [6, 2]]],
      },
    ],
    drumParts: [],
    echoGain: 0.3,
    targetRmsDecibels: -26,
  },
  warm: {
    beatsPerMinute: 66,
    beatsPerChord: 8,
    chords: [F_ADD9, A_MINOR7, B_FLAT_MAJOR7, D_MINOR7, G_MINOR7, C_ADD9],
    tonalParts: [
      PAD_PART,
      {
        instrument: ELECTRIC_PIANO,
        gain: 0.26,
        durationBeats: 3,
        transposeSemitones: 12,
        // prettier-ignore
        patterns: [[[2, 1], [3, 2], [4, 3], [5.5, 4]], [[2, 4], [3.5, 3], [5, 2]]],
      },
    ],
    drumParts: [],
    echoGain: 0.3,
    targetRmsDecibels: -26,
  },
  night: {
    beatsPerMinute: 42,
    beatsPerChord: 8,
    chords: [LOW_D_FLAT, LOW_B_FLAT_MINOR7, LOW_G_FLAT_MAJOR7, LOW_A_FLAT],
    tonalParts: [
      PAD_PART,
      {
        instrument: { ...CHIME, attackSeconds: 0.08 },
        gain: 0.15,
        durationBeats: 3,
        transposeSemitones: 12,
        patterns: [[[3, 3]], [[4, 2]]],
      },
    ],
    drumParts: [],
    echoGain: 0.35,
    targetRmsDecibels: -28,
  },
};

export const MUSIC_TRACKS = Object.keys(SCORES) as MusicTrack[];
