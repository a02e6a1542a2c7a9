import { sumBy } from './collections';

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
