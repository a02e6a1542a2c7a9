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
import { SECTIONS, type Section } from './sections';
import { UPBEAT_BEATS_PER_MINUTE } from './tempo';

export type VoiceIndex = 0 | 1 | 2 | 3 | 4;

interface Part {
  instrument: Instrument;
  gain: number;
  silentIn?: Section['kind'][];
}

/** A part that takes its pitches from the current chord. */
export interface TonalPart extends Part {
  /** The pitches of a melody's patterns are varied in each section. */
  isMelody?: boolean;
  durationBeats: number;
  transposeSemitones: number;
  /** Successive chords cycle through the patterns. `beat` is relative to the chord's start. */
  patterns: [beat: number, ...voices: VoiceIndex[]][][];
}

/** A part with a fixed pitch, repeated for every chord. */
export interface DrumPart extends Part {
  pitch: number;
  beats: number[];
}

export interface Score {
  beatsPerMinute: number;
  beatsPerChord: number;
  sections: Section[];
  tonalParts: TonalPart[];
  drumParts: DrumPart[];
  /** Gain of the first echo of the tonal parts. */
  echoGain: number;
  targetRmsDecibels: number;
}

const PAD_PART: TonalPart = {
  instrument: PAD,
  gain: 0.2,
  durationBeats: 8,
  transposeSemitones: 0,
  patterns: [[[0, 0, 1, 2, 3, 4]]],
};

const COUNTERMELODY_PART: TonalPart = {
  instrument: CHIME,
  silentIn: ['intro', 'verse'],
  gain: 0.13,
  durationBeats: 1,
  transposeSemitones: 12,
  isMelody: true,
  // prettier-ignore
  patterns: [[[0, 4], [3, 3]], [[0, 2], [2, 3], [4, 4]]],
};

const ARPEGGIO_PART: TonalPart = {
  instrument: ELECTRIC_PIANO,
  silentIn: ['verse', 'bridge'],
  gain: 0.14,
  durationBeats: 1.5,
  transposeSemitones: 0,
  // prettier-ignore
  patterns: [[[1, 1], [2, 2], [3, 3], [4, 4], [5, 3], [6, 2]]],
};

export const SCORES: Record<MusicTrack, Score> = {
  upbeat: {
    beatsPerMinute: UPBEAT_BEATS_PER_MINUTE,
    beatsPerChord: 8,
    sections: SECTIONS.upbeat,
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
        silentIn: ['intro', 'bridge'],
        gain: 0.3,
        durationBeats: 1,
        transposeSemitones: 12,
        isMelody: true,
        // prettier-ignore
        patterns: [
          [[0, 4], [1, 3], [1.5, 4], [2.5, 2], [4, 3], [5.5, 2], [6.5, 1]],
          [[0.5, 2], [1, 3], [2, 4], [3.5, 3], [5, 2]],
          [[0, 2], [0.5, 3], [1.5, 4], [3, 3], [4, 4], [5.5, 3], [6.5, 2]],
          [[0, 3], [1.5, 2], [3, 1], [6, 2], [7, 3]],
        ],
      },
      COUNTERMELODY_PART,
    ],
    drumParts: [
      { instrument: KICK_DRUM, gain: 0.6, pitch: 35, beats: [0, 1, 2, 3, 4, 5, 6, 7] },
      { instrument: WOODBLOCK, silentIn: ['intro'], gain: 0.16, pitch: 81, beats: [1, 3, 5, 7] },
      {
        instrument: HI_HAT,
        silentIn: ['bridge'],
        gain: 0.1,
        pitch: 110,
        beats: [0.5, 1.5, 2.5, 3.5, 3.75, 4.5, 5.5, 6.5, 7.5],
      },
    ],
    echoGain: 0.22,
    targetRmsDecibels: -22,
  },
  steady: {
    beatsPerMinute: 104,
    beatsPerChord: 8,
    sections: SECTIONS.steady,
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
        silentIn: ['intro', 'bridge'],
        gain: 0.22,
        durationBeats: 1,
        transposeSemitones: 12,
        isMelody: true,
        // prettier-ignore
        patterns: [
          [[1, 2], [2, 3], [3.5, 4], [6, 3]],
          [[1, 4], [2.5, 2], [4, 1]],
        ],
      },
      COUNTERMELODY_PART,
    ],
    drumParts: [
      { instrument: KICK_DRUM, gain: 0.5, pitch: 35, beats: [0, 2, 4, 5.5, 6] },
      { instrument: WOODBLOCK, silentIn: ['intro'], gain: 0.13, pitch: 76, beats: [1, 3, 5, 7] },
      {
        instrument: HI_HAT,
        silentIn: ['bridge'],
        gain: 0.06,
        pitch: 110,
        beats: [0.5, 1.5, 2.5, 3.5, 4.5, 5.5, 6.5, 7.5],
      },
    ],
    echoGain: 0.25,
    targetRmsDecibels: -23,
  },
  calm: {
    beatsPerMinute: 64,
    beatsPerChord: 8,
    sections: SECTIONS.calm,
    tonalParts: [
      PAD_PART,
      {
        instrument: CHIME,
        gain: 0.26,
        durationBeats: 3,
        transposeSemitones: 12,
        isMelody: true,
        // prettier-ignore
        patterns: [[[2, 4], [5, 3]], [[3, 2]], [[2, 3], [3.5, 4], [6, 2]]],
      },
      ARPEGGIO_PART,
    ],
    drumParts: [],
    echoGain: 0.3,
    targetRmsDecibels: -26,
  },
  warm: {
    beatsPerMinute: 66,
    beatsPerChord: 8,
    sections: SECTIONS.warm,
    tonalParts: [
      PAD_PART,
      {
        instrument: ELECTRIC_PIANO,
        gain: 0.26,
        durationBeats: 3,
        transposeSemitones: 12,
        isMelody: true,
        // prettier-ignore
        patterns: [[[2, 1], [3, 2], [4, 3], [5.5, 4]], [[2, 4], [3.5, 3], [5, 2]]],
      },
      ARPEGGIO_PART,
    ],
    drumParts: [],
    echoGain: 0.3,
    targetRmsDecibels: -26,
  },
  night: {
    beatsPerMinute: 42,
    beatsPerChord: 8,
    sections: SECTIONS.night,
    tonalParts: [
      PAD_PART,
      {
        instrument: { ...CHIME, attackSeconds: 0.08 },
        gain: 0.15,
        durationBeats: 3,
        transposeSemitones: 12,
        isMelody: true,
        patterns: [[[3, 3]], [[4, 2]], [[2, 3]]],
      },
    ],
    drumParts: [],
    echoGain: 0.35,
    targetRmsDecibels: -28,
  },
};

export const MUSIC_TRACKS = Object.keys(SCORES) as MusicTrack[];
