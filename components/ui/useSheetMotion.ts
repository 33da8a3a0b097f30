import { useCallback, useEffect, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durationsMs } from '@/theme';

import { useCloseScreen } from './useCloseScreen';

const ENTER_TIMING = { duration: durationsMs.standard, easing: Easing.out(Easing.cubic) };
const EXIT_TIMING = { duration: durationsMs.quick, easing: Easing.in(Easing.quad) };
const DRAG_ACTIVATION_DISTANCE = 8;
const DISMISS_DISTANCE = 110;
const DISMISS_POINTS_PER_SECOND = 900;

interface SheetMotion {
  /** Distance below the open position, in points. */
  offset: SharedValue<number>;
  dragGesture: PanGesture;
  /** Slides the sheet out, then leaves its route. */
  dismissSheet: () => void;
}

export function useSheetMotion(): SheetMotion {
  const { height } = useWindowDimensions();
  const closeScreen = useCloseScreen();
  const offset = useSharedValue(height);

  useEffect(() => {
    offset.set(withTiming(0, ENTER_TIMING));
  }, [offset]);

  const finishDismissal = useCallback(() => {
    // The route stays if another one opened above it meanwhile, so the sheet returns.
    if (!closeScreen()) offset.set(0);
  }, [closeScreen, offset]);

  const dismissSheet = useCallback(() => {
    offset.set(
      withTiming(height, EXIT_TIMING, (isFinished) => {
        if (isFinished) scheduleOnRN(finishDismissal);
      }),
    );
  }, [finishDismissal, height, offset]);

  const dragGesture = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
        .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
        .onEnd(({ translationY, velocityY }) => {
          if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_POINTS_PER_SECOND) {
            scheduleOnRN(dismissSheet);
          } else {
            offset.set(withTiming(0, ENTER_TIMING));
          }
        }),
    [dismissSheet, offset],
  );

  return { offset, dragGesture, dismissSheet };
}
