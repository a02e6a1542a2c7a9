import { getClampedItem } from './arrays';
import type { Point } from './convexHull';

type Quad = readonly [Point, Point, Point, Point];

/** Returns the quads between two adjacent lines of a mesh, with null for each back-facing one. */
function listFrontFaces(line: Point[], nextLine: Point[]): (Quad | null)[] {
  return line.slice(0, -1).map((a, index) => {
    const b = nextLine[index];
    const c = nextLine[index + 1];
    const d = line[index + 1];
    if (!b || !c || !d) return null;
    const signedArea = (c[0] - a[0]) * (d[1] - b[1]) - (c[1] - a[1]) * (d[0] - b[0]);
    return signedArea > 0 ? [a, b, c, d] : null;
  });
}

/** Maps the start of each directed edge that borders exactly one front face to its ends. */
function findBoundaryEdges(faces: (Quad | null)[][]): Map<Point, Point[]> {
  const endsByStart = new Map<Point, Point[]>();
  function addEdge(start: Point, end: Point): void {
    const ends = endsByStart.get(start);
    if (ends) ends.push(end);
    else endsByStart.set(start, [end]);
  }
  faces.forEach((strip, stripIndex) => {
    const previousStrip = faces[stripIndex - 1];
    const nextStrip = faces[stripIndex + 1];
    strip.forEach((face, index) => {
      if (!face) return;
      if (index === 0 || !strip[index - 1]) addEdge(face[0], face[1]);
      if (!nextStrip?.[index]) addEdge(face[1], face[2]);
      if (!strip[index + 1]) addEdge(face[2], face[3]);
      if (!previousStrip?.[index]) addEdge(face[3], face[0]);
    });
  });
  return endsByStart;
}

/**
 * Returns polygons that cover the front faces of a projected quad mesh, given as `lines` of equal length.
 * They have the winding of `getConvexHull`, and far fewer vertices to rasterise than the faces have.
 */
export function getMeshOutlines(lines: Point[][]): Point[][] {
  const faces = lines.slice(1).map((line, index) => listFrontFaces(getClampedItem(lines, index), line));
  const endsByStart = findBoundaryEdges(faces);
  const outlines: Point[][] = [];
  for (const ends of endsByStart.values()) {
    // Every vertex has as many incoming as outgoing edges, so each walk ends where it starts.
    const outline: Point[] = [];
    for (let point = ends.pop(); point; point = endsByStart.get(point)?.pop()) outline.push(point);
    if (outline.length > 0) outlines.push(outline);
  }
  return outlines;
}
