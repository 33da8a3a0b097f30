import type { IconName } from '@/components/ui/Icon';
import { hasRunningAccess } from '@/domain/entitlement';
import { useAppStore } from '@/hooks/useRuntime';

export type CryStatus = 'off' | 'locked' | 'listening' | 'raised' | 'failed';

export const CRY_STATUS_ICONS: Record<CryStatus, IconName> = {
  off: 'mic-off-outline',
  locked: 'mic-off-outline',
  listening: 'mic',
  raised: 'pulse',
  failed: 'warning-outline',
};

/** What cry detection is doing, or null while it is switched off. */
export function useCryStatus(): CryStatus | null {
  const isEnabled = useAppStore('nursery', (nursery) => nursery.cryDetection);
  const hasAccess = useAppStore('entitlement', hasRunningAccess);
  const micStatus = useAppStore('cry', (cry) => cry.micStatus);
  const isRaised = useAppStore('cry', (cry) => cry.response.holdEndsAtMs !== null);
  if (!isEnabled) return null;
  if (!hasAccess) return 'locked';
  return micStatus === 'listening' && isRaised ? 'raised' : micStatus;
}
