import { MARIMBA, renderNote } from './instruments';
import { SAMPLE_RATE, applyGain, measurePeakDecibels, mixIntoLoop } from './signal';

const CUE_PEAK_DECIBELS = -12;

interface CueNote {
  pitch: number;
  startSeconds: number;
  durationSeconds: number;
}

export const CUES: Record<'countdown' | 'start', CueNote[]> = {
  countdown: [{ pitch: 81, startSeconds: 0, durationSeconds: 0.05 }],
  start: [
    { pitch: 81, startSeconds: 0, durationSeconds: 0.02 },
    { pitch: 86, startSeconds: 0.06, durationSeconds: 0.08 },
  ],
};

export function renderCue(notes: CueNote[]): Float32Array {
  const renderedNotes = notes.map((note) => ({
    startIndex: Math.round(note.startSeconds * SAMPLE_RATE),
    samples: renderNote(MARIMBA, note.pitch, note.durationSeconds),
  }));
  const cue = new Float32Array(
    Math.max(...renderedNotes.map((note) => note.startIndex + note.samples.length)),
  );
  for (const note of renderedNotes) mixIntoLoop(cue, note.samples, note.startIndex, 1);
  return applyGain(cue, CUE_PEAK_DECIBELS - measurePeakDecibels(cue));
}
