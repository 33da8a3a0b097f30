import { z } from 'zod/v3';

import {
  CRY_SENSITIVITIES,
  type NurserySettings,
  SCHEDULE_COLOURS,
  VOLUME_CAP_RANGE,
} from '@/domain/nursery';

import { createRangeSchema, timeOfDaySchema } from './persistence/fieldSchemas';
import { SLIDER_WRITE_INTERVAL_MS, type StoredFormat } from './persistence/storedFormat';

export const INITIAL_NURSERY: NurserySettings = {
  volumeCap: VOLUME_CAP_RANGE.maximum,
  cryDetection: false,
  sensitivity: 'medium',
  schedule: [],
  needsReview: false,
};

export const NURSERY_FORMAT: StoredFormat<NurserySettings> = {
  key: 'nursery',
  version: 1,
  schema: z.object({
    volumeCap: createRangeSchema(VOLUME_CAP_RANGE),
    cryDetection: z.boolean(),
    sensitivity: z.enum(CRY_SENSITIVITIES),
    schedule: z.array(z.object({ time: timeOfDaySchema, colour: z.enum(SCHEDULE_COLOURS) })),
    needsReview: z.boolean(),
  }),
  recover: () => ({ ...INITIAL_NURSERY, volumeCap: VOLUME_CAP_RANGE.minimum, needsReview: true }),
  writeIntervalMs: SLIDER_WRITE_INTERVAL_MS,
};
