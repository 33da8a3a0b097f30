import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getSoundPalette } from '@/domain/skyPalette';
import type { Layer } from '@/domain/sound';
import { radii, spacing } from '@/theme';

/** One bar for each layer, in its sound's colour and as long as its share of the volume. */
export function LayerBars({ layers }: { layers: Layer[] }): ReactElement {
  return (
    <View style={styles.bars}>
      {layers.map(({ soundId, volume }) => (
        <View
          key={soundId}
          style={[
            styles.bar,
            { flexGrow: volume * 100, backgroundColor: getSoundPalette(soundId).light },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { maxWidth: 120, flexDirection: 'row', gap: 3, marginTop: spacing.sm },
  bar: { minWidth: 3, height: 3, borderRadius: radii.pill, opacity: 0.85 },
});
