export const SAMPLE_RATE = 44_100;
export const AAC_FRAME_SAMPLES = 1024;

export function convertToDecibels(amplitude: number): number {
  return 20 * Math.log10(amplitude);
}

export function measurePeakDecibels(samples: Float32Array): number {
  return convertToDecibels(samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0));
}

export function measureRmsDecibels(samples: Float32Array): number {
  const energy = samples.reduce((sum, sample) => sum + sample * sample, 0);
  return convertToDecibels(Math.sqrt(energy / samples.length));
}

export function applyGain(samples: Float32Array, gainDecibels: number): Float32Array {
  const gain = 10 ** (gainDecibels / 20);
  return samples.map((sample) => sample * gain);
}

/** Adds `source` to `loop` from `startIndex`. Samples past the end of `loop` wrap to its start. */
export function mixIntoLoop(
  loop: Float32Array,
  source: Float32Array,
  startIndex: number,
  gain: number,
): void {
  let loopIndex = startIndex % loop.length;
  for (let sourceIndex = 0; sourceIndex < source.length; sourceIndex++) {
    loop[loopIndex] = (loop[loopIndex] ?? 0) + (source[sourceIndex] ?? 0) * gain;
    loopIndex = loopIndex + 1 < loop.length ? loopIndex + 1 : 0;
  }
}
