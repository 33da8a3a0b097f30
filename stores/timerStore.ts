import { z } from 'zod/v3';

import {
  DURATION_RANGE_MIN,
  FADE_OPTIONS_MIN,
  FLOOR_LEVEL_RANGE,
  TIMER_STATUSES,
  type TimerState,
} from '@/domain/timer';

import { createRangeSchema, isoTimeSchema } from './persistence/fieldSchemas';
import type { StoredFormat } from './persistence/storedFormat';

export const INITIAL_TIMER: TimerState = {
  status: 'idle',
  durationMin: 45,
  endMode: 'fade',
  fadeMin: 10,
  floorLevel: 0.15,
  startedAt: null,
  watchWindDown: false,
};

export const TIMER_FORMAT: StoredFormat<TimerState> = {
  key: 'timer',
  version: 1,
  schema: z.object({
    status: z.enum(TIMER_STATUSES),
    durationMin: createRangeSchema(DURATION_RANGE_MIN).int(),
    endMode: z.enum(['fade', 'floor']),
    fadeMin: z.number().refine((fadeMin) => FADE_OPTIONS_MIN.includes(fadeMin)),
    floorLevel: createRangeSchema(FLOOR_LEVEL_RANGE),
    startedAt: isoTimeSchema.nullable(),
    watchWindDown: z.boolean(),
  }),
};
