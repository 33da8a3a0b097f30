import { clearInitialURL } from 'expo-linking';
import { AppState, Linking } from 'react-native';

import { HOUR_MS } from '@/domain/time';
import type { SurfacesModule } from '@/modules/surfaces';
import type { Surfaces } from '@/services/surfaces';
import { createWidgetArtwork } from '@/widgets/widgetArtwork';

import { createSerialQueue } from './serialQueue';

/** ActivityKit removes an ended activity after 4 hours at the latest. */
const MAX_DISMISSAL_DELAY_MS = 4 * HOUR_MS;
const LINK_LISTENER_POLL_INTERVAL_MS = 100;

/** On a cold start, a link that arrives while the router is mounting reaches no listener. */
async function openIntentLink(surfaces: SurfacesModule): Promise<void> {
  const link = await surfaces.takeIntentLink();
  if (link === null) return;
  while (Linking.listenerCount('url') === 0) {
    await new Promise((resolve) => setTimeout(resolve, LINK_LISTENER_POLL_INTERVAL_MS));
  }
  await Linking.openURL(link);
}

function forwardIntentLinks(surfaces: SurfacesModule): void {
  function forwardLink(): void {
    openIntentLink(surfaces).catch((error: unknown) => {
      console.error('Failed to open the link of an App Intent.', error);
    });
  }

  surfaces.addListener('onIntentLinkRecorded', forwardLink);
  forwardLink();
}

/**
 * iOS can disconnect a background app's scene and keep its process. The router of the next scene
 * starts at the latest link, which would run that command a second time.
 */
function clearLinkInBackground(): void {
  AppState.addEventListener('change', (state) => {
    if (state === 'background') clearInitialURL();
  });
}

export function createIosSurfaces(surfaces: SurfacesModule): Surfaces {
  // The native functions run concurrently, so an end could overtake the start before it.
  const runSerially = createSerialQueue();
  forwardIntentLinks(surfaces);
  clearLinkInBackground();

  return {
    updateWidget({ palette, ...text }) {
      const state = { text, artwork: createWidgetArtwork(palette) };
      return surfaces.setWidgetState(JSON.stringify(state));
    },

    startCountdown(countdown) {
      const schedulesDismissal = countdown.endsAtMs - Date.now() <= MAX_DISMISSAL_DELAY_MS;
      return runSerially(() => surfaces.startCountdown({ ...countdown, schedulesDismissal }));
    },

    endCountdown: () => runSerially(() => surfaces.endCountdown()),
  };
}
