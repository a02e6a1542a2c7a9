const FADE_OUT_SECONDS = 6;

/** The amplitude of the music, from 0 to 1, when `secondsLeft` remain. A squared ramp is heard as an even fade. */
export function getFadeOutGain(secondsLeft: number): number {
  return Math.min(1, Math.max(0, secondsLeft) / FADE_OUT_SECONDS) ** 2;
}
