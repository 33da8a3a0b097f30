import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useTabColumn } from '@/components/navigation/useTabColumn';
import { useLayout } from '@/components/ui/useLayout';
import { applyOpacity, colors, spacing } from '@/theme';

import { AccessCard } from './AccessCard';
import { NowTitle } from './NowTitle';
import { CapNote, StatusPills } from './StatusPills';
import { TimerChip } from './TimerChip';
import { TransportControls } from './TransportControls';
import { VolumePill } from './VolumePill';

const MAX_PORTRAIT_WIDTH = 480;
const MAX_LANDSCAPE_WIDTH = 860;
const SCRIM_COLORS = [applyOpacity(colors.ground, 0), applyOpacity(colors.ground, 0.86)] as const;

/** The name at the top, the controls at the bottom, and the landscape between them. */
export function NowScreen(): ReactElement {
  const { isPhoneLandscape, isCompactHeight } = useLayout();
  const { topInset, columnStyle } = useTabColumn(
    isPhoneLandscape ? MAX_LANDSCAPE_WIDTH : MAX_PORTRAIT_WIDTH,
  );
  return (
    <View style={[styles.root, { paddingTop: topInset }]}>
      <LinearGradient colors={SCRIM_COLORS} style={styles.scrim} />
      {/* Only this part scrolls, so that Play is always in reach. */}
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[
          styles.header,
          columnStyle,
          isCompactHeight && styles.compactHeader,
        ]}
      >
        <NowTitle />
        <StatusPills />
        <AccessCard />
      </ScrollView>
      <View style={[styles.controls, columnStyle, isCompactHeight && styles.compactControls]}>
        <CapNote />
        {isPhoneLandscape ? (
          <View style={styles.line}>
            <TransportControls />
            <TimerChip />
            <VolumePill />
          </View>
        ) : (
          <>
            <TransportControls />
            <View style={styles.line}>
              <TimerChip />
              <VolumePill />
            </View>
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  scrim: { position: 'absolute', start: 0, end: 0, bottom: 0, height: '22%' },
  header: { gap: spacing.md, paddingTop: spacing.xl, paddingBottom: spacing.sm },
  compactHeader: { gap: spacing.sm, paddingTop: spacing.md },
  controls: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.md },
  compactControls: { paddingBottom: spacing.sm },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
