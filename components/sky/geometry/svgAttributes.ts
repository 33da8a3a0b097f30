import type { Gradient, Paint, Shape } from './shape';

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
  kind: Gradient['kind'];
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
 * Converts shapes to the SVG attributes that the app and the art script both render. Equal
 * gradients share one definition. `idPrefix` must be unique in the document.
 */
export function convertToSvgAttributes(
  shapes: Shape[],
  idPrefix: string,
): { gradients: GradientDefinition[]; paths: PathAttributes[] } {
  const definitions = new Map<string, GradientDefinition>();

  function resolvePaint(paint: Paint): string {
    if (typeof paint === 'string') return paint;
    const key = JSON.stringify(paint);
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
