import type { Point } from '@/components/sky/geometry/shape';

import type { Motion } from './pose';
import { computeEnvelope, computeSmoothStep, hashIntegers } from './waveforms';

/** Lightning peaks just before its thunder begins, and changes too slowly to be a flash. */
const LIGHTNING_LEAD_SECONDS = 0.75;
const LIGHTNING_ATTACK_SECONDS = 0.6;
const LIGHTNING_DECAY_SECONDS = 2.5;
const RING_LIFETIME_SECONDS = 5;

/** Of every `count` successive cues, a sprite follows the one at `index`. */
interface CueRotation {
  index: number;
  count: number;
}

/** Leans downwind about the pivot as a gust rises. */
export function createGustBend(bendDegrees: number): Motion {
  return (pose, clock) => {
    'worklet';
    pose.rotationDegrees += bendDegrees * clock.gustLevel;
  };
}

/** Opacity rises from `restOpacity` to 1 with a gust or a wave. */
export function createLevelFade(level: 'gustLevel' | 'waveLevel', restOpacity: number): Motion {
  return (pose, clock) => {
    'worklet';
    pose.opacity *= restOpacity + (1 - restOpacity) * clock[level];
  };
}

/** Rolls through `travel` during a wave, and is brightest as the wave breaks. */
export function createBreaker({ index, count }: CueRotation, [travelX, travelY]: Point): Motion {
  return (pose, clock) => {
    'worklet';
    let opacity = 0;
    let progress = 0;
    for (const cue of clock.cues) {
      if (cue.kind !== 'wave' || cue.index % count !== index) continue;
      const age = clock.nowSeconds - cue.onsetSeconds;
      const envelope = computeEnvelope(age, cue.attackSeconds, cue.durationSeconds);
      const level = envelope * envelope * (0.55 + 0.45 * cue.strength);
      if (level <= opacity) continue;
      opacity = level;
      progress = 1 - (1 - age / cue.durationSeconds) ** 2;
    }
    pose.opacity *= opacity;
    pose.x += travelX * (progress - 0.5);
    pose.y += travelY * (progress - 0.5);
    pose.scaleY *= 0.55 + 0.75 * progress;
  };
}

/** Hidden except during lightning, which each cue moves by up to ± `scatterX`. */
export function createLightning({ index, count }: CueRotation, scatterX = 0): Motion {
  return (pose, clock) => {
    'worklet';
    let opacity = 0;
    let offset = 0;
    for (const cue of clock.cues) {
      if (cue.kind !== 'thunder' || cue.index % count !== index) continue;
      const age = clock.nowSeconds - cue.onsetSeconds + LIGHTNING_LEAD_SECONDS;
      const endSeconds = LIGHTNING_ATTACK_SECONDS + LIGHTNING_DECAY_SECONDS;
      const level =
        computeEnvelope(age, LIGHTNING_ATTACK_SECONDS, endSeconds) * (0.6 + 0.4 * cue.strength);
      if (level <= opacity) continue;
      opacity = level;
      offset = cue.index === 0 ? 0 : hashIntegers(cue.index, 0);
    }
    pose.opacity *= opacity;
    pose.x += scatterX * offset;
  };
}

/** A ring that a heartbeat emits at `birthScale`. It grows to its drawn size and fades. */
export function createBeatRing({ index, count }: CueRotation, birthScale: number): Motion {
  return (pose, clock) => {
    'worklet';
    let age = 1;
    for (const cue of clock.cues) {
      if (cue.kind !== 'beat' || cue.index % count !== index) continue;
      const cueAge = (clock.nowSeconds - cue.onsetSeconds) / RING_LIFETIME_SECONDS;
      if (cueAge >= 0) age = Math.min(age, cueAge);
    }
    const scale = birthScale + (1 - birthScale) * age * (1.5 - 0.5 * age);
    pose.scaleX *= scale;
    pose.scaleY *= scale;
    pose.opacity *= computeSmoothStep(0, 0.08, age) * (1 - age) ** 1.6;
  };
}

/** Crosses `distance`, centred on the drawn position, fading over `fade` of it at each end. */
export function createTrainCrossing(distance: number, fade: number): Motion {
  return (pose, { trainProgress }) => {
    'worklet';
    pose.x += distance * (trainProgress - 0.5);
    pose.opacity *= computeSmoothStep(0, fade, Math.min(trainProgress, 1 - trainProgress));
  };
}
