import { STILL_CLOCK, advanceClock, type SkyClock } from '@/components/sky/motion/clock';
import { appendCue, type Cue } from '@/components/sky/motion/cues';
import { computePose } from '@/components/sky/motion/pose';
import { composePicture, type Picture } from '@/components/sky/picture/composePicture';
import { getSpriteSeed } from '@/components/sky/picture/sprite';
import { createStage, type Size } from '@/components/sky/picture/stage';
import type { Layer, SoundEvent, SoundId } from '@/domain/sound';

export const PHONE: Size = { width: 390, height: 844 };

export const SCREEN_SIZES: Size[] = [
  { width: 320, height: 568 },
  PHONE,
  { width: 412, height: 960 },
  { width: 568, height: 320 },
  { width: 844, height: 390 },
  { width: 820, height: 1180 },
  { width: 1366, height: 1024 },
];

export const FRAME_SECONDS = 1 / 60;

export function createMix(volumes: Partial<Record<SoundId, number>>, intensity = 0.6): Layer[] {
  return Object.entries(volumes).map(([soundId, volume]) => ({
    soundId: soundId as SoundId,
    volume,
    intensity,
  }));
}

export function composeMix(volumes: Partial<Record<SoundId, number>>, intensity?: number): Picture {
  return composePicture(createMix(volumes, intensity), createStage(PHONE));
}

export function createEvent(event: Partial<SoundEvent> & Pick<SoundEvent, 'kind'>): SoundEvent {
  return { delaySeconds: 1, attackSeconds: 3, durationSeconds: 10, strength: 1, ...event };
}

interface SimulationOptions {
  events?: SoundEvent[];
  isPlaying?: boolean;
  initialClock?: Partial<SkyClock>;
}

/** The clock at every frame of `durationSeconds`, with `events` delivered at time 0. */
export function simulateClock(
  durationSeconds: number,
  { events = [], isPlaying = true, initialClock }: SimulationOptions = {},
): SkyClock[] {
  const cues = events.reduce<Cue[]>((previous, event) => appendCue(previous, event, 0), []);
  let clock = { ...STILL_CLOCK, ...initialClock };
  return Array.from({ length: Math.round(durationSeconds / FRAME_SECONDS) }, (_, index) => {
    const nowSeconds = index * FRAME_SECONDS;
    clock = advanceClock(clock, {
      nowSeconds,
      frameSeconds: FRAME_SECONDS,
      isPlaying,
      isFollowingSound: isPlaying,
      cues,
    });
    return clock;
  });
}

export function trackPoses(picture: Picture, spriteKey: string, clocks: SkyClock[]) {
  const sprite = picture.sprites.find(({ key }) => key === spriteKey)!;
  return clocks.map((clock) => computePose(sprite.motions ?? [], clock, getSpriteSeed(sprite)));
}

export function findPeakSeconds(values: number[]): number {
  return values.indexOf(Math.max(...values)) * FRAME_SECONDS;
}
