import { useCallback, useEffect } from 'react';
import { useFrameCallback, useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { Subscribe } from '@/domain/events';
import type { SoundEvent } from '@/domain/sound';

import { advanceClock, STILL_CLOCK, type SkyClock } from './motion/clock';
import { appendCue, type Cue } from './motion/cues';
import { useReduceMotion } from './useReduceMotion';

/** Skips every other frame of a 120 Hz display. */
const MIN_FRAME_MS = 10;

interface SkyClockOptions {
  isPlaying: boolean;
  isVisible: boolean;
  subscribeToSoundEvents?: Subscribe<SoundEvent>;
}

/** Cues are collected while the sky is hidden too, so that it returns in step with the sound. */
function useCues(subscribeToSoundEvents?: Subscribe<SoundEvent>): SharedValue<readonly Cue[]> {
  const sharedCues = useSharedValue<readonly Cue[]>([]);
  useEffect(() => {
    // Reading a shared value would make this thread wait for the UI thread.
    let cues: Cue[] = [];
    return subscribeToSoundEvents?.((event) => {
      cues = appendCue(cues, event, Date.now() / 1000);
      sharedCues.set(cues);
    });
  }, [subscribeToSoundEvents, sharedCues]);
  return sharedCues;
}

/** The one value that every moving view reads. It advances on the UI thread. */
export function useSkyClock(options: SkyClockOptions): SharedValue<SkyClock> {
  const { isPlaying, isVisible, subscribeToSoundEvents } = options;
  const isFollowingSound = isPlaying && subscribeToSoundEvents !== undefined;
  const isStill = useReduceMotion();
  const cues = useCues(subscribeToSoundEvents);
  const clock = useSharedValue(STILL_CLOCK);
  const previousTimestampMs = useSharedValue(0);

  const frameCallback = useFrameCallback(
    useCallback(
      ({ timestamp }) => {
        'worklet';
        const frameMs = timestamp - previousTimestampMs.get();
        if (frameMs < MIN_FRAME_MS) return;
        previousTimestampMs.set(timestamp);
        const input = {
          nowSeconds: Date.now() / 1000,
          frameSeconds: frameMs / 1000,
          isPlaying,
          isFollowingSound,
          cues: cues.get(),
        };
        clock.set(advanceClock(clock.get(), input));
      },
      [clock, cues, isPlaying, isFollowingSound, previousTimestampMs],
    ),
    false,
  );

  useEffect(() => {
    frameCallback.setActive(isVisible && !isStill);
    if (isStill) clock.set(STILL_CLOCK);
  }, [frameCallback, clock, isVisible, isStill]);

  return clock;
}
