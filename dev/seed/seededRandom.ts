import { createHash } from 'node:crypto';

/** Returns a random number source whose sequence depends only on `seed`. */
export function createSeededRandom(seed: number) {
  let drawCount = 0;

  /** Uniform in [0, 1). */
  function drawFraction(): number {
    drawCount += 1;
    return createHash('sha256').update(`${seed}:${drawCount}`).digest().readUInt32BE() / 2 ** 32;
  }

  return {
    drawBoolean: (probability: number) => drawFraction() < probability,
    /** Includes both `min` and `max`. */
    drawInteger: (min: number, max: number) => min + Math.floor(drawFraction() * (max - min + 1)),
  };
}

export type SeededRandom = ReturnType<typeof createSeededRandom>;
