import { type BiquadCoefficients, createBiquad, designBiquad } from '@/dsp/primitives/biquad';

import type { Pcm } from './renderPcm';

// Loudness by ITU-R BS.1770.
const WINDOW_SECONDS = 0.4;
const HOPS_PER_WINDOW = 4;
const ABSOLUTE_GATE_LUFS = -70;
const RELATIVE_GATE_LU = -10;
const PHONE_SPEAKER_CUTOFF_HZ = 250;

/** The first stage of K-weighting, from its analogue parameters. */
function designHeadShelf(sampleRate: number): BiquadCoefficients {
  const tangent = Math.tan((Math.PI * 1681.9745) / sampleRate);
  const highGain = 10 ** (3.99984 / 20);
  const damping = tangent / 0.707175;
  const middleTerm = highGain ** 0.499667 * damping;
  const square = tangent * tangent;
  const a0 = 1 + damping + square;
  return {
    b0: (highGain + middleTerm + square) / a0,
    b1: (2 * (square - highGain)) / a0,
    b2: (highGain - middleTerm + square) / a0,
    a1: (2 * (square - 1)) / a0,
    a2: (1 - damping + square) / a0,
  };
}

function filterPcm({ left, right, sampleRate }: Pcm, stages: BiquadCoefficients[]): Pcm {
  const filtered = { left: left.slice(), right: right.slice(), sampleRate };
  for (const coefficients of stages) {
    createBiquad(coefficients).processBlock(filtered.left);
    createBiquad(coefficients).processBlock(filtered.right);
  }
  return filtered;
}

function getMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

function convertPowerToLufs(power: number): number {
  return -0.691 + 10 * Math.log10(power);
}

/** The K-weighted power of each 400 ms window, at intervals of 100 ms. */
function measureWindowPowers(pcm: Pcm): number[] {
  const { left, right, sampleRate } = filterPcm(pcm, [
    designHeadShelf(pcm.sampleRate),
    designBiquad({ type: 'highPass', frequencyHz: 38.1355, q: 0.500327 }, pcm.sampleRate),
  ]);
  const hopFrameCount = Math.round((WINDOW_SECONDS * sampleRate) / HOPS_PER_WINDOW);
  const hopPowers = Array.from({ length: Math.floor(left.length / hopFrameCount) }, (_, hop) => {
    let energy = 0;
    for (let index = hop * hopFrameCount; index < (hop + 1) * hopFrameCount; index++) {
      energy += left[index] * left[index] + right[index] * right[index];
    }
    return energy / hopFrameCount;
  });
  return hopPowers
    .slice(HOPS_PER_WINDOW - 1)
    .map((_, hop) => getMean(hopPowers.slice(hop, hop + HOPS_PER_WINDOW)));
}

/** Integrated loudness, with both gates. */
export function measureLufs(pcm: Pcm): number {
  const powers = measureWindowPowers(pcm);
  const measureAbove = (gateLufs: number): number =>
    convertPowerToLufs(getMean(powers.filter((power) => convertPowerToLufs(power) > gateLufs)));
  return measureAbove(measureAbove(ABSOLUTE_GATE_LUFS) + RELATIVE_GATE_LU);
}

/** Integrated loudness after a fourth-order Butterworth high-pass at 250 Hz. */
export function measurePhoneSpeakerLufs(pcm: Pcm): number {
  const stages = [0.5412, 1.3066].map((q) =>
    designBiquad({ type: 'highPass', frequencyHz: PHONE_SPEAKER_CUTOFF_HZ, q }, pcm.sampleRate),
  );
  return measureLufs(filterPcm(pcm, stages));
}
