import { getMean } from '@/dsp/testing/signalAnalysis';

import { createPoissonProcess } from './poissonProcess';
import { createRandom } from './random';

const QUANTUM_SECONDS = 0.02;

function collectIntervals(ratePerSecond, expectedEventCount) {
  const process = createPoissonProcess(createRandom(1), QUANTUM_SECONDS);
  const times = [];
  for (let seconds = 0; seconds < expectedEventCount / ratePerSecond; seconds += QUANTUM_SECONDS) {
    process.advance(ratePerSecond, (delaySeconds) => times.push(seconds + delaySeconds));
  }
  return times.slice(1).map((time, index) => time - times[index]);
}

describe.each([2, 500])('at %d events a second', (ratePerSecond) => {
  it('has the requested rate', () => {
    expect(getMean(collectIntervals(ratePerSecond, 10_000)) * ratePerSecond).toBeCloseTo(1, 1);
  });

  it('has exponential intervals, by the Kolmogorov–Smirnov test', () => {
    const intervals = collectIntervals(ratePerSecond, 10_000).sort(
      (first, second) => first - second,
    );
    const distances = intervals.map((interval, index) =>
      Math.abs(1 - Math.exp(-ratePerSecond * interval) - index / intervals.length),
    );
    // The critical value at a significance of 0.1%.
    expect(Math.max(...distances)).toBeLessThan(1.95 / Math.sqrt(intervals.length));
  });
});

it('applies a higher rate during a long interval', () => {
  const process = createPoissonProcess(createRandom(1), QUANTUM_SECONDS);
  const onEvent = jest.fn();
  process.advance(1e-6, onEvent);
  process.advance(1000, onEvent);
  expect(onEvent).toHaveBeenCalled();
});

it('emits nothing at a rate of zero', () => {
  const onEvent = jest.fn();
  createPoissonProcess(createRandom(1), QUANTUM_SECONDS).advance(0, onEvent);
  expect(onEvent).not.toHaveBeenCalled();
});
