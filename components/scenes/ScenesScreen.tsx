import { useScrollToTop } from 'expo-router';
import { type ReactElement, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { TabTitle } from '@/components/navigation/TabTitle';
import { useTabColumn } from '@/components/navigation/useTabColumn';
import { MINI_PLAYER_CLEARANCE, MiniPlayer } from '@/components/player/MiniPlayer';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useLayout } from '@/components/ui/useLayout';
import { SCENES } from '@/data/catalog';
import { CATEGORIES, type Category, type Scene } from '@/domain/sound';
import { useActiveSourceId, useIsPlaying } from '@/hooks/useActiveMix';
import { useIsUnlocked } from '@/hooks/useEntitlement';
import { usePlayActions } from '@/hooks/usePlayActions';
import { spacing } from '@/theme';

import { CategoryChips } from './CategoryChips';
import { SceneCard } from './SceneCard';
import { SingleSounds } from './SingleSounds';

const MAX_WIDTH = 900;
const CARD_GAP = spacing.md;
const PHONE_CARD_WIDTH = 180;
const TABLET_CARD_WIDTH = 250;

export function ScenesScreen(): ReactElement {
  const { t } = useTranslation();
  const { fontScale, isTablet } = useLayout();
  const { topInset, contentWidth, columnStyle } = useTabColumn(MAX_WIDTH);
  const { playSelection } = usePlayActions();
  const sourceId = useActiveSourceId();
  const isPlaying = useIsPlaying();
  const isUnlocked = useIsUnlocked();
  const [category, setCategory] = useState<Category>(CATEGORIES[0]);
  const listRef = useRef<FlatList<Scene>>(null);
  useScrollToTop(listRef);

  const preferredWidth = (isTablet ? TABLET_CARD_WIDTH : PHONE_CARD_WIDTH) * fontScale;
  const columnCount = Math.max(1, Math.round(contentWidth / preferredWidth));
  const cardWidth = Math.floor((contentWidth - CARD_GAP * (columnCount - 1)) / columnCount);
  const playScene = useCallback(
    ({ id, layers }: Scene) => playSelection({ layers, sourceId: id }),
    [playSelection],
  );

  return (
    <View style={[styles.root, { paddingTop: topInset }]}>
      <FlatList
        // FlatList cannot change its column count while mounted.
        key={columnCount}
        ref={listRef}
        data={SCENES.filter((scene) => scene.category === category)}
        numColumns={columnCount}
        indicatorStyle="white"
        columnWrapperStyle={columnCount > 1 && styles.cardRow}
        contentContainerStyle={[styles.content, columnStyle]}
        ListHeaderComponent={
          <View style={styles.header}>
            <TabTitle title={t('tabs.scenes')} />
            <CategoryChips category={category} onChange={setCategory} />
            <SingleSounds category={category} columnWidth={cardWidth} columnGap={CARD_GAP} />
            <SectionLabel label={t('scenes.readyMade')} />
          </View>
        }
        renderItem={({ item }) => (
          <SceneCard
            scene={item}
            width={cardWidth}
            isCurrent={item.id === sourceId}
            isPlaying={isPlaying && item.id === sourceId}
            isLocked={item.isPro && !isUnlocked}
            onPlay={playScene}
          />
        )}
      />
      <MiniPlayer />
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  content: { gap: CARD_GAP, paddingBottom: MINI_PLAYER_CLEARANCE },
  header: { gap: spacing.md },
  cardRow: { gap: CARD_GAP },
});
