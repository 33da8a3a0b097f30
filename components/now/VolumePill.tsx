import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MasterVolumeSlider } from '@/components/player/MasterVolumeSlider';
import { Icon } from '@/components/ui/Icon';
import { colors, spacing } from '@/theme';

import { PILL_STYLE } from './pillStyle';

export function VolumePill(): ReactElement {
  return (
    <View style={[PILL_STYLE, styles.pill]}>
      <Icon name="volume-low" size={18} color={colors.textSecondary} />
      <MasterVolumeSlider style={styles.slider} />
      <Icon name="volume-high" size={18} color={colors.textSecondary} />
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { flexGrow: 1, flexBasis: 150, paddingHorizontal: spacing.md + 2 },
  slider: { flex: 1 },
});
