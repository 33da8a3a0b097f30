import { assert, double, property } from 'fast-check';

import { createLimiterCurve, limitBus, LIMITER_HEADROOM, limitSample } from './limiter';

const anySample = double({ noNaN: true });

it('passes normal levels unchanged', () => {
  assert(
    property(
      double({ min: -0.7, max: 0.7, noNaN: true }),
      (sample) => limitSample(sample) === sample,
    ),
  );
});

it('never exceeds ±1', () => {
  assert(property(anySample, (sample) => Math.abs(limitSample(sample)) <= 1));
});

it('treats both polarities alike', () => {
  assert(property(anySample, (sample) => limitSample(-sample) === -limitSample(sample)));
});

it('has no corner at the knee', () => {
  expect((limitSample(0.701) - limitSample(0.7)) / 0.001).toBeCloseTo(1, 3);
});

it('limits both channels of the current quantum, and leaves the tail', () => {
  const bus = {
    left: Float32Array.of(9, 0.25, 9),
    right: Float32Array.of(0.25, -9, 9),
    frameCount: 2,
  };
  limitBus(bus);
  expect([[...bus.left], [...bus.right]]).toEqual([
    [1, 0.25, 9],
    [0.25, -1, 9],
  ]);
});

describe('createLimiterCurve', () => {
  const curve = createLimiterCurve();
  const centreIndex = (curve.length - 1) / 2;

  it('maps silence to exactly zero', () => {
    expect(curve[centreIndex]).toBe(0);
  });

  it.each([-4, -1, 0.5, 1.25, 4])('maps %d as limitSample does', (sample) => {
    expect(curve[centreIndex * (1 + sample / LIMITER_HEADROOM)]).toBeCloseTo(
      limitSample(sample),
      6,
    );
  });
});
