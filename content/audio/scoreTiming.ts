import { sumBy } from '@/domain/collections';

import type { Score } from './scores';
import { AAC_FRAME_SAMPLES, SAMPLE_RATE } from './signal';

/** Delays the first beat, so that no transient lies in the AAC frames next to the loop boundary. */
const LEAD_IN_SAMPLES = 3 * AAC_FRAME_SAMPLES;

export function getSectionStartBeat(score: Score, sectionIndex: number): number {
  return (
    sumBy(score.sections.slice(0, sectionIndex), (section) => section.chords.length) * score.beatsPerChord
  );
}

function countBeats(score: Score): number {
  return getSectionStartBeat(score, score.sections.length);
}

/** The score's length, rounded to a whole number of AAC frames. */
export function countLoopSamples(score: Score): number {
  const seconds = (countBeats(score) * 60) / score.beatsPerMinute;
  return Math.round((seconds * SAMPLE_RATE) / AAC_FRAME_SAMPLES) * AAC_FRAME_SAMPLES;
}

export function convertBeatsToSamples(score: Score, beats: number): number {
  return Math.round((beats * countLoopSamples(score)) / countBeats(score));
}

export function getBeatSampleIndex(score: Score, beat: number): number {
  return LEAD_IN_SAMPLES + convertBeatsToSamples(score, beat);
}

export function getSectionStartSeconds(score: Score, sectionIndex: number): number {
  return getBeatSampleIndex(score, getSectionStartBeat(score, sectionIndex)) / SAMPLE_RATE;
}
