import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/theme';

import { Slider, type SliderProps } from './Slider';
import { Text } from './Text';

/** A slider under a line with its label and its value. */
export function LabeledSlider({ style, ...sliderProps }: SliderProps): ReactElement {
  const { label, valueText, color = colors.selection } = sliderProps;
  return (
    <View style={style}>
      <View aria-hidden style={styles.header}>
        <Text style={styles.label}>{label}</Text>
        <Text preset="label" color={color} isTabular>
          {valueText}
        </Text>
      </View>
      <Slider {...sliderProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  label: { flexGrow: 1, flexShrink: 1 },
});
