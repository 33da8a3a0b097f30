import { z } from 'zod/v3';

import type { Entitlement } from '@/domain/entitlement';

import { isoTimeSchema } from './persistence/fieldSchemas';
import type { StoredFormat } from './persistence/storedFormat';

export const INITIAL_ENTITLEMENT: Entitlement = {
  status: 'free',
  trialStartedAt: null,
  trialUsed: false,
  purchaseVerifiedAt: null,
  trialElapsedMs: 0,
  lastObservedAt: null,
  graceEndsAt: null,
};

export const ENTITLEMENT_FORMAT: StoredFormat<Entitlement> = {
  key: 'entitlement',
  version: 1,
  schema: z
    .object({
      status: z.enum(['free', 'trial', 'pro']),
      trialStartedAt: isoTimeSchema.nullable(),
      trialUsed: z.boolean(),
      purchaseVerifiedAt: isoTimeSchema.nullable(),
      trialElapsedMs: z.number().min(0),
      lastObservedAt: isoTimeSchema.nullable(),
      graceEndsAt: isoTimeSchema.nullable(),
    })
    .refine(
      ({ status, trialStartedAt, lastObservedAt }) =>
        status !== 'trial' || (trialStartedAt !== null && lastObservedAt !== null),
      'Status "trial" requires trialStartedAt and lastObservedAt',
    ),
};
