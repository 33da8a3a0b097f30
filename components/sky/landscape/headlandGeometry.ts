import {
  joinPaths,
  tracePolygon,
  traceRibbon,
  traceSilhouette,
} from '@/components/sky/geometry/path';
import {
  createNoise,
  createProfile,
  generateItems,
  interpolatePoints,
  roughenPolyline,
  sampleProfile,
} from '@/components/sky/geometry/sampling';
import type { Point } from '@/components/sky/geometry/shape';
import { traceConifer, traceTreeLine } from '@/components/sky/geometry/vegetation';
import { HORIZON_Y, type Stage } from '@/components/sky/picture/stage';
import type { Random } from '@/dsp/primitives/random';

export const CLIFF_TOP_Y = 392;
export const CLIFF_BASE_Y = 492;
/** Farther from its edge than this, the cliff is wooded. */
const ROCK_FACE_WIDTH = 130;
export const HILL_BASE_Y = HORIZON_Y + 4;

/** The cliff's seaward edge, from the top down, as offsets from `cliffX`. */
const CLIFF_EDGE: Point[] = [
  [-14, 394],
  [-7, 402],
  [-6, 420],
  [1, 428],
  [2, 452],
  [10, 459],
  [13, 474],
  [25, 481],
  [38, CLIFF_BASE_Y],
];

/** The top of each buttress, with x as an offset from `cliffX`. */
const BUTTRESS_TOPS: Point[] = [
  [-30, 438],
  [-52, 398],
  [-84, 452],
  [-112, 408],
];

/** Offset from `cliffX`, y and height. */
const LONE_CONIFERS = [
  [-28, 394, 17],
  [-21, 395, 25],
  [-14, 397, 14],
  [-2, 427, 13],
  [18, 479, 22],
  [26, 484, 13],
];

/** A stepped edge like the cliff's own, that runs down from `top` and outward to the water. */
function createButtressEdge(random: Random, top: Point): Point[] {
  const corners = [top];
  for (let [x, y] = top; y < CLIFF_BASE_Y;) {
    const isLedge = corners.length % 2 === 1;
    x += isLedge ? random.drawUniform(3, 8) : random.drawUniform(-1.5, 2);
    y = Math.min(
      CLIFF_BASE_Y,
      y + (isLedge ? random.drawUniform(2, 6) : random.drawUniform(14, 30)),
    );
    corners.push([x, y]);
  }
  return corners;
}

/** Under each ledge of a stepped `edge`, a rock face that tapers down along the edge. */
function traceRockFaces(random: Random, edge: Point[], width: number): string {
  return joinPaths(Math.floor((edge.length - 1) / 2), (_, index) => {
    const [ledgeStart, ledgeEnd, foot] = edge.slice(2 * index);
    const depth = width * random.drawUniform(0.6, 1.2);
    const [waistX, waistY] = interpolatePoints(ledgeEnd, foot, random.drawUniform(0.35, 0.6));
    const innerEdge: Point[] = [
      foot,
      [waistX - depth * 0.55, waistY],
      [ledgeEnd[0] - depth, ledgeEnd[1] + 1],
      ledgeStart,
    ];
    return tracePolygon([ledgeEnd, ...roughenPolyline(random, innerEdge, 0.14, 2)]);
  });
}

/** Two wooded spurs that run down to the water in front of the cliff. Only wide stages reach them. */
function traceWoodedSlope(random: Random, stage: Stage, index: number): string {
  const left = stage.left - 10;
  const right = stage.cliffX - ROCK_FACE_WIDTH * (0.65 + 0.45 * index);
  if (right - left < 60) return '';

  const getHeight = createProfile([
    [0, 0],
    [110, 58 - 26 * index],
    [300, 74 - 30 * index],
  ]);
  const getY = (x: number): number => CLIFF_BASE_Y - 6 - getHeight(right - x);
  return (
    traceSilhouette(sampleProfile(left, right, 12, getY), CLIFF_BASE_Y) +
    traceTreeLine(random, [left, right], getY, 24)
  );
}

interface CliffPaths {
  silhouette: string;
  edgeFaces: string;
  buttressFaces: string;
  crevices: string;
  ledgeTrees: string;
  woodedSlopes: string[];
}

export function traceCliff(random: Random, stage: Stage): CliffPaths {
  const { cliffX } = stage;
  const left = stage.left - 10;
  const corners = CLIFF_EDGE.map(([x, y]): Point => [cliffX + x, y]);
  const edge = roughenPolyline(
    random,
    corners.map(([x, y]) => [x + 0.8, y]),
    0.07,
    2,
  );
  const getRelief = createNoise(random, 17);
  const getRise = createProfile([
    [-520, -22],
    [-330, -2],
    [-190, -18],
    [-75, -4],
    [-14, 1],
  ]);
  const getTopY = (x: number): number =>
    CLIFF_TOP_Y + getRise(x - cliffX) + 1.5 * getRelief(x - cliffX);
  const buttresses = BUTTRESS_TOPS.map(([x, y]) => createButtressEdge(random, [cliffX + x, y]));
  return {
    silhouette: [
      traceSilhouette([...sampleProfile(left, cliffX - 16, 5, getTopY), ...edge], CLIFF_BASE_Y),
      traceTreeLine(random, [left, cliffX - 64], getTopY, 27),
      ...LONE_CONIFERS.map(([x, y, height]) => traceConifer(random, [cliffX + x, y], height)),
    ].join(''),
    edgeFaces: traceRockFaces(random, corners, 10),
    buttressFaces: buttresses.map((buttress) => traceRockFaces(random, buttress, 15)).join(''),
    crevices: buttresses
      .map((buttress) =>
        traceRibbon(
          buttress.map(([x, y]) => [x + 2.5, y]),
          6,
        ),
      )
      .join(''),
    ledgeTrees: BUTTRESS_TOPS.filter(([, y]) => y > 420)
      .map(([x, y]) => traceTreeLine(random, [cliffX + x - 22, cliffX + x - 2], () => y, 17))
      .join(''),
    woodedSlopes: generateItems(2, (_, index) => traceWoodedSlope(random, stage, index)),
  };
}

/** The wooded hill that hides the viaduct's far end. By the sea it is a low, distant point. */
export function traceHill(random: Random, stage: Stage, isSea: boolean): string {
  const left = stage.hillX + (isSea ? 16 : -14);
  const right = stage.right + 10;
  const getHeight = createProfile([
    [0, 0],
    [30, 19],
    [70, 52],
    [130, 64],
    [220, 54],
    [340, 74],
  ]);
  const getY = (x: number): number => HILL_BASE_Y - getHeight(x - left) * (isSea ? 0.45 : 1);
  return (
    traceSilhouette(sampleProfile(left, right, 5, getY), HILL_BASE_Y) +
    traceTreeLine(random, [left + 10, right], getY, isSea ? 7 : 12)
  );
}
