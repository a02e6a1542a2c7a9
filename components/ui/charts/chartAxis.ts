const TARGET_STEP_COUNT = 4;
const STEPS = [1, 2, 5, 10, 20, 25, 50, 100, 200, 250, 500, 1_000];

/** An axis of round, whole-number steps that covers `values`. */
export function getAxis(values: number[]): { min: number; max: number; labels: string[] } {
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  const roughStep = (highest - lowest) / TARGET_STEP_COUNT;
  const step = STEPS.find((candidate) => candidate >= roughStep) ?? Math.ceil(roughStep);
  // A flat series gets a step of room on each side.
  const margin = highest === lowest ? step : 0;
  const min = Math.max(0, Math.floor(lowest / step) * step - margin);
  const max = Math.ceil(highest / step) * step + margin;
  return {
    min,
    max,
    labels: Array.from({ length: (max - min) / step + 1 }, (_, index) => String(min + index * step)),
  };
}
