import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';

import { useCloseScreen } from '@/components/ui/useCloseScreen';

/**
 * While `isRetained`, Android's Back and iOS's swipe cannot leave the calling screen. Afterwards
 * the screen closes itself, as soon as it is on top and `isReady`.
 */
export function useRetainedScreen(isRetained: boolean, isReady = true): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const closeScreen = useCloseScreen();

  usePreventRemove(isRetained, ({ data: { action } }) => {
    // A command link leaves its own route with `dismissTo`, which must not be blocked.
    if (action.type === 'POP_TO') navigation.dispatch(action);
  });
  useEffect(() => {
    if (isReady && !isRetained && isFocused) closeScreen();
  }, [isReady, isRetained, isFocused, closeScreen]);
}
