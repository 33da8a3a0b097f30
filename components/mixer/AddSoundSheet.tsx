import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useCloseScreen } from '@/components/ui/useCloseScreen';
import { useLayout } from '@/components/ui/useLayout';
import { SOUNDS } from '@/data/catalog';
import { FREE_LAYER_LIMIT } from '@/data/freeTier';
import { clamp } from '@/domain/math';
import type { SoundId } from '@/domain/sound';
import { useActiveSoundIds } from '@/hooks/useActiveMix';
import { useIsUnlocked } from '@/hooks/useEntitlement';
import { useHaptics } from '@/hooks/useHaptics';
import { openProSheet } from '@/hooks/useProNavigation';
import { useControllers } from '@/hooks/useRuntime';
import { sizes, spacing } from '@/theme';

import { LockedSoundOffer } from './LockedSoundOffer';
import { SoundTile } from './SoundTile';

/** The width that the longest word of a sound's name needs at the default text size. */
const MIN_TILE_WIDTH = 80;

type Refusal = { reason: 'lastLayer' } | { reason: 'soundLocked'; soundId: SoundId };

/** The grid of all sounds. A tap adds a sound to the mix, or takes it out. */
export function AddSoundSheet(): ReactElement {
  const { t } = useTranslation();
  const { mixer } = useControllers();
  const { width, fontScale, isPhoneLandscape } = useLayout();
  const closeScreen = useCloseScreen();
  const playHaptic = useHaptics();
  const activeIds = useActiveSoundIds();
  const isUnlocked = useIsUnlocked();
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const offeredId = refusal?.reason === 'soundLocked' && !isUnlocked ? refusal.soundId : null;

  const gridWidth = Math.min(width, sizes.maxContentWidth) - 2 * sizes.screenMargin;
  const columnCount = clamp(
    Math.floor(gridWidth / (MIN_TILE_WIDTH * fontScale)),
    2,
    isPhoneLandscape ? 6 : 4,
  );

  function toggleSound(soundId: SoundId): void {
    const reason = activeIds.includes(soundId)
      ? mixer.removeLayer(soundId)
      : mixer.addLayer(soundId);
    setRefusal(reason === 'lastLayer' || reason === 'soundLocked' ? { reason, soundId } : null);
    if (reason === 'layerLimit') openProSheet();
    if (reason === null) playHaptic('selection');
  }

  const footer = offeredId ? (
    <LockedSoundOffer soundId={offeredId} />
  ) : (
    <>
      {refusal?.reason === 'lastLayer' && <Banner message={t('mixer.lastLayer')} />}
      <Button variant="secondary" label={t('mixer.done')} onPress={closeScreen} />
    </>
  );
  const used = activeIds.length;

  return (
    <Sheet
      title={t('mixer.addSound')}
      subtitle={
        isUnlocked || used > FREE_LAYER_LIMIT
          ? t('mixer.layersInUse', { used })
          : t('mixer.freeLayers', { used, limit: FREE_LAYER_LIMIT })
      }
      isScrimClear
      isFullHeight
      footer={footer}
      isFooterPinned={refusal !== null}
    >
      <View style={styles.grid}>
        {SOUNDS.map(({ id, isPro }) => (
          <SoundTile
            key={id}
            soundId={id}
            isActive={activeIds.includes(id)}
            isLocked={isPro && !isUnlocked}
            isOffered={id === offeredId}
            onPress={() => toggleSound(id)}
            style={{ width: `${Math.floor(1000 / columnCount) / 10}%` }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md + 2,
    marginHorizontal: -(spacing.xs + 1),
  },
});
