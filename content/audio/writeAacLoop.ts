import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { encodeWav } from './encodeWav';
import { AAC_FRAME_SAMPLES, SAMPLE_RATE } from './signal';

function runFfmpeg(inputArguments: string[], outputArguments: string[]): Buffer {
  return execFileSync('ffmpeg', ['-v', 'error', '-y', ...inputArguments, '-bitexact', ...outputArguments], {
    maxBuffer: Infinity,
  });
}

function splitAdtsPackets(stream: Buffer): Buffer[] {
  const packets: Buffer[] = [];
  let offset = 0;
  while (offset < stream.length) {
    // Bits 30 to 42 of an ADTS header hold the packet's length, including the header.
    const packetBytes = (stream.readUIntBE(offset + 3, 3) >> 5) & 0x1fff;
    packets.push(stream.subarray(offset, offset + packetBytes));
    offset += packetBytes;
  }
  return packets;
}

/**
 * Writes `loop` to `outputPath` as one priming packet with a negative timestamp, then one packet per frame.
 *
 * AAC packets overlap their neighbours, so a loop encoded alone has silence coded into its boundary.
 * Three repeats are encoded instead, and the packets of the middle one are kept.
 */
export function writeAacLoop(loop: Float32Array, outputPath: string): void {
  const frameCount = loop.length / AAC_FRAME_SAMPLES;
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'daylily-audio-'));
  const wavPath = path.join(temporaryDirectory, 'loop.wav');
  const adtsPath = path.join(temporaryDirectory, 'loop.aac');
  try {
    writeFileSync(wavPath, encodeWav(loop));
    const stream = runFfmpeg(
      ['-stream_loop', '2', '-i', wavPath],
      ['-c:a', 'aac', '-profile:a', 'aac_low', '-b:a', '48k', '-f', 'adts', 'pipe:1'],
    );
    // The encoder delays its output by one packet, so the packet at `frameCount` primes the middle repeat.
    writeFileSync(adtsPath, Buffer.concat(splitAdtsPackets(stream).slice(frameCount, 2 * frameCount + 1)));
    runFfmpeg(
      ['-itsoffset', String(-AAC_FRAME_SAMPLES / SAMPLE_RATE), '-i', adtsPath],
      ['-c:a', 'copy', '-movie_timescale', String(SAMPLE_RATE), '-movflags', '+faststart', outputPath],
    );
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}
