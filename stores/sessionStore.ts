import { z } from 'zod/v3';

import type { Selection } from '@/domain/mix';
import { createLayer } from '@/domain/sound';

import { fractionSchema, layersSchema } from './persistence/fieldSchemas';
import { SLIDER_WRITE_INTERVAL_MS, type StoredFormat } from './persistence/storedFormat';

/** The mix that Now opens with. */
export interface LastSession extends Selection {
  /** Linear gain. Only the user changes it. */
  masterVolume: number;
}

export const INITIAL_SESSION: LastSession = {
  layers: [createLayer('white')],
  sourceId: null,
  masterVolume: 0.5,
};

export const SESSION_FORMAT: StoredFormat<LastSession> = {
  key: 'session',
  version: 1,
  schema: z.object({
    layers: layersSchema,
    sourceId: z.string().nullable(),
    masterVolume: fractionSchema,
  }),
  writeIntervalMs: SLIDER_WRITE_INTERVAL_MS,
};
