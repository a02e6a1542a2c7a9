import { mkdirSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { getMusicLoopId } from '../mediaIds';
import { CUES, renderCue } from './cues';
import { encodeWav } from './encodeWav';
import { renderLoop } from './renderLoop';
import { MUSIC_TRACKS, SCORES } from './scores';
import { SAMPLE_RATE, measurePeakDecibels } from './signal';
import { writeAacLoop } from './writeAacLoop';

const MEDIA_DIRECTORY = path.resolve(__dirname, '../media');
const SOUNDS_DIRECTORY = path.resolve(__dirname, '../../assets/sounds');

function logOutput(outputPath: string, samples: Float32Array): void {
  const seconds = (samples.length / SAMPLE_RATE).toFixed(2);
  const peak = measurePeakDecibels(samples).toFixed(1);
  console.log(
    `${path.basename(outputPath)}: ${seconds} s, peak ${peak} dBFS, ${statSync(outputPath).size} bytes`,
  );
}

mkdirSync(SOUNDS_DIRECTORY, { recursive: true });
for (const [cueName, notes] of Object.entries(CUES)) {
  const outputPath = path.join(SOUNDS_DIRECTORY, `${cueName}.wav`);
  const cue = renderCue(notes);
  writeFileSync(outputPath, encodeWav(cue));
  logOutput(outputPath, cue);
}

for (const track of MUSIC_TRACKS) {
  const outputPath = path.join(MEDIA_DIRECTORY, getMusicLoopId(track));
  const loop = renderLoop(SCORES[track]);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeAacLoop(loop, outputPath);
  logOutput(outputPath, loop);
}
