import type { Bus } from './bus';

interface HarmonicToneParameters {
  frequencyHz: number;
  level: number;
  /** Relative amplitudes of harmonics 1 to 6. Change them slowly: they do not ramp. */
  harmonics: number[];
}

interface HarmonicTone {
  /** Adds one quantum to the bus. The level ramps from that of the previous quantum. */
  render(parameters: HarmonicToneParameters): void;
}

/**
 * Six harmonics from one oscillator, by Clenshaw's recurrence. The left channel is the cosine
 * series and the right is the sine series: they are uncorrelated, and do not cancel in mono.
 */
export function createHarmonicTone(bus: Bus): HarmonicTone {
  // Wrapped after each quantum, so that it keeps its precision all night.
  let phase = 0;
  let previousLevel = 0;

  return {
    render({ frequencyHz, level: endLevel, harmonics }) {
      const { left, right, frameCount } = bus;
      const [gain1, gain2, gain3, gain4, gain5, gain6] = harmonics;
      const angle = (2 * Math.PI * frequencyHz) / bus.sampleRate;
      const stepCosine = Math.cos(angle);
      const stepSine = Math.sin(angle);
      let cosine = Math.cos(phase);
      let sine = Math.sin(phase);
      let level = previousLevel;
      const levelStep = (endLevel - level) / frameCount;
      for (let index = 0; index < frameCount; index++) {
        const twiceCosine = cosine + cosine;
        const sum5 = gain5 + twiceCosine * gain6;
        const sum4 = gain4 + twiceCosine * sum5 - gain6;
        const sum3 = gain3 + twiceCosine * sum4 - sum5;
        const sum2 = gain2 + twiceCosine * sum3 - sum4;
        const sum1 = gain1 + twiceCosine * sum2 - sum3;
        left[index] += level * (cosine * sum1 - sum2);
        right[index] += level * sine * sum1;
        const nextCosine = cosine * stepCosine - sine * stepSine;
        sine = sine * stepCosine + cosine * stepSine;
        cosine = nextCosine;
        level += levelStep;
      }
      phase = (phase + angle * frameCount) % (2 * Math.PI);
      previousLevel = endLevel;
    },
  };
}
