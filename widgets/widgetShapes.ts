/** Points in the artwork's coordinates, with y increasing downwards. */
export type Polygon = number[][];

/** A medium widget in points. A small widget shows the central square, x from 95 to 265. */
export const ARTWORK_WIDTH = 360;
export const ARTWORK_HEIGHT = 170;
export const SHORE_Y = 98;

const MOON = { x: 146, y: 34, radius: 13 };
const MOON_HALO_COUNT = 12;
const STAR_COUNT = 44;
const STAR_FIELD_HEIGHT = 66;

/** The R2 sequence's increments, which scatter points evenly without a visible grid. */
const SCATTER_STEPS = { x: 0.7548776662, y: 0.569840291 };

/** Each face runs from a summit down the slope that is turned towards the moon. */
const MOONLIT_FACES = [
  '44,64 58,75 72,80 60,88 50,76',
  '98,70 114,80 132,87 108,88 102,78',
  '196,56 180,69 172,70 152,85 182,88 191,72',
  '240,68 222,76 216,86 234,79',
  '304,60 288,73 270,82 292,88 299,74',
];
const FAR_RIDGE =
  '0,80 18,73 28,75 44,64 58,75 72,80 86,76 98,70 114,80 132,87 152,85 172,70 180,69 196,56 ' +
  '208,67 222,76 240,68 254,78 270,82 288,73 304,60 318,71 330,70 346,80 360,76';
const NEAR_RIDGE = '0,82 24,86 52,85 84,92 120,95 150,96 184,92 214,88 246,91 280,87 316,88 360,80';

/** The x coordinate and height of each pine on the shore. */
const PINES = [
  [3, 38],
  [13, 28],
  [22, 33],
  [32, 20],
  [41, 14],
  [326, 15],
  [336, 24],
  [347, 35],
  [357, 29],
];

interface WidgetShapes {
  sky: Polygon;
  faintStars: Polygon[];
  brightStars: Polygon[];
  moonHalos: Polygon[];
  moon: Polygon;
  farRidge: Polygon;
  moonlitFaces: Polygon[];
  nearRidge: Polygon;
  lake: Polygon;
  ripples: Polygon[];
  pines: Polygon[];
}

function createRange(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}

function parsePoints(points: string): Polygon {
  return points.split(' ').map((point) => point.split(',').map(Number));
}

function createRidge(crest: string): Polygon {
  return parsePoints(`${crest} ${ARTWORK_WIDTH},${SHORE_Y + 1} 0,${SHORE_Y + 1}`);
}

function createBand(topY: number): Polygon {
  return parsePoints(
    `0,${topY} ${ARTWORK_WIDTH},${topY} ${ARTWORK_WIDTH},${ARTWORK_HEIGHT} 0,${ARTWORK_HEIGHT}`,
  );
}

function roundPoint(x: number, y: number): number[] {
  return [x, y].map((coordinate) => Math.round(coordinate * 100) / 100);
}

function createEllipse(x: number, y: number, radiusX: number, radiusY = radiusX): Polygon {
  const pointCount = radiusY > 2 ? 32 : 8;
  return createRange(pointCount).map((index) => {
    const angle = (2 * Math.PI * index) / pointCount;
    return roundPoint(x + radiusX * Math.cos(angle), y + radiusY * Math.sin(angle));
  });
}

/** The area between a semicircle and a narrower half ellipse, tilted like a setting moon. */
function createCrescent(): Polygon {
  const segmentCount = 20;
  const tiltRadians = -0.55;
  const createArc = (widthRatio: number): Polygon =>
    createRange(segmentCount + 1).map((index) => {
      const angle = (Math.PI * index) / segmentCount;
      const x = -MOON.radius * widthRatio * Math.sin(angle);
      const y = MOON.radius * Math.cos(angle);
      return roundPoint(
        MOON.x + x * Math.cos(tiltRadians) - y * Math.sin(tiltRadians),
        MOON.y + x * Math.sin(tiltRadians) + y * Math.cos(tiltRadians),
      );
    });
  return [...createArc(1), ...createArc(0.42).reverse()];
}

function createStars(isBright: boolean): Polygon[] {
  return createRange(STAR_COUNT)
    .filter((index) => (index % 3 === 0) === isBright)
    .map((index) => ({
      x: ((index * SCATTER_STEPS.x) % 1) * ARTWORK_WIDTH + 9 * Math.sin(index ** 2),
      y: ((index * SCATTER_STEPS.y) % 1) * STAR_FIELD_HEIGHT,
    }))
    .filter(({ x, y }) => Math.hypot(x - MOON.x, y - MOON.y) > MOON.radius * 1.6)
    .map(({ x, y }) => createEllipse(x, y, isBright ? 0.8 : 0.55));
}

function createPine([x, height]: number[]): Polygon {
  const tierCount = 6;
  const baseY = SHORE_Y + 2;
  const createSide = (direction: number): Polygon =>
    createRange(tierCount).flatMap((tier) => {
      const fraction = (tier + 1) / tierCount;
      const y = baseY - height * (1 - fraction);
      const halfWidth = direction * height * 0.22 * fraction;
      return [roundPoint(x + halfWidth, y), roundPoint(x + halfWidth * 0.5, y)];
    });
  return [[x, baseY - height], ...createSide(1), ...createSide(-1).reverse()];
}

export function createWidgetShapes(): WidgetShapes {
  return {
    sky: createBand(0),
    faintStars: createStars(false),
    brightStars: createStars(true),
    moonHalos: createRange(MOON_HALO_COUNT).map((index) =>
      createEllipse(MOON.x, MOON.y, MOON.radius + index * (1.2 + index * 0.12)),
    ),
    moon: createCrescent(),
    farRidge: createRidge(FAR_RIDGE),
    moonlitFaces: MOONLIT_FACES.map(parsePoints),
    nearRidge: createRidge(NEAR_RIDGE),
    lake: createBand(SHORE_Y),
    ripples: createRange(4).map((index) =>
      createEllipse(
        MOON.x + 4 * Math.sin(index * 2.4),
        SHORE_Y + 2 + index * 2.5,
        9 + index * 3,
        0.5,
      ),
    ),
    pines: PINES.map(createPine),
  };
}
