import { router, useNavigation } from 'expo-router';
import { useCallback } from 'react';

/**
 * Returns a function that leaves the calling screen. It does nothing, and returns false, unless
 * that screen is on top, so a double tap never closes two screens.
 */
export function useCloseScreen(): () => boolean {
  const navigation = useNavigation();
  return useCallback(() => {
    if (!navigation.isFocused()) return false;
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace('/');
    return true;
  }, [navigation]);
}
