import { router, useScrollToTop } from 'expo-router';
import { type ReactElement, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { TabTitle } from '@/components/navigation/TabTitle';
import { useTabColumn } from '@/components/navigation/useTabColumn';
import { MINI_PLAYER_CLEARANCE } from '@/components/player/MiniPlayer';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { requiresPro } from '@/data/freeTier';
import type { Mix } from '@/domain/mix';
import { useActiveSourceId, useIsPlaying } from '@/hooks/useActiveMix';
import { useIsUnlocked } from '@/hooks/useEntitlement';
import { usePlayActions } from '@/hooks/usePlayActions';
import { openProSheet } from '@/hooks/useProNavigation';
import { useAppStore } from '@/hooks/useRuntime';
import { spacing } from '@/theme';

import { type MixAction, MixCard } from './MixCard';
import { DeleteMixDialog, RenameMixDialog } from './MixDialogs';

/** Each card draws a sky, so the list renders one screen first and keeps few cards beyond it. */
const INITIAL_CARD_COUNT = 6;
const CARDS_PER_BATCH = 3;
const WINDOW_SCREEN_COUNT = 5;

export function MixList(): ReactElement {
  const { t } = useTranslation();
  const { columnStyle } = useTabColumn();
  const { playSelection } = usePlayActions();
  const mixes = useAppStore('library', (library) => library.mixes);
  const sourceId = useActiveSourceId();
  const playback = useIsPlaying() ? 'playing' : 'paused';
  const isUnlocked = useIsUnlocked();
  const [expandedId, setExpandedId] = useState<string | null>(null);
  const [dialog, setDialog] = useState<{ action: 'rename' | 'delete'; mix: Mix } | null>(null);
  const listRef = useRef<FlatList<Mix>>(null);
  useScrollToTop(listRef);

  const handleAction = useCallback(
    (action: MixAction, mix: Mix) => {
      if (action === 'play') playSelection({ layers: mix.layers, sourceId: mix.id });
      else if (action === 'toggleActions') setExpandedId((id) => (id === mix.id ? null : mix.id));
      else setDialog({ action, mix });
    },
    [playSelection],
  );

  function closeDialog(): void {
    setDialog(null);
    setExpandedId(null);
  }

  return (
    <>
      <FlatList
        ref={listRef}
        data={mixes}
        initialNumToRender={INITIAL_CARD_COUNT}
        maxToRenderPerBatch={CARDS_PER_BATCH}
        windowSize={WINDOW_SCREEN_COUNT}
        indicatorStyle="white"
        contentContainerStyle={[styles.content, columnStyle]}
        ItemSeparatorComponent={CardSeparator}
        ListHeaderComponent={
          <View style={styles.header}>
            <TabTitle title={t('tabs.mixes')}>
              {isUnlocked && (
                <IconButton
                  icon="add"
                  label={t('mixes.newMix')}
                  onPress={() => router.navigate('/mixer')}
                />
              )}
            </TabTitle>
            {!isUnlocked && (
              <Banner
                message={t('mixes.readOnly')}
                action={{ label: t('pro.unlock'), onPress: openProSheet }}
              />
            )}
          </View>
        }
        renderItem={({ item: mix }) => (
          <MixCard
            mix={mix}
            playback={mix.id === sourceId ? playback : null}
            isLocked={!isUnlocked && requiresPro({ layers: mix.layers, sourceId: mix.id })}
            isReadOnly={!isUnlocked}
            isExpanded={mix.id === expandedId}
            onAction={handleAction}
          />
        )}
      />
      {dialog?.action === 'rename' && <RenameMixDialog mix={dialog.mix} onClose={closeDialog} />}
      {dialog?.action === 'delete' && <DeleteMixDialog mix={dialog.mix} onClose={closeDialog} />}
    </>
  );
}

/** A separator and not `gap`, which the list would leave out of its measurements. */
function CardSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  content: { paddingBottom: MINI_PLAYER_CLEARANCE },
  header: { gap: spacing.md, paddingBottom: spacing.lg },
  separator: { height: spacing.md },
});
