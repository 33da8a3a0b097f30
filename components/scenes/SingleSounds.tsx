import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionLabel } from '@/components/ui/SectionLabel';
import { SOUNDS } from '@/data/catalog';
import { type Category, createLayer } from '@/domain/sound';
import { useActiveSoundIds, useIsPlaying } from '@/hooks/useActiveMix';
import { useIsUnlocked } from '@/hooks/useEntitlement';
import { usePlayActions } from '@/hooks/usePlayActions';
import { spacing } from '@/theme';

import { SoundPill } from './SoundPill';

interface SingleSoundsProps {
  category: Category;
  /** With `columnGap`, lines the pills up with the scene cards. */
  columnWidth: number;
  columnGap: number;
}

export function SingleSounds({
  category,
  columnWidth,
  columnGap,
}: SingleSoundsProps): ReactElement {
  const { t } = useTranslation();
  const { playSelection } = usePlayActions();
  const activeIds = useActiveSoundIds();
  const soloId = activeIds.length === 1 ? activeIds[0] : null;
  const isPlaying = useIsPlaying();
  const isUnlocked = useIsUnlocked();
  return (
    <>
      <SectionLabel label={t('scenes.singleSounds')} />
      <View style={[styles.pills, { columnGap }]}>
        {SOUNDS.filter((sound) => sound.category === category).map(({ id, isPro }) => (
          <SoundPill
            key={id}
            soundId={id}
            width={columnWidth}
            isCurrent={id === soloId}
            isPlaying={isPlaying && id === soloId}
            isLocked={isPro && !isUnlocked}
            onPress={() => playSelection({ layers: [createLayer(id)], sourceId: null })}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
});
