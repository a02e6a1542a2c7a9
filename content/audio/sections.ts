import type { MusicTrack } from '../mediaIds';

/** MIDI note numbers of a five-voice chord, lowest first. */
export type Chord = [number, number, number, number, number];

export interface Section {
  /** Decides which parts play. */
  kind: 'intro' | 'verse' | 'chorus' | 'bridge';
  chords: Chord[];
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
const F_SHARP_MINOR7: Chord = [42, 57, 61, 64, 69];
const G_ADD9: Chord = [43, 59, 62, 67, 69];
const G_MINOR7: Chord = [43, 58, 62, 65, 70];
const LOW_A_FLAT: Chord = [44, 51, 56, 60, 63];
const LOW_B_FLAT_MINOR7: Chord = [46, 53, 56, 61, 65];
const LOW_D_FLAT: Chord = [49, 53, 56, 61, 68];
const LOW_F_MINOR7: Chord = [41, 53, 56, 60, 63];
const LOW_G_FLAT_MAJOR7: Chord = [42, 54, 58, 61, 65];

type ProgressionName = 'a' | 'b' | 'c' | 'd';
type Progressions = Record<ProgressionName, Chord[]>;
/** The kind of each section, and the progressions that it plays in order. */
type Form = [kind: Section['kind'], ...progressionNames: ProgressionName[]][];

const D_MAJOR_PROGRESSIONS: Progressions = {
  a: [D_MAJOR, A_ADD9, B_MINOR7, G_ADD9],
  b: [D_MAJOR, F_SHARP_MINOR7, G_ADD9, A_ADD9],
  c: [B_MINOR7, G_ADD9, E_MINOR7, A_ADD9],
  d: [G_ADD9, A_ADD9, F_SHARP_MINOR7, B_MINOR7],
};

const A_MINOR_PROGRESSIONS: Progressions = {
  a: [A_MINOR7, F_ADD9, C_ADD9, G_ADD9],
  b: [C_ADD9, E_MINOR7, D_MINOR7, G_ADD9],
  c: [D_MINOR7, A_MINOR7, F_ADD9, G_ADD9],
  d: [F_ADD9, G_ADD9, E_MINOR7, A_MINOR7],
};

const F_MAJOR_PROGRESSIONS: Progressions = {
  a: [F_ADD9, A_MINOR7, B_FLAT_MAJOR7, C_ADD9],
  b: [F_ADD9, D_MINOR7, G_MINOR7, C_ADD9],
  c: [D_MINOR7, B_FLAT_MAJOR7, F_ADD9, C_ADD9],
  d: [B_FLAT_MAJOR7, A_MINOR7, G_MINOR7, C_ADD9],
};

const D_FLAT_MAJOR_PROGRESSIONS: Progressions = {
  a: [LOW_D_FLAT, LOW_B_FLAT_MINOR7, LOW_G_FLAT_MAJOR7, LOW_A_FLAT],
  b: [LOW_D_FLAT, LOW_F_MINOR7, LOW_G_FLAT_MAJOR7, LOW_A_FLAT],
  c: [LOW_B_FLAT_MINOR7, LOW_G_FLAT_MAJOR7, LOW_D_FLAT, LOW_A_FLAT],
  d: [LOW_G_FLAT_MAJOR7, LOW_F_MINOR7, LOW_B_FLAT_MINOR7, LOW_A_FLAT],
};

// prettier-ignore
const WORKOUT_FORM: Form = [
  ['intro', 'a', 'a'], ['verse', 'a', 'b'], ['chorus', 'd', 'b'], ['verse', 'a', 'c'],
  ['chorus', 'd', 'a'], ['bridge', 'c', 'c'], ['verse', 'b', 'c'], ['chorus', 'd', 'd'],
  ['intro', 'c', 'b'], ['verse', 'b', 'b'], ['chorus', 'a', 'd'], ['bridge', 'c', 'd'],
  ['verse', 'c', 'a'], ['chorus', 'b', 'd'], ['chorus', 'b', 'a'], ['bridge', 'd', 'c'],
];

// prettier-ignore
const AMBIENT_FORM: Form = [
  ['verse', 'a'], ['verse', 'c'], ['chorus', 'b'], ['bridge', 'd'], ['verse', 'b'],
  ['chorus', 'a'], ['bridge', 'c'], ['verse', 'd'], ['chorus', 'c'], ['bridge', 'b'],
];

function arrangeSections(form: Form, progressions: Progressions): Section[] {
  return form.map(([kind, ...names]) => ({ kind, chords: names.flatMap((name) => progressions[name]) }));
}

export const SECTIONS: Record<MusicTrack, Section[]> = {
  upbeat: arrangeSections(WORKOUT_FORM, D_MAJOR_PROGRESSIONS),
  steady: arrangeSections(WORKOUT_FORM, A_MINOR_PROGRESSIONS),
  calm: arrangeSections(AMBIENT_FORM, D_MAJOR_PROGRESSIONS),
  warm: arrangeSections(AMBIENT_FORM, F_MAJOR_PROGRESSIONS),
  night: arrangeSections(AMBIENT_FORM, D_FLAT_MAJOR_PROGRESSIONS),
};
