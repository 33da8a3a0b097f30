import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, type BannerTone } from '@/components/ui/Banner';
import { useAppStore } from '@/hooks/useRuntime';
import type { PurchaseOutcome } from '@/stores/purchaseStore';

const TONES: Record<PurchaseOutcome, BannerTone> = {
  purchased: 'success',
  restored: 'success',
  pending: 'info',
  cancelled: 'info',
  nothingToRestore: 'info',
  unavailable: 'error',
};

/** The result of the last store call, if there is one. */
export function OutcomeBanner({ onDismiss }: { onDismiss?: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const outcome = useAppStore('purchase', (purchase) => purchase.outcome);
  if (outcome === null) return null;
  return (
    <Banner
      tone={TONES[outcome]}
      message={t(`purchaseOutcomes.${outcome}`)}
      onDismiss={onDismiss}
    />
  );
}
