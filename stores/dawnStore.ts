import { z } from 'zod/v3';

import { type DawnAlarm, RISE_RANGE_MIN, TARGET_VOLUME_RANGE } from '@/domain/dawnAlarm';

import { createRangeSchema, isoTimeSchema, timeOfDaySchema } from './persistence/fieldSchemas';
import type { StoredFormat } from './persistence/storedFormat';

export const INITIAL_DAWN: DawnAlarm = {
  enabled: false,
  time: '07:00',
  days: [1, 2, 3, 4, 5],
  riseMin: 20,
  targetVolume: 0.8,
  notificationId: null,
  pendingDate: null,
  snoozedUntil: null,
};

export const DAWN_FORMAT: StoredFormat<DawnAlarm> = {
  key: 'dawn',
  version: 1,
  schema: z.object({
    enabled: z.boolean(),
    time: timeOfDaySchema,
    days: z.array(z.number().int().min(0).max(6)),
    riseMin: createRangeSchema(RISE_RANGE_MIN).int(),
    targetVolume: createRangeSchema(TARGET_VOLUME_RANGE),
    notificationId: z.string().nullable(),
    pendingDate: z.string().date().nullable(),
    snoozedUntil: isoTimeSchema.nullable(),
  }),
};
