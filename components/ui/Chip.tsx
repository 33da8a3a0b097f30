import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

const UNSELECTED_COLORS = { content: colors.text, fill: colors.control, border: colors.border };
const SELECTED_COLORS = {
  content: colors.onSelection,
  fill: colors.selection,
  border: colors.selection,
};

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** The full name, when `label` is an abbreviation. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** One choice of several, inside a `radiogroup`. */
export function Chip({
  label,
  isSelected,
  onPress,
  accessibilityLabel = label,
  style,
}: ChipProps): ReactElement {
  const { content, fill, border } = isSelected ? SELECTED_COLORS : UNSELECTED_COLORS;
  return (
    <Touchable
      role="radio"
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, { backgroundColor: fill, borderColor: border }, style]}
    >
      <Text preset="label" color={content} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
});
