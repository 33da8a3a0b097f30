import { z } from 'zod/v3';

import { SOUND_IDS } from '@/domain/sound';

export function createRangeSchema(range: { minimum: number; maximum: number }): z.ZodNumber {
  return z.number().min(range.minimum).max(range.maximum);
}

export const fractionSchema = createRangeSchema({ minimum: 0, maximum: 1 });
export const isoTimeSchema = z.string().datetime();
export const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

export const layersSchema = z
  .array(
    z.object({ soundId: z.enum(SOUND_IDS), volume: fractionSchema, intensity: fractionSchema }),
  )
  .min(1)
  .refine(
    (layers) => new Set(layers.map((layer) => layer.soundId)).size === layers.length,
    'A soundId occurs in more than one layer',
  );
