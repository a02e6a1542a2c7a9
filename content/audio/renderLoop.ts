import { renderNote } from './instruments';
import type { DrumPart, Score, TonalPart } from './scores';
import { AAC_FRAME_SAMPLES, SAMPLE_RATE, applyGain, measureRmsDecibels, mixIntoLoop } from './signal';

/** Delays the first beat, so that no transient lies in the AAC frames next to the loop boundary. */
const LEAD_IN_SAMPLES = 3 * AAC_FRAME_SAMPLES;
const DRUM_NOTE_SECONDS = 0.15;
const ECHO_DELAY_BEATS = 0.75;
const ECHO_COUNT = 3;

function countBeats(score: Score): number {
  return score.chords.length * score.beatsPerChord;
}

/** The score's length, rounded to a whole number of AAC frames. */
export function countLoopSamples(score: Score): number {
  const seconds = (countBeats(score) * 60) / score.beatsPerMinute;
  return Math.round((seconds * SAMPLE_RATE) / AAC_FRAME_SAMPLES) * AAC_FRAME_SAMPLES;
}

function convertBeatsToSamples(score: Score, beats: number): number {
  return Math.round((beats * countLoopSamples(score)) / countBeats(score));
}

function getStartIndex(score: Score, chordIndex: number, beat: number): number {
  return LEAD_IN_SAMPLES + convertBeatsToSamples(score, chordIndex * score.beatsPerChord + beat);
}

function mixTonalPart(loop: Float32Array, score: Score, part: TonalPart): void {
  const durationSeconds = convertBeatsToSamples(score, part.durationBeats) / SAMPLE_RATE;
  for (const [chordIndex, chord] of score.chords.entries()) {
    const pattern = part.patterns[chordIndex % part.patterns.length] ?? [];
    for (const [beat, ...voices] of pattern) {
      for (const voice of voices) {
        const note = renderNote(part.instrument, chord[voice] + part.transposeSemitones, durationSeconds);
        mixIntoLoop(loop, note, getStartIndex(score, chordIndex, beat), part.gain);
      }
    }
  }
}

function mixDrumPart(loop: Float32Array, score: Score, part: DrumPart): void {
  const note = renderNote(part.instrument, part.pitch, DRUM_NOTE_SECONDS);
  for (const chordIndex of score.chords.keys()) {
    for (const beat of part.beats) mixIntoLoop(loop, note, getStartIndex(score, chordIndex, beat), part.gain);
  }
}

function mixEchoes(loop: Float32Array, score: Score): void {
  const drySignal = loop.slice();
  for (let echoNumber = 1; echoNumber <= ECHO_COUNT; echoNumber++) {
    const delaySamples = convertBeatsToSamples(score, echoNumber * ECHO_DELAY_BEATS);
    mixIntoLoop(loop, drySignal, delaySamples, score.echoGain ** echoNumber);
  }
}

/** Renders one period of `score`. Releases and echoes wrap around, so repeats are continuous. */
export function renderLoop(score: Score): Float32Array {
  const loop = new Float32Array(countLoopSamples(score));
  for (const part of score.tonalParts) mixTonalPart(loop, score, part);
  mixEchoes(loop, score);
  for (const part of score.drumParts) mixDrumPart(loop, score, part);
  return applyGain(loop, score.targetRmsDecibels - measureRmsDecibels(loop));
}
