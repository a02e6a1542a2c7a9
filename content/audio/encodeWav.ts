import { SAMPLE_RATE } from './signal';

const HEADER_BYTES = 44;
const BYTES_PER_SAMPLE = 2;
const MAX_SAMPLE_VALUE = 32_767;

/** Encodes mono 16-bit PCM. Throws a RangeError if a sample would clip. */
export function encodeWav(samples: Float32Array): Buffer {
  const dataBytes = samples.length * BYTES_PER_SAMPLE;
  const wav = Buffer.alloc(HEADER_BYTES + dataBytes);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Format chunk size
  wav.writeUInt16LE(1, 20); // Format: integer PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE, 24);
  wav.writeUInt32LE(SAMPLE_RATE * BYTES_PER_SAMPLE, 28); // Byte rate
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32); // Block alignment
  wav.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34); // Bit depth
  wav.write('data', 36);
  wav.writeUInt32LE(dataBytes, 40);
  samples.forEach((sample, index) => {
    wav.writeInt16LE(Math.round(sample * MAX_SAMPLE_VALUE), HEADER_BYTES + index * BYTES_PER_SAMPLE);
  });
  return wav;
}
