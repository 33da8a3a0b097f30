import { z } from 'zod/v3';

import { type BedsideSettings, BRIGHTNESS_RANGE } from '@/domain/bedside';

import { createRangeSchema } from './persistence/fieldSchemas';
import { SLIDER_WRITE_INTERVAL_MS, type StoredFormat } from './persistence/storedFormat';

export const INITIAL_BEDSIDE: BedsideSettings = { brightness: 0.1, showSeconds: false };

export const BEDSIDE_FORMAT: StoredFormat<BedsideSettings> = {
  key: 'bedside',
  version: 1,
  schema: z.object({ brightness: createRangeSchema(BRIGHTNESS_RANGE), showSeconds: z.boolean() }),
  writeIntervalMs: SLIDER_WRITE_INTERVAL_MS,
};
