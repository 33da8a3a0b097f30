import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTabColumn } from '@/components/navigation/useTabColumn';
import { MiniPlayer } from '@/components/player/MiniPlayer';
import { useLayout } from '@/components/ui/useLayout';
import { useAppStore } from '@/hooks/useRuntime';

import { MixList } from './MixList';
import { NoMixes } from './NoMixes';

export function MixesScreen(): ReactElement {
  const { topInset } = useTabColumn();
  const hasMixes = useAppStore('library', ({ mixes }) => mixes.length > 0);
  const { isShort } = useLayout();
  // On a short screen it would cover the empty state's button.
  const hasMiniPlayer = hasMixes || !isShort;
  return (
    <View style={[styles.root, { paddingTop: topInset }]}>
      {hasMixes ? <MixList /> : <NoMixes hasMiniPlayer={hasMiniPlayer} />}
      {hasMiniPlayer && <MiniPlayer />}
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
