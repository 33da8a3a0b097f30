import { generateItems } from './sampling';
import type { Box, Point } from './shape';

// These functions run for every vertex on an interpreter, so they index points directly: array
// destructuring goes through the iterator protocol.

const ZERO_INDEX = 10_000;
/** Converting a fraction to a string is slow, and coordinates repeat. */
const FORMATTED_TENTHS = new Array<string | undefined>(3 * ZERO_INDEX).fill(undefined);

/** Path data keeps one decimal: less than a pixel on a phone, and short to send to native code. */
function formatNumber(value: number): string {
  const tenths = Math.round(value * 10);
  return (FORMATTED_TENTHS[tenths + ZERO_INDEX] ??= String(tenths / 10));
}

function formatPair(x: number, y: number): string {
  return formatNumber(x) + ' ' + formatNumber(y);
}

export function formatPoint(point: Point): string {
  return formatNumber(point[0]) + ' ' + formatNumber(point[1]);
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
  const midpoints = points.map((point, index) => {
    const next = points[(index + 1) % points.length];
    return formatPair((point[0] + next[0]) / 2, (point[1] + next[1]) / 2);
  });
  const segments = points.map((point, index) => `Q${formatPoint(point)} ${midpoints[index]}`);
  return `M${midpoints[points.length - 1]}${segments.join('')}Z`;
}

export function traceRectangle({ x, y, width, height }: Box): string {
  return `M${formatPair(x, y)}h${formatNumber(width)}v${formatNumber(height)}H${formatNumber(x)}Z`;
}

export function traceEllipse(center: Point, radiusX: number, radiusY = radiusX): string {
  const arc = `a${formatPair(radiusX, radiusY)} 0 0 1 `;
  // An arc is a half ellipse only if its chord is exactly twice its rounded radius.
  const diameter = formatNumber(2 * Number(formatNumber(radiusX)));
  return `M${formatPair(center[0] - radiusX, center[1])}${arc}${diameter} 0${arc}-${diameter} 0Z`;
}

/** A very short line, which a round-capped stroke paints as a dot. */
export function traceDot(point: Point): string {
  return `M${formatPoint(point)}h.01`;
}

/** A shape that is pointed at `start` and `end`: a leaf, a ripple, a streak. */
export function traceLens(start: Point, end: Point, thickness: number, widestAt = 0.5): string {
  const runX = end[0] - start[0];
  const runY = end[1] - start[1];
  const x = start[0] + runX * widestAt;
  const y = start[1] + runY * widestAt;
  const gain = thickness / Math.hypot(runX, runY);
  const origin = formatPoint(start);
  const firstControl = formatPair(x + runY * gain, y - runX * gain);
  const secondControl = formatPair(x - runY * gain, y + runX * gain);
  return `M${origin}Q${firstControl} ${formatPoint(end)} ${secondControl} ${origin}Z`;
}

export function traceLevelLens(center: Point, length: number, thickness: number): string {
  const left: Point = [center[0] - length / 2, center[1]];
  return traceLens(left, [left[0] + length, left[1]], thickness);
}

/** A band along `spine`. The default width profile tapers to a point at both ends. */
export function traceRibbon(
  spine: Point[],
  width: number,
  getWidthGain = (fraction: number): number => Math.sin(Math.PI * fraction),
): string {
  const lastIndex = spine.length - 1;
  const outline = new Array<Point>(2 * spine.length);
  spine.forEach((point, index) => {
    const previous = index > 0 ? spine[index - 1] : point;
    const next = index < lastIndex ? spine[index + 1] : point;
    const runX = next[0] - previous[0];
    const runY = next[1] - previous[1];
    const gain = (width * getWidthGain(index / lastIndex)) / (2 * Math.hypot(runX, runY));
    outline[index] = [point[0] + runY * gain, point[1] - runX * gain];
    outline[outline.length - 1 - index] = [point[0] - runY * gain, point[1] + runX * gain];
  });
  return tracePolygon(outline);
}
