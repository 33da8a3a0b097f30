/** Transfer function (b0 + b1 z⁻¹ + b2 z⁻²) / (1 + a1 z⁻¹ + a2 z⁻²). */
export interface BiquadCoefficients {
  b0: number;
  b1: number;
  b2: number;
  a1: number;
  a2: number;
}

export interface BiquadDesign {
  /** `bandPass` has unity gain at its centre. */
  type: 'lowPass' | 'highPass' | 'bandPass';
  frequencyHz: number;
  /** Defaults to 1/√2, the Butterworth response. */
  q?: number;
}

/** A second-order filter for one channel. It keeps its state from block to block. */
interface Biquad {
  setCoefficients(coefficients: BiquadCoefficients): void;
  /** Filters `samples` in place. */
  processBlock(samples: Float32Array): void;
}

const MAXIMUM_FREQUENCY_RATIO = 0.47;

/** Bilinear-transform design. A frequency near or above the Nyquist limit is lowered to fit. */
export function designBiquad(
  { type, frequencyHz, q = Math.SQRT1_2 }: BiquadDesign,
  sampleRate: number,
): BiquadCoefficients {
  const angle = 2 * Math.PI * Math.min(frequencyHz / sampleRate, MAXIMUM_FREQUENCY_RATIO);
  const cosine = Math.cos(angle);
  const alpha = Math.sin(angle) / (2 * q);
  const scale = 1 / (1 + alpha);
  const a1 = -2 * cosine * scale;
  const a2 = (1 - alpha) * scale;
  if (type === 'bandPass') return { b0: alpha * scale, b1: 0, b2: -alpha * scale, a1, a2 };
  const b1 = (type === 'lowPass' ? 1 - cosine : -1 - cosine) * scale;
  return { b0: Math.abs(b1) / 2, b1, b2: Math.abs(b1) / 2, a1, a2 };
}

export function createBiquad(initialCoefficients: BiquadCoefficients): Biquad {
  let coefficients = initialCoefficients;
  const state = new Float64Array(2);

  return {
    setCoefficients(nextCoefficients) {
      coefficients = nextCoefficients;
    },
    processBlock(samples) {
      const { b0, b1, b2, a1, a2 } = coefficients;
      const frameCount = samples.length;
      let state1 = state[0];
      let state2 = state[1];
      for (let index = 0; index < frameCount; index++) {
        const input = samples[index];
        const output = b0 * input + state1;
        state1 = b1 * input - a1 * output + state2;
        state2 = b2 * input - a2 * output;
        samples[index] = output;
      }
      state[0] = state1;
      state[1] = state2;
    },
  };
}
