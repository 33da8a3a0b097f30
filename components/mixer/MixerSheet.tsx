import { router } from 'expo-router';
import { type ReactElement, useDeferredValue, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Sheet } from '@/components/ui/Sheet';
import { useLayout } from '@/components/ui/useLayout';
import { useActiveSoundIds } from '@/hooks/useActiveMix';
import { usePreviewEndMs } from '@/hooks/useCountdowns';
import { useIsUnlocked } from '@/hooks/useEntitlement';
import { openProSheet } from '@/hooks/useProNavigation';
import { useAppStore, useControllers } from '@/hooks/useRuntime';

import { LayerRow } from './LayerRow';
import { MIXER_MAX_HEIGHT_FRACTION } from './mixerHeight';
import { SaveMixDialog } from './SaveMixDialog';

const CONFIRMATION_DURATION_MS = 4000;
/** As many rows as a phone shows. The others render after the sheet has appeared. */
const FIRST_RENDER_ROW_COUNT = 4;

export function MixerSheet(): ReactElement {
  const { t } = useTranslation();
  const { mixer } = useControllers();
  const { isLargeText } = useLayout();
  const soundIds = useActiveSoundIds();
  const isUnlocked = useIsUnlocked();
  const isPreviewing = usePreviewEndMs() !== null;
  const hasWriteFailed = useAppStore('notice', ({ notices }) => notices.includes('saveFailed'));
  const [isNaming, setIsNaming] = useState(false);
  const [savedName, setSavedName] = useState<string | null>(null);
  const rowLimit = useDeferredValue(Infinity, FIRST_RENDER_ROW_COUNT);
  const hasSeveralLayers = soundIds.length > 1;

  useEffect(() => {
    mixer.setMixerOpen(true);
    return () => mixer.setMixerOpen(false);
  }, [mixer]);

  useEffect(() => {
    if (savedName === null) return;
    const timeoutId = setTimeout(() => setSavedName(null), CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [savedName]);

  const footer = (
    <>
      {savedName !== null && !hasWriteFailed && (
        <Banner tone="success" message={t('mixer.saved', { name: savedName })} />
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          icon="add"
          label={t('mixer.addSound')}
          onPress={() => router.navigate('/add-sound')}
        />
        <Button
          icon={isUnlocked ? 'bookmark-outline' : 'lock-closed-outline'}
          label={t('mixer.saveMix')}
          onPress={isUnlocked ? () => setIsNaming(true) : openProSheet}
        />
      </ButtonRow>
    </>
  );

  return (
    <Sheet
      title={t('mixer.title')}
      subtitle={
        hasSeveralLayers ? t('mixer.layerCount', { count: soundIds.length }) : t('mixer.oneLayer')
      }
      maxHeightFraction={MIXER_MAX_HEIGHT_FRACTION}
      isScrimClear
      footer={footer}
      isFooterPinned={!isLargeText}
    >
      {isPreviewing && <Banner message={t('mixer.previewNote')} />}
      {soundIds.slice(0, rowLimit).map((soundId) => (
        <LayerRow key={soundId} soundId={soundId} isRemovable={hasSeveralLayers} />
      ))}
      {isNaming && <SaveMixDialog onSaved={setSavedName} onClose={() => setIsNaming(false)} />}
    </Sheet>
  );
}
