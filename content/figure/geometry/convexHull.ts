export type Point = readonly [x: number, y: number];

function isConcaveTurn(a: Point | undefined, b: Point | undefined, c: Point): boolean {
  if (!a || !b) return false;
  return (b[0] - a[0]) * (c[1] - a[1]) - (b[1] - a[1]) * (c[0] - a[0]) <= 0;
}

function buildChain(sortedPoints: readonly Point[]): Point[] {
  const chain: Point[] = [];
  for (const point of sortedPoints) {
    while (chain.length > 1 && isConcaveTurn(chain[chain.length - 2], chain[chain.length - 1], point))
      chain.pop();
    chain.push(point);
  }
  chain.pop();
  return chain;
}

/** Andrew's monotone chain. All hulls have the same winding, so hulls in one path fill as their union. */
export function getConvexHull(points: readonly Point[]): Point[] {
  const sortedPoints = [...points].sort((a, b) => a[0] - b[0] || a[1] - b[1]);
  return buildChain(sortedPoints).concat(buildChain(sortedPoints.reverse()));
}
