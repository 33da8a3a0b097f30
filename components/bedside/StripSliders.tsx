import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MasterVolumeSlider } from '@/components/player/MasterVolumeSlider';
import { Icon } from '@/components/ui/Icon';
import { Slider } from '@/components/ui/Slider';
import { BRIGHTNESS_RANGE } from '@/domain/bedside';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppStore, useControllers } from '@/hooks/useRuntime';
import { applyOpacity, spacing } from '@/theme';

/** Volume and brightness, side by side where there is room. */
export function StripSliders({ color }: { color: string }): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { bedside } = useControllers();
  const brightness = useAppStore('bedside', (settings) => settings.brightness);
  const appearance = { color: applyOpacity(color, 0.7), thumbColor: color, style: styles.slider };

  return (
    <View style={styles.sliders}>
      <View style={styles.iconSlider}>
        <Icon name="volume-medium" size={18} color={color} />
        <MasterVolumeSlider {...appearance} />
      </View>
      <View style={styles.iconSlider}>
        <Icon name="sunny-outline" size={18} color={color} />
        <Slider
          label={t('bedside.brightness')}
          value={brightness}
          valueText={formatPercent(brightness)}
          onChange={bedside.setBrightness}
          {...BRIGHTNESS_RANGE}
          {...appearance}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sliders: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    paddingHorizontal: spacing.xs,
  },
  iconSlider: {
    flexGrow: 1,
    flexBasis: 140,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  slider: { flex: 1 },
});
