import { getAccessEndMs, getTrialEndMs, isUnlocked } from '@/domain/entitlement';

import { useAppStore } from './useRuntime';

/** True during the trial and with Pro. */
export function useIsUnlocked(): boolean {
  return useAppStore('entitlement', isUnlocked);
}

/** Null unless the trial is running. */
export function useTrialEndMs(): number | null {
  return useAppStore('entitlement', getTrialEndMs);
}

export function useAccessEndMs(): number {
  return useAppStore('entitlement', getAccessEndMs);
}
