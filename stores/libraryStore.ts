import { z } from 'zod/v3';

import { type Mix, validateName } from '@/domain/mix';

import { isoTimeSchema, layersSchema } from './persistence/fieldSchemas';
import type { StoredFormat } from './persistence/storedFormat';

export interface LibraryState {
  /** Newest first. */
  mixes: Mix[];
}

export const INITIAL_LIBRARY: LibraryState = { mixes: [] };

const mixSchema = z.object({
  id: z.string().length(21),
  name: z.string().refine((name) => validateName(name) === null, 'Expected 1 to 40 code points'),
  layers: layersSchema,
  createdAt: isoTimeSchema,
  updatedAt: isoTimeSchema,
});

/** Keeps every mix that is valid by itself. */
function recoverMixes(data: unknown): LibraryState {
  const entries = z.object({ mixes: z.array(z.unknown()) }).safeParse(data).data?.mixes ?? [];
  return { mixes: entries.flatMap((entry) => mixSchema.safeParse(entry).data ?? []) };
}

export const LIBRARY_FORMAT: StoredFormat<LibraryState> = {
  key: 'mixes',
  version: 1,
  schema: z.object({ mixes: z.array(mixSchema) }),
  recover: recoverMixes,
};
