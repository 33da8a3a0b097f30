import type { Gradient, Paint, Shape } from './shape';

/** Offset and opacity of a near-Gaussian falloff, which stands in for a blur filter. */
const GLOW_FALLOFF = [
  [0, 1],
  [0.15, 0.87],
  [0.3, 0.6],
  [0.45, 0.34],
  [0.6, 0.16],
  [0.8, 0.04],
  [1, 0],
];

interface PathAttributes {
  d: string;
  fill: string;
  fillOpacity?: number;
  stroke?: string;
  strokeOpacity?: number;
  strokeWidth?: number;
  strokeLinecap?: 'round';
  strokeLinejoin?: 'round';
  transform?: string;
}

interface GradientDefinition {
  kind: 'linear' | 'radial';
  attributes: {
    id: string;
    gradientUnits?: 'userSpaceOnUse' | 'objectBoundingBox';
    x1?: number;
    y1?: number;
    x2?: number;
    y2?: number;
  };
  stops: { offset: number; stopColor: string; stopOpacity: number }[];
}

function defineGradient(gradient: Gradient, id: string): GradientDefinition {
  if (gradient.kind === 'glow') {
    const stops = GLOW_FALLOFF.map(([offset, stopOpacity]) => ({
      offset,
      stopColor: gradient.color,
      stopOpacity,
    }));
    return { kind: 'radial', attributes: { id }, stops };
  }

  const stops = gradient.stops.map(([offset, stopColor, stopOpacity = 1]) => ({
    offset,
    stopColor,
    stopOpacity,
  }));
  if (gradient.kind === 'radial') return { kind: 'radial', attributes: { id }, stops };

  const [x1, y1] = gradient.start;
  const [x2, y2] = gradient.end;
  const attributes = { id, gradientUnits: gradient.units, x1, y1, x2, y2 };
  return { kind: 'linear', attributes, stops };
}

/**
 * Converts shapes to the SVG attributes that the app and the art script both render. Glows of one
 * colour share a definition. `idPrefix` must be unique in the document.
 */
export function convertToSvgAttributes(
  shapes: Shape[],
  idPrefix: string,
): { gradients: GradientDefinition[]; paths: PathAttributes[] } {
  const definitions = new Map<Paint, GradientDefinition>();

  function resolvePaint(paint: Paint): string {
    if (typeof paint === 'string') return paint;
    const key = paint.kind === 'glow' ? paint.color : paint;
    const definition =
      definitions.get(key) ?? defineGradient(paint, `${idPrefix}-${definitions.size}`);
    definitions.set(key, definition);
    return `url(#${definition.attributes.id})`;
  }

  // Fill and stroke opacity, unlike `opacity`, need no offscreen layer.
  const paths = shapes
    .filter(({ path }) => path !== '')
    .map(({ path, paint, opacity, strokeWidth, transform }): PathAttributes =>
      strokeWidth === undefined
        ? { d: path, transform, fill: resolvePaint(paint), fillOpacity: opacity }
        : {
            d: path,
            transform,
            fill: 'none',
            stroke: resolvePaint(paint),
            strokeOpacity: opacity,
            strokeWidth,
            strokeLinecap: 'round',
            strokeLinejoin: 'round',
          },
    );
  return { gradients: [...definitions.values()], paths };
}
