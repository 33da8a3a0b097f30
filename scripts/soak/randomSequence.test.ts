import { runRandomSequence } from './randomSequence';

const SEEDS = Array.from({ length: 40 }, (_, index) => index);

test.each(SEEDS)('every invariant holds through random sequence %d', async (seed) => {
  await expect(runRandomSequence(seed)).resolves.toBeUndefined();
});
