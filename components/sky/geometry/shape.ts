export type Point = readonly [x: number, y: number];

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export type GradientStop = readonly [offset: number, color: string, opacity?: number];

export type Gradient =
  | {
      kind: 'linear';
      units: 'userSpaceOnUse' | 'objectBoundingBox';
      start: Point;
      end: Point;
      stops: GradientStop[];
    }
  /** Fills the ellipse inscribed in the shape's bounding box. */
  | { kind: 'radial'; stops: GradientStop[] }
  /** A radial gradient that fades smoothly from `color` to nothing. */
  | { kind: 'glow'; color: string };

/** A `#rrggbb` colour or a gradient. */
export type Paint = string | Gradient;

/** One SVG path. It is stroked, with round caps, when it has a `strokeWidth`; otherwise filled. */
export interface Shape {
  path: string;
  paint: Paint;
  opacity?: number;
  strokeWidth?: number;
  transform?: string;
}

export function createBox(left: number, top: number, right: number, bottom: number): Box {
  return { x: left, y: top, width: right - left, height: bottom - top };
}

export function createCenteredBox([x, y]: Point, radiusX: number, radiusY = radiusX): Box {
  return createBox(x - radiusX, y - radiusY, x + radiusX, y + radiusY);
}

export function getBoxCenter({ x, y, width, height }: Box): Point {
  return [x + width / 2, y + height / 2];
}

export function transformShapes(shapes: Shape[], transform: string): Shape[] {
  return shapes.map((shape) => ({
    ...shape,
    transform: shape.transform ? `${transform} ${shape.transform}` : transform,
  }));
}

/** Scales shapes that are drawn around the origin and moves them to `position`. */
export function positionShapes(shapes: Shape[], [x, y]: Point, scale = 1): Shape[] {
  return transformShapes(shapes, `translate(${x} ${y}) scale(${scale})`);
}
