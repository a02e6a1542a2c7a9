import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { encodeWav } from './encodeWav';
import { AAC_FRAME_SAMPLES, SAMPLE_RATE } from './signal';

/** Enough for the encoder's rate control to settle. */
const PADDING_FRAME_COUNT = 64;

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

/** Returns `loop` between its own end and its own start. */
function padLoop(loop: Float32Array): Float32Array {
  const paddingLength = PADDING_FRAME_COUNT * AAC_FRAME_SAMPLES;
  const paddedLoop = new Float32Array(loop.length + 2 * paddingLength);
  paddedLoop.set(loop.subarray(-paddingLength));
  paddedLoop.set(loop, paddingLength);
  paddedLoop.set(loop.subarray(0, paddingLength), paddingLength + loop.length);
  return paddedLoop;
}

/**
 * Writes `loop` to `outputPath` as one priming packet with a negative timestamp, then one packet per frame.
 *
 * AAC packets overlap their neighbours, so a loop encoded alone has silence coded into its boundary.
 * It is encoded with padding from its adjacent repeats instead, whose packets are dropped.
 */
export function writeAacLoop(loop: Float32Array, outputPath: string): void {
  const frameCount = loop.length / AAC_FRAME_SAMPLES;
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'daylily-audio-'));
  const wavPath = path.join(temporaryDirectory, 'loop.wav');
  const adtsPath = path.join(temporaryDirectory, 'loop.aac');
  try {
    writeFileSync(wavPath, encodeWav(padLoop(loop)));
    const stream = runFfmpeg(
      ['-i', wavPath],
      ['-c:a', 'aac', '-profile:a', 'aac_low', '-b:a', '48k', '-f', 'adts', 'pipe:1'],
    );
    // The encoder delays its output by one packet, so the last packet of the padding primes the loop.
    const packets = splitAdtsPackets(stream).slice(PADDING_FRAME_COUNT, PADDING_FRAME_COUNT + frameCount + 1);
    writeFileSync(adtsPath, Buffer.concat(packets));
    runFfmpeg(
      ['-itsoffset', String(-AAC_FRAME_SAMPLES / SAMPLE_RATE), '-i', adtsPath],
      ['-c:a', 'copy', '-movie_timescale', String(SAMPLE_RATE), '-movflags', '+faststart', outputPath],
    );
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}
