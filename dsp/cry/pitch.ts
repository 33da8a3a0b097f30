import { BIN_WIDTH_HZ } from './spectrum';

export interface Pitch {
  frequencyHz: number;
  salienceDb: number;
}

const MAXIMUM_HARMONIC_HZ = 3_500;

export function estimatePitch(excessDb: Float32Array): Pitch {
  const best = { frequencyHz: 0, salienceDb: 0 };
  for (let frequencyHz = 150; frequencyHz < 1200; frequencyHz *= 1.015) {
    const spacing = frequencyHz / BIN_WIDTH_HZ;
    const harmonicCount = Math.floor(MAXIMUM_HARMONIC_HZ / frequencyHz);
    let sum = 0;
    for (let harmonic = 1; harmonic <= harmonicCount; harmonic++) {
      sum += excessDb[Math.round(harmonic * spacing)];
      sum -= excessDb[Math.round((harmonic - 0.5) * spacing)];
    }
    const salienceDb = sum / Math.sqrt(harmonicCount);
    if (salienceDb > best.salienceDb) Object.assign(best, { frequencyHz, salienceDb });
  }
  return best;
}
