import { type Href, router } from 'expo-router';
import { useEffect } from 'react';

import { useControllers } from './useRuntime';

/** `navigate` never stacks a route on itself, so a double tap opens one sheet. */
export function openProSheet(): void {
  router.navigate('/pro');
}

export function openProFeature(href: Href, hasAccess: boolean): void {
  if (hasAccess) router.navigate(href);
  else openProSheet();
}

export function useProSheetAfterPreview(): void {
  const { playback } = useControllers();
  useEffect(() => playback.subscribeToPreviewEnd(openProSheet), [playback]);
}
