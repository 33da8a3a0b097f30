import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Slider, type SliderProps } from '@/components/ui/Slider';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/components/ui/useLayout';
import { getSoundPalette } from '@/domain/skyPalette';
import type { SoundId } from '@/domain/sound';
import { useActiveLayerValue } from '@/hooks/useActiveMix';
import { useFormatters } from '@/hooks/useFormatters';
import { useControllers } from '@/hooks/useRuntime';
import { colors, spacing } from '@/theme';

/** Longer end labels, or a narrower screen, would leave too little track between them. */
const INLINE_LABELS_MAX_LENGTH = 17;
const VALUE_WIDTH = 42;
const MAX_VALUE_SCALE = 1.5;

function useLayerSlider(
  soundId: SoundId,
  parameter: 'volume' | 'intensity',
): Pick<SliderProps, 'value' | 'valueText' | 'onChange' | 'onRelease'> {
  const { mixer } = useControllers();
  const { formatPercent } = useFormatters();
  const value = useActiveLayerValue(soundId, parameter);
  return {
    value,
    valueText: formatPercent(value),
    onChange: (nextValue) => mixer.adjustLayer(soundId, parameter, nextValue),
    onRelease: mixer.endAdjustment,
  };
}

export function VolumeSlider({ soundId }: { soundId: SoundId }): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useLayout();
  const sliderProps = useLayerSlider(soundId, 'volume');
  const { light } = getSoundPalette(soundId);
  return (
    <View style={styles.line}>
      <Icon name="volume-medium" size={18} color={colors.textSecondary} />
      <Slider
        {...sliderProps}
        label={t('mixer.volumeLabel', { sound: t(`sounds.${soundId}.name`) })}
        color={light}
        thumbColor={light}
        style={styles.slider}
      />
      {/* A fixed width, so that the track does not change length under the finger. */}
      <View
        aria-hidden
        style={[styles.value, { width: VALUE_WIDTH * Math.min(fontScale, MAX_VALUE_SCALE) }]}
      >
        <Text
          preset="caption"
          color={light}
          isTabular
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_VALUE_SCALE}
        >
          {sliderProps.valueText}
        </Text>
      </View>
    </View>
  );
}

export function IntensitySlider({ soundId }: { soundId: SoundId }): ReactElement {
  const { t } = useTranslation();
  const { isNarrow, isLargeText } = useLayout();
  const sliderProps = useLayerSlider(soundId, 'intensity');
  const low = t(`sounds.${soundId}.low`);
  const high = t(`sounds.${soundId}.high`);
  const areLabelsInline =
    !isLargeText && !isNarrow && low.length + high.length <= INLINE_LABELS_MAX_LENGTH;
  const slider = (
    <Slider
      {...sliderProps}
      label={t('mixer.intensityLabel', { sound: t(`sounds.${soundId}.name`), low, high })}
      color={colors.muted}
      thumbColor={colors.textOnSky}
      style={areLabelsInline && styles.slider}
    />
  );

  if (areLabelsInline) {
    return (
      <View style={styles.line}>
        <EndLabel text={low} />
        {slider}
        <EndLabel text={high} />
      </View>
    );
  }
  return (
    <View>
      {slider}
      <View style={[styles.line, styles.labelsBelow]}>
        <EndLabel text={low} />
        <EndLabel text={high} />
      </View>
    </View>
  );
}

function EndLabel({ text }: { text: string }): ReactElement {
  return (
    <Text aria-hidden preset="caption" color={colors.textSecondary} style={styles.endLabel}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  slider: { flex: 1 },
  value: { alignItems: 'flex-end', marginStart: -spacing.xs },
  labelsBelow: {
    justifyContent: 'space-between',
    marginTop: -spacing.sm,
    marginBottom: spacing.sm,
    pointerEvents: 'none',
  },
  endLabel: { flexShrink: 1 },
});
