import { Platform } from 'react-native';
import { z } from 'zod/v3';

import { MINUTE_MS } from '@/domain/time';
import type { WatchReading } from '@/domain/watch';
import { requireWatchLinkModule } from '@/modules/watch-link';
import type { Watch } from '@/services/watch';

/** Two reporting intervals. An older reading was delayed in transit and describes the past. */
const MAX_READING_AGE_MS = 2 * MINUTE_MS;

const readingSchema = z.object({ motion: z.enum(['still', 'moving']), measuredAtMs: z.number() });

function parseReading(json: string): WatchReading | null {
  try {
    return readingSchema.parse(JSON.parse(json));
  } catch (error) {
    console.warn(`Ignored a watch message that is not a reading: ${json}`, error);
    return null;
  }
}

export function createPhoneWatch(): Watch {
  const watchLink = requireWatchLinkModule();

  return {
    async getPairing() {
      if (!(await watchLink.isWatchAppInstalled())) return 'none';
      return Platform.OS === 'ios' ? 'appleWatch' : 'wearOs';
    },

    subscribe(listener) {
      const subscription = watchLink.addListener('onMessage', ({ json }) => {
        const reading = parseReading(json);
        const nowMs = Date.now();
        if (!reading || nowMs - reading.measuredAtMs > MAX_READING_AGE_MS) return;
        // The watch's clock can run ahead of the phone's.
        listener({ ...reading, measuredAtMs: Math.min(reading.measuredAtMs, nowMs) });
      });
      return () => subscription.remove();
    },
  };
}
