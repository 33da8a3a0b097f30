import {
  composeMix,
  createEvent,
  findPeakSeconds,
  FRAME_SECONDS,
  simulateClock,
  trackPoses,
} from '@/components/sky/testing/fixtures';

import { STILL_CLOCK } from './clock';

describe('lightning', () => {
  const picture = composeMix({ thunder: 1 });
  const clocks = simulateClock(8, {
    events: [createEvent({ kind: 'thunder', delaySeconds: 1.2 })],
  });
  const opacities = trackPoses(picture, 'thunder-cell0', clocks).map(({ opacity }) => opacity);

  test('peaks just before its thunder begins', () => {
    expect(findPeakSeconds(opacities)).toBeGreaterThan(0.9);
    expect(findPeakSeconds(opacities)).toBeLessThan(1.2);
  });

  test('changes by less than 5% a frame', () => {
    const steps = opacities.slice(1).map((opacity, index) => Math.abs(opacity - opacities[index]));

    expect(Math.max(...steps)).toBeLessThan(0.05);
  });

  test('is absent from the still picture', () => {
    expect(trackPoses(picture, 'thunder-bolt0', [STILL_CLOCK])[0].opacity).toBe(0);
  });
});

test('surf is brightest as the wave breaks', () => {
  const clocks = simulateClock(12, {
    events: [createEvent({ kind: 'wave', delaySeconds: 1, attackSeconds: 3 })],
  });
  const poses = trackPoses(composeMix({ ocean: 1 }), 'ocean-surf0', clocks);

  expect(findPeakSeconds(poses.map(({ opacity }) => opacity))).toBeCloseTo(4, 1);
});

test('each heartbeat starts its own ring', () => {
  const events = [1, 2].map((delaySeconds) =>
    createEvent({ kind: 'beat', delaySeconds, durationSeconds: 0.5 }),
  );
  const clocks = simulateClock(4, { events });
  const findOnsetSeconds = (spriteKey: string) =>
    trackPoses(composeMix({ heartbeat: 1 }), spriteKey, clocks).findIndex(
      ({ opacity }) => opacity > 0,
    ) * FRAME_SECONDS;

  expect(findOnsetSeconds('heartbeat-pulse0')).toBeCloseTo(1, 1);
  expect(findOnsetSeconds('heartbeat-pulse1')).toBeCloseTo(2, 1);
});

test('grass bends downwind in a gust', () => {
  const [calm, gust] = trackPoses(composeMix({ wind: 1 }), 'wind-tuft0', [
    STILL_CLOCK,
    { ...STILL_CLOCK, gustLevel: 1 },
  ]);

  expect(gust.rotationDegrees - calm.rotationDegrees).toBeGreaterThan(10);
});
