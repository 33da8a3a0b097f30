import { interpolate } from '@/domain/math';
import type { SoundEvent, SoundEventKind } from '@/domain/sound';
import type { ModelContext } from '@/dsp/soundModel';

import { createPoissonProcess } from './poissonProcess';

/** The shape of a large event: a wave, a gust, a roll of thunder or a train's pass. */
interface SwellShape extends Pick<SoundEvent, 'attackSeconds' | 'durationSeconds' | 'strength'> {
  /** The stereo position at the onset and at the end. */
  startPan: number;
  endPan: number;
}

interface Swell extends SwellShape {
  /** Time since the onset. It is negative from the announcement until the onset. */
  ageSeconds: number;
}

interface SwellOptions {
  kind: SoundEventKind;
  /** Time from the announcement of a swell to its onset. */
  leadSeconds: number;
  /** The same for the first swell, which is announced in the first quantum. */
  firstLeadSeconds: number;
  drawShape(intensity: number, isFirst: boolean): SwellShape;
  /** The interval between onsets is a minimum gap plus an exponential wait. */
  getMinimumGapSeconds(intensity: number): number;
  getMeanWaitSeconds(intensity: number): number;
}

interface SwellSequence {
  /** Moves on by one quantum, announces any new swell, and returns those that have not ended. */
  advance(intensity: number): Swell[];
}

export function createSwellSequence(context: ModelContext, options: SwellOptions): SwellSequence {
  const { quantumSeconds } = context.output;
  const arrivals = createPoissonProcess(context.random, quantumSeconds);
  let swells: Swell[] = [];
  let isFirst = true;
  let secondsSinceOnset = 0;

  function announceSwell(intensity: number, delaySeconds: number): void {
    const shape = options.drawShape(intensity, isFirst);
    const { attackSeconds, durationSeconds, strength } = shape;
    context.reportEvent({
      kind: options.kind,
      delaySeconds,
      attackSeconds,
      durationSeconds,
      strength,
    });
    swells.push({ ...shape, ageSeconds: -delaySeconds });
    secondsSinceOnset = -delaySeconds;
    isFirst = false;
  }

  return {
    advance(intensity) {
      if (isFirst) announceSwell(intensity, options.firstLeadSeconds);
      arrivals.advance(1 / options.getMeanWaitSeconds(intensity), (delaySeconds) => {
        const gapSeconds = secondsSinceOnset + options.leadSeconds;
        if (gapSeconds < options.getMinimumGapSeconds(intensity)) return;
        announceSwell(intensity, options.leadSeconds + delaySeconds);
      });
      secondsSinceOnset += quantumSeconds;
      for (const swell of swells) swell.ageSeconds += quantumSeconds;
      swells = swells.filter((swell) => swell.ageSeconds < swell.durationSeconds);
      return swells;
    },
  };
}

interface EnvelopeShape {
  /** Moves the peak after the swell's loudest point. The onset and the end stay. */
  peakDelaySeconds: number;
  /** Larger exponents keep the envelope low for longer, and drop it sooner. */
  riseExponent: number;
  fallExponent: number;
}

/** The swell's envelope, from 0 to its strength. */
function getSwellLevel(swell: Swell, shape: EnvelopeShape): number {
  const { ageSeconds, durationSeconds, strength } = swell;
  if (ageSeconds <= 0) return 0;
  const peakSeconds = swell.attackSeconds + shape.peakDelaySeconds;
  if (ageSeconds < peakSeconds) {
    return strength * Math.sin((Math.PI / 2) * (ageSeconds / peakSeconds)) ** shape.riseExponent;
  }
  const remainingFraction = (durationSeconds - ageSeconds) / (durationSeconds - peakSeconds);
  return strength * remainingFraction ** shape.fallExponent;
}

/** Sums the power of overlapping swells and of a centred floor, and finds its stereo position. */
export function mixSwells(
  swells: Swell[],
  shape: EnvelopeShape,
  floorLevel: number,
): { level: number; pan: number } {
  let power = floorLevel * floorLevel;
  let weightedPan = 0;
  for (const swell of swells) {
    const swellPower = getSwellLevel(swell, shape) ** 2;
    const fraction = swell.ageSeconds / swell.durationSeconds;
    power += swellPower;
    weightedPan += swellPower * interpolate(swell.startPan, swell.endPan, fraction);
  }
  return { level: Math.sqrt(power), pan: weightedPan / power };
}
