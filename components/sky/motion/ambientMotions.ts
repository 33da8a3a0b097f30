import type { Point } from '@/components/sky/geometry/shape';

import type { Motion, Pose } from './pose';
import { computeOscillation, computeSmoothStep, hashIntegers } from './waveforms';

/** Irregular oscillation of each given channel, within ± its amplitude. */
export function createSway(
  periodSeconds: number,
  amplitudes: Partial<Omit<Pose, 'opacity'>>,
): Motion {
  const { x = 0, y = 0, rotationDegrees = 0, scaleX = 0, scaleY = 0 } = amplitudes;
  return (pose, clock, seed) => {
    'worklet';
    const cycles = (clock.driftSeconds / periodSeconds) * (1 + 0.15 * hashIntegers(seed, 0));
    const horizontal = computeOscillation(cycles, seed);
    const vertical = computeOscillation(cycles * 1.27, seed + 11);
    pose.x += x * horizontal;
    pose.y += y * vertical;
    pose.rotationDegrees += rotationDegrees * horizontal;
    pose.scaleX *= 1 - scaleX * vertical;
    pose.scaleY *= 1 + scaleY * vertical;
  };
}

/** Irregular oscillation of opacity between `minOpacity` and 1. */
export function createShimmer(periodSeconds: number, minOpacity: number): Motion {
  return (pose, clock, seed) => {
    'worklet';
    const cycles = (clock.driftSeconds / periodSeconds) * (1 + 0.2 * hashIntegers(seed, 1));
    const level = computeSmoothStep(-0.8, 0.6, computeOscillation(cycles, seed + 5));
    pose.opacity *= minOpacity + (1 - minOpacity) * level;
  };
}

/** Clockwise for a positive period. */
export function createSpin(periodSeconds: number): Motion {
  return (pose, clock) => {
    'worklet';
    pose.rotationDegrees += 360 * ((clock.driftSeconds / periodSeconds) % 1);
  };
}

interface Emission {
  lifetimeSeconds: number;
  /** Age at time 0, as a fraction of the lifetime. */
  phase: number;
  /** Displacement over a lifetime. The sprite is at its drawn position halfway through. */
  travel?: Point;
  /** Each life starts at a new random offset within ± this range. */
  scatter?: Point;
  /** Scale at birth and at death. */
  growth?: readonly [number, number];
  /** Fractions of the lifetime spent fading in and fading out. */
  fade?: readonly [number, number];
  /** Hidden time between lives. */
  gapSeconds?: number;
  timeBase?: 'driftSeconds' | 'windSeconds';
}

/** A particle's life, repeated from a new position each time so that no loop is seen. */
export function createEmission(emission: Emission): Motion {
  const { lifetimeSeconds, phase, gapSeconds = 0, timeBase = 'driftSeconds' } = emission;
  const [travelX, travelY] = emission.travel ?? [0, 0];
  const [scatterX, scatterY] = emission.scatter ?? [0, 0];
  const [birthScale, deathScale] = emission.growth ?? [1, 1];
  const [fadeIn, fadeOut] = emission.fade ?? [0.3, 0.3];
  const periodSeconds = lifetimeSeconds + gapSeconds;
  return (pose, clock, seed) => {
    'worklet';
    const seconds = clock[timeBase] + phase * lifetimeSeconds;
    const cycle = Math.floor(seconds / periodSeconds);
    // The first life is where the sprite was drawn, which composes the still picture.
    const scatterGain = cycle === 0 ? 0 : 1;
    const delaySeconds = scatterGain * gapSeconds * Math.abs(hashIntegers(seed + 2, cycle));
    const ageSeconds = seconds - cycle * periodSeconds - delaySeconds;
    const age = Math.min(1, Math.max(0, ageSeconds / lifetimeSeconds));
    const scale = birthScale + (deathScale - birthScale) * age;
    pose.x += travelX * (age - 0.5) + scatterGain * scatterX * hashIntegers(seed, cycle);
    pose.y += travelY * (age - 0.5) + scatterGain * scatterY * hashIntegers(seed + 1, cycle);
    pose.scaleX *= scale;
    pose.scaleY *= scale;
    pose.opacity *= computeSmoothStep(0, fadeIn, age) * computeSmoothStep(0, fadeOut, 1 - age);
  };
}

/** Circular motion, as of water under a passing wave, with a slowly wandering phase. */
export function createOrbit(
  periodSeconds: number,
  phase: number,
  [radiusX, radiusY]: Point,
): Motion {
  return (pose, clock, seed) => {
    'worklet';
    const cycles = clock.driftSeconds / periodSeconds;
    const angle = 2 * Math.PI * (cycles + phase) + computeOscillation(cycles / 4, seed);
    pose.x += radiusX * Math.cos(angle);
    pose.y += radiusY * Math.sin(angle);
    pose.scaleY *= 1 - 0.12 * Math.sin(angle);
  };
}
