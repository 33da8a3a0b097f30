import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Slider, type SliderProps } from '@/components/ui/Slider';
import { BRIGHTNESS_RANGE } from '@/domain/bedside';
import { convertPositionToVolume, convertVolumeToPosition } from '@/domain/gain';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppStore, useControllers } from '@/hooks/useRuntime';
import { applyOpacity, spacing } from '@/theme';

interface StripSlidersProps {
  color: string;
  onInteraction: () => void;
}

/** Volume and brightness, side by side where there is room. */
export function StripSliders({ color, onInteraction }: StripSlidersProps): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { playback, bedside } = useControllers();
  const position = useAppStore('session', (session) =>
    convertVolumeToPosition(session.masterVolume),
  );
  const brightness = useAppStore('bedside', (settings) => settings.brightness);
  const sliderColors = { color: applyOpacity(color, 0.7), thumbColor: color };

  function setPosition(newPosition: number): void {
    onInteraction();
    playback.setMasterVolume(convertPositionToVolume(newPosition));
  }

  function setBrightness(newBrightness: number): void {
    onInteraction();
    bedside.setBrightness(newBrightness);
  }

  return (
    <View style={styles.sliders}>
      <IconSlider
        icon="volume-medium"
        label={t('player.volume')}
        value={position}
        valueText={formatPercent(position)}
        onChange={setPosition}
        {...sliderColors}
      />
      <IconSlider
        icon="sunny-outline"
        label={t('bedside.brightness')}
        value={brightness}
        valueText={formatPercent(brightness)}
        onChange={setBrightness}
        {...BRIGHTNESS_RANGE}
        {...sliderColors}
      />
    </View>
  );
}

function IconSlider({ icon, ...sliderProps }: SliderProps & { icon: IconName }): ReactElement {
  return (
    <View style={styles.iconSlider}>
      <Icon name={icon} size={18} color={sliderProps.thumbColor} />
      <Slider {...sliderProps} style={styles.slider} />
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
    gap: spacing.xs,
  },
  slider: { flex: 1 },
});
