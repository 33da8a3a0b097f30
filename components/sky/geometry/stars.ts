import { drawGlow, WHITE } from './paint';
import { joinPaths, traceDot, traceEllipse, traceLens } from './path';
import type { Paint, Point, Shape } from './shape';

/** Most stars are faint. */
const MAGNITUDE_CLASSES = [
  { share: 0.66, diameter: 0.65, opacity: 0.5 },
  { share: 0.26, diameter: 0.95, opacity: 0.7 },
  { share: 0.08, diameter: 1.4, opacity: 0.9 },
];

export function drawStars(
  count: number,
  paint: Paint,
  drawPosition: () => Point,
  size = 1,
): Shape[] {
  return MAGNITUDE_CLASSES.map(({ share, diameter, opacity }) => ({
    path: joinPaths(count * share, () => traceDot(drawPosition())),
    paint,
    opacity,
    strokeWidth: diameter * size,
  }));
}

/** A bright star with four diffraction spikes. */
export function drawSparkle([x, y]: Point, radius: number, color: string): Shape[] {
  const spike = radius * 0.6;
  return [
    drawGlow([x, y], radius, color, 0.4),
    {
      path:
        traceLens([x - spike, y], [x + spike, y], 0.55) +
        traceLens([x, y - spike], [x, y + spike], 0.55),
      paint: color,
      opacity: 0.75,
    },
    drawGlow([x, y], radius * 0.3, WHITE, 0.9),
    { path: traceEllipse([x, y], radius * 0.085), paint: WHITE },
  ];
}
