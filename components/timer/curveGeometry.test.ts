import { MINUTE_MS } from '@/domain/time';

import { createCurveGeometry, END_X } from './curveGeometry';

const SETTINGS = { durationMin: 45, endMode: 'fade', fadeMin: 20, floorLevel: 0.25 } as const;

test('a fade-out runs from the full level to zero', () => {
  const { points } = createCurveGeometry(SETTINGS, 0, 0);
  expect([points[0], points.at(-1)]).toEqual([
    { x: 0, level: 1 },
    { x: 1, level: 0 },
  ]);
});

test('the floor is drawn at its position on the volume slider', () => {
  expect(createCurveGeometry({ ...SETTINGS, endMode: 'floor' }, 0, 0).finalLevel).toBe(0.5);
});

test('a short fade of a long timer stays wide enough to see', () => {
  const { fadeStartX } = createCurveGeometry({ ...SETTINGS, durationMin: 720, fadeMin: 5 }, 0, 0);
  expect(END_X - fadeStartX).toBeGreaterThan(0.2);
});

test('during the fade the curve starts at the present level', () => {
  const { points } = createCurveGeometry({ ...SETTINGS, endMode: 'floor' }, 0, 35 * MINUTE_MS);
  expect(points[0].level).toBeCloseTo(Math.sqrt(0.5));
});
