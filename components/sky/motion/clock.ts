import { getCueLevel, type Cue } from './cues';

/** Everything that motion depends on. Times are doubles, exact to well under a frame for years. */
export interface SkyClock {
  /** Wall time, on which cues are scheduled. */
  nowSeconds: number;
  cues: readonly Cue[];
  /** Speed of `driftSeconds`: 1 while playing, less while paused. */
  rate: number;
  /** Time for ambient motion. */
  driftSeconds: number;
  /** Like `driftSeconds`, but faster during a gust. */
  windSeconds: number;
  /** 0 to 1. */
  gustLevel: number;
  /** 0 to 1, highest as a wave breaks. */
  waveLevel: number;
  /** 0 in the left tunnel, 0.5 in the middle of the viaduct, 1 in the right tunnel. */
  trainProgress: number;
  /** Progress per second. */
  trainSpeed: number;
}

interface ClockInput {
  nowSeconds: number;
  frameSeconds: number;
  isPlaying: boolean;
  /** False while paused, and for a sky with no sound behind it. Its trains then run unheard. */
  isFollowingSound: boolean;
  cues: readonly Cue[];
}

/** The first frame, and the picture under Reduce Motion. */
export const STILL_CLOCK: SkyClock = {
  nowSeconds: 0,
  cues: [],
  rate: 1,
  driftSeconds: 0,
  windSeconds: 0,
  gustLevel: 0,
  waveLevel: 0,
  trainProgress: 0.5,
  trainSpeed: 0,
};

const PAUSED_RATE = 0.4;
const RATE_SMOOTHING_SECONDS = 0.8;
const LEVEL_SMOOTHING_SECONDS = 0.15;
const GUST_SPEED_GAIN = 1.5;
/** A stalled frame slows the motion instead of making it jump. */
const MAX_FRAME_SECONDS = 0.1;
const IDLE_TRAIN_SPEED = 1 / 50;
const MAX_TRAIN_SPEED = 1 / 8;

function approachTarget(value: number, target: number, timeConstants: number): number {
  'worklet';
  return target + (value - target) * Math.exp(-timeConstants);
}

/** The train reaches mid-viaduct when it is loudest, and the far tunnel as its sound ends. */
function getTargetTrainSpeed(
  progress: number,
  { cues, nowSeconds, isFollowingSound }: ClockInput,
): number {
  'worklet';
  if (!isFollowingSound) return IDLE_TRAIN_SPEED;
  for (const cue of cues) {
    const age = nowSeconds - cue.onsetSeconds;
    if (cue.kind !== 'trainPass' || age < 0 || age >= cue.durationSeconds) continue;
    const isApproaching = age < cue.attackSeconds;
    // A train that has already left waits for the next pass.
    if (!isApproaching && progress === 0 && age > cue.durationSeconds * 0.7) continue;
    const speed =
      isApproaching && progress < 0.5
        ? (0.5 - progress) / (cue.attackSeconds - age)
        : (1 - progress) / (cue.durationSeconds - age);
    return Math.min(speed, MAX_TRAIN_SPEED);
  }
  return progress > 0 ? IDLE_TRAIN_SPEED : 0;
}

export function advanceClock(clock: SkyClock, input: ClockInput): SkyClock {
  'worklet';
  const { nowSeconds, cues, isPlaying } = input;
  const step = Math.min(input.frameSeconds, MAX_FRAME_SECONDS);
  const rateStep = step / RATE_SMOOTHING_SECONDS;
  const levelStep = step / LEVEL_SMOOTHING_SECONDS;
  const rate = approachTarget(clock.rate, isPlaying ? 1 : PAUSED_RATE, rateStep);
  const targetTrainSpeed = getTargetTrainSpeed(clock.trainProgress, input);
  const trainSpeed = approachTarget(clock.trainSpeed, targetTrainSpeed, rateStep);
  const trainProgress = clock.trainProgress + trainSpeed * step;
  const hasTrainLeft = trainProgress >= 1;
  return {
    nowSeconds,
    cues,
    rate,
    driftSeconds: clock.driftSeconds + rate * step,
    windSeconds: clock.windSeconds + rate * step * (1 + GUST_SPEED_GAIN * clock.gustLevel),
    gustLevel: approachTarget(clock.gustLevel, getCueLevel(cues, 'gust', nowSeconds), levelStep),
    waveLevel: approachTarget(clock.waveLevel, getCueLevel(cues, 'wave', nowSeconds), levelStep),
    trainProgress: hasTrainLeft ? 0 : trainProgress,
    trainSpeed: hasTrainLeft ? 0 : trainSpeed,
  };
}
