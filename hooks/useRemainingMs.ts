import { SECOND_MS } from '@/domain/time';

import { useNowMs } from './useNowMs';

/** The time left until `endMs` in whole seconds, counting down once a second to zero. */
export function useRemainingMs(endMs: number): number {
  return Math.max(0, Math.floor(endMs / SECOND_MS) * SECOND_MS - useNowMs());
}
