import { hashString } from '@/domain/hash';

import { renderNote } from './instruments';
import type { DrumPart, Score, TonalPart, VoiceIndex } from './scores';
import {
  convertBeatsToSamples,
  countLoopSamples,
  getBeatSampleIndex,
  getSectionStartBeat,
} from './scoreTiming';
import type { Section } from './sections';
import { SAMPLE_RATE, applyGain, measureRmsDecibels, mixIntoLoop } from './signal';

const DRUM_NOTE_SECONDS = 0.15;
const ECHO_DELAY_BEATS = 0.75;
const ECHO_COUNT = 3;

interface Note {
  /** Relative to the start of the section. */
  beat: number;
  pitch: number;
}

/** Moves `voice` by at most one chord tone, and never to the bass. The same `seed` gives the same result. */
function varyVoice(voice: VoiceIndex, seed: string): VoiceIndex {
  const step = (hashString(seed) % 3) - 1;
  return Math.max(1, Math.min(4, voice + step)) as VoiceIndex;
}

export function listTonalNotes(
  score: Score,
  part: TonalPart,
  section: Section,
  sectionIndex: number,
): Note[] {
  return section.chords.flatMap((chord, chordIndex) => {
    const patternIndex = (chordIndex + sectionIndex) % part.patterns.length;
    return (part.patterns[patternIndex] ?? []).flatMap(([beat, ...voices]) =>
      voices
        .map((voice) => (part.isMelody ? varyVoice(voice, `${sectionIndex}:${patternIndex}:${beat}`) : voice))
        .map((voice) => ({
          beat: chordIndex * score.beatsPerChord + beat,
          pitch: chord[voice] + part.transposeSemitones,
        })),
    );
  });
}

function listDrumNotes(score: Score, part: DrumPart, section: Section): Note[] {
  return section.chords.flatMap((_, chordIndex) =>
    part.beats.map((beat) => ({ beat: chordIndex * score.beatsPerChord + beat, pitch: part.pitch })),
  );
}

function mixPart(loop: Float32Array, score: Score, part: TonalPart | DrumPart): void {
  const isTonal = 'patterns' in part;
  const noteSeconds = isTonal
    ? convertBeatsToSamples(score, part.durationBeats) / SAMPLE_RATE
    : DRUM_NOTE_SECONDS;
  const samplesByPitch = new Map<number, Float32Array>();
  for (const [sectionIndex, section] of score.sections.entries()) {
    if (part.silentIn?.includes(section.kind)) continue;
    const startBeat = getSectionStartBeat(score, sectionIndex);
    const notes = isTonal
      ? listTonalNotes(score, part, section, sectionIndex)
      : listDrumNotes(score, part, section);
    for (const { beat, pitch } of notes) {
      const samples = samplesByPitch.get(pitch) ?? renderNote(part.instrument, pitch, noteSeconds);
      samplesByPitch.set(pitch, samples);
      mixIntoLoop(loop, samples, getBeatSampleIndex(score, startBeat + beat), part.gain);
    }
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
  for (const part of score.tonalParts) mixPart(loop, score, part);
  mixEchoes(loop, score);
  for (const part of score.drumParts) mixPart(loop, score, part);
  return applyGain(loop, score.targetRmsDecibels - measureRmsDecibels(loop));
}
