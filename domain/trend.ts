import { sumBy } from './collections';

/** The standard deviation of the smoothing kernel. */
const SMOOTHING_DAYS = 14;
/** A ridge penalty in days², so that points a day or two apart are averaged and give almost no slope. */
const SLOPE_PENALTY = 1;

export interface TrendPoint {
  epochDay: number;
  value: number;
}

/** Averages chronological `points` into at most `maxCount` equal spans of time. Both ends stay exact. */
export function downsampleTrend(points: TrendPoint[], maxCount: number): TrendPoint[] {
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last || points.length <= maxCount) return points;

  const spanDays = (last.epochDay - first.epochDay + 1) / (maxCount - 2);
  const buckets: TrendPoint[][] = Array.from({ length: maxCount - 2 }, () => []);
  for (const point of points.slice(1, -1))
    buckets[Math.floor((point.epochDay - first.epochDay) / spanDays)]?.push(point);

  const averages = buckets
    .filter((bucket) => bucket.length > 0)
    .map((bucket) => ({
      epochDay: sumBy(bucket, (point) => point.epochDay) / bucket.length,
      value: sumBy(bucket, (point) => point.value) / bucket.length,
    }));
  return [first, ...averages, last];
}

/**
 * The trend of `points` at `epochDay`, by local linear regression with a Gaussian kernel. Unlike a moving average,
 * it does not lag behind a steady change. `epochDay` must be within a year of one of `points`.
 */
export function getSmoothedValue(points: TrendPoint[], epochDay: number): number {
  const samples = points.map((point) => {
    const offset = point.epochDay - epochDay;
    return { offset, value: point.value, weight: Math.exp(-0.5 * (offset / SMOOTHING_DAYS) ** 2) };
  });
  const totalWeight = sumBy(samples, ({ weight }) => weight);
  const getWeightedMean = (getTerm: (sample: { offset: number; value: number }) => number) =>
    sumBy(samples, (sample) => sample.weight * getTerm(sample)) / totalWeight;

  const meanOffset = getWeightedMean(({ offset }) => offset);
  const meanValue = getWeightedMean(({ value }) => value);
  const variance = getWeightedMean(({ offset }) => (offset - meanOffset) ** 2);
  const covariance = getWeightedMean(({ offset, value }) => (offset - meanOffset) * (value - meanValue));
  return meanValue - (covariance / (variance + SLOPE_PENALTY)) * meanOffset;
}
