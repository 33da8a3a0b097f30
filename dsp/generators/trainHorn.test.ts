import { createRandom } from '@/dsp/primitives/random';
import { renderBus } from '@/dsp/testing/renderBus';
import { measurePeak, measureRms, sliceSeconds } from '@/dsp/testing/signalAnalysis';

import { createTrainHorn } from './trainHorn';

const { left: blast } = renderBus(5, (output) => {
  const horn = createTrainHorn({ output, random: createRandom(1), reportEvent: jest.fn() });
  horn.startBlast();
  return horn.render;
});

it('is soft', () => {
  const level = measureRms(sliceSeconds(blast, 0.5, 1));
  expect(level).toBeGreaterThan(0.01);
  expect(level).toBeLessThan(0.03);
});

it('starts gradually', () => {
  expect(measurePeak(sliceSeconds(blast, 0, 0.1))).toBeLessThan(0.1 * measurePeak(blast));
});

it('falls silent within 4 s', () => {
  expect(measurePeak(sliceSeconds(blast, 4, 5))).toBe(0);
});
