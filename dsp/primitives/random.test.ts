import { getMean } from '@/dsp/testing/signalAnalysis';

import { createRandom } from './random';

function drawMany(draw) {
  return Array.from({ length: 20_000 }, draw);
}

it('gives distinct sequences for close, fractional and large seeds', () => {
  const seeds = [0, 1, 2, -1, 0.5, 2 ** 32, 2 ** 32 + 1, Number.MAX_SAFE_INTEGER];
  expect(new Set(seeds.map((seed) => createRandom(seed).drawFraction())).size).toBe(seeds.length);
});

it('rejects a seed that is not finite', () => {
  expect(() => createRandom(NaN)).toThrow('seed must be finite, received NaN');
});

it('spreads successive pairs evenly over the unit square', () => {
  const random = createRandom(1);
  const cellCounts = new Array(25).fill(0);
  drawMany(
    () =>
      cellCounts[
        5 * Math.floor(5 * random.drawFraction()) + Math.floor(5 * random.drawFraction())
      ]++,
  );
  const chiSquare = 25 * getMean(cellCounts.map((count) => (count - 800) ** 2 / 800));
  // The 99.9th percentile for 24 degrees of freedom.
  expect(chiSquare).toBeLessThan(51.2);
});

it('draws integers from both bounds', () => {
  const random = createRandom(1);
  expect(new Set(drawMany(() => random.drawInteger(2, 4)))).toEqual(new Set([2, 3, 4]));
});

it('centres log-uniform draws on the geometric mean', () => {
  const random = createRandom(1);
  expect(getMean(drawMany(() => Math.log10(random.drawLogUniform(10, 1000))))).toBeCloseTo(2, 1);
});
