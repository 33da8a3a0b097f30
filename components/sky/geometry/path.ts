import { generateItems, interpolatePoints } from './sampling';
import type { Box, Point } from './shape';

/** Path data keeps one decimal: less than a pixel on a phone, and short to send to native code. */
function round(value: number): number {
  return Math.round(value * 10) / 10;
}

export function formatPoint(point: Point): string {
  return `${round(point[0])} ${round(point[1])}`;
}

/** Batches `count` subpaths into one path, which costs one native node. */
export function joinPaths(
  count: number,
  tracePath: (fraction: number, index: number) => string,
): string {
  return generateItems(count, tracePath).join('');
}

export function tracePolyline(points: Point[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}

export function tracePolygon(points: Point[]): string {
  return `${tracePolyline(points)}Z`;
}

/** The region between a profile that runs from left to right and the level `baseY`. */
export function traceSilhouette(profile: Point[], baseY: number): string {
  return tracePolygon([
    ...profile,
    [profile[profile.length - 1][0], baseY],
    [profile[0][0], baseY],
  ]);
}

/** A closed quadratic spline that uses `points` as its control points. */
export function traceBlob(points: Point[]): string {
  const getMidpoint = (index: number): string =>
    formatPoint(interpolatePoints(points[index], points[(index + 1) % points.length], 0.5));
  const segments = points.map((point, index) => `Q${formatPoint(point)} ${getMidpoint(index)}`);
  return `M${getMidpoint(points.length - 1)}${segments.join('')}Z`;
}

export function traceRectangle({ x, y, width, height }: Box): string {
  return `M${formatPoint([x, y])}h${round(width)}v${round(height)}h${round(-width)}Z`;
}

export function traceEllipse([x, y]: Point, radiusX: number, radiusY = radiusX): string {
  const arc = `a${formatPoint([radiusX, radiusY])} 0 0 1 `;
  const diameter = 2 * round(radiusX);
  return `M${formatPoint([x - radiusX, y])}${arc}${diameter} 0${arc}${-diameter} 0Z`;
}

/** A very short line, which a round-capped stroke paints as a dot. */
export function traceDot(point: Point): string {
  return `M${formatPoint(point)}h.01`;
}

/** A shape that is pointed at `start` and `end`: a leaf, a ripple, a streak. */
export function traceLens(start: Point, end: Point, thickness: number, widestAt = 0.5): string {
  const [x, y] = interpolatePoints(start, end, widestAt);
  const gain = thickness / Math.hypot(end[0] - start[0], end[1] - start[1]);
  const offsetX = (end[1] - start[1]) * gain;
  const offsetY = (start[0] - end[0]) * gain;
  const origin = formatPoint(start);
  const firstSide = `Q${formatPoint([x + offsetX, y + offsetY])} ${formatPoint(end)}`;
  return `M${origin}${firstSide}Q${formatPoint([x - offsetX, y - offsetY])} ${origin}Z`;
}

export function traceLevelLens([x, y]: Point, length: number, thickness: number): string {
  return traceLens([x - length / 2, y], [x + length / 2, y], thickness);
}

/** A band along `spine`. The default width profile tapers to a point at both ends. */
export function traceRibbon(
  spine: Point[],
  width: number,
  getWidthGain = (fraction: number): number => Math.sin(Math.PI * fraction),
): string {
  const lastIndex = spine.length - 1;
  const firstEdge: Point[] = [];
  const secondEdge: Point[] = [];
  spine.forEach(([x, y], index) => {
    const [previousX, previousY] = spine[Math.max(0, index - 1)];
    const [nextX, nextY] = spine[Math.min(lastIndex, index + 1)];
    const length = Math.hypot(nextX - previousX, nextY - previousY);
    const gain = (width * getWidthGain(index / lastIndex)) / (2 * length);
    const offsetX = (nextY - previousY) * gain;
    const offsetY = (previousX - nextX) * gain;
    firstEdge.push([x + offsetX, y + offsetY]);
    secondEdge.push([x - offsetX, y - offsetY]);
  });
  return tracePolygon(firstEdge.concat(secondEdge.reverse()));
}
