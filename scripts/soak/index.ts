import type { Figure } from '@/scripts/bench/figure';
import { runMeasurements } from '@/scripts/bench/runMeasurements';

import { measureFaults } from './faults';
import { measureLoudnessDrift } from './loudnessDrift';
import { runRandomSequence } from './randomSequence';
import { measureWholeNight } from './wholeNight';

const SEQUENCE_COUNT = 1000;

async function measureRandomSequences(): Promise<Figure[]> {
  let failureCount = 0;
  for (let seed = 0; seed < SEQUENCE_COUNT; seed += 1) {
    await runRandomSequence(seed).catch((error: Error) => {
      console.error(error.message);
      failureCount += 1;
    });
  }
  const name = `Random sequences, of ${SEQUENCE_COUNT}, that break an invariant`;
  return [{ name, value: failureCount, unit: '', maximum: 0 }];
}

void runMeasurements({
  night: measureWholeNight,
  faults: measureFaults,
  sequences: measureRandomSequences,
  loudness: measureLoudnessDrift,
});
