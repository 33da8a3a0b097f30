import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, use } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing } from '@/theme';

import { IsInButtonRowContext } from './ButtonRow';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useLayout } from './useLayout';

const VARIANTS = {
  primary: { content: colors.onPrimary, fill: colors.primaryShade, border: colors.transparent },
  secondary: { content: colors.text, fill: colors.control, border: colors.border },
  danger: { content: colors.danger, fill: colors.dangerTint, border: colors.transparent },
  ghost: { content: colors.selection, fill: colors.transparent, border: colors.transparent },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner in place of the icon and disables the button. */
  isBusy?: boolean;
  accessibilityHint?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  accessibilityHint,
  style,
}: ButtonProps): ReactElement {
  const { content, fill, border } = VARIANTS[variant];
  const isInRow = use(IsInButtonRowContext);
  const { isNarrow, isLargeText } = useLayout();
  // On a narrow screen, two buttons or large text fit only without the icon.
  const hasIconRoom = !isNarrow || !(isInRow || isLargeText);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      accessibilityHint={accessibilityHint}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        isBusy && styles.busy,
        isInRow && styles.inRow,
        { backgroundColor: fill, borderColor: border },
        variant === 'primary' && styles.borderless,
        style,
      ]}
    >
      {variant === 'primary' && (
        <LinearGradient
          colors={[colors.primary, colors.primaryShade]}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isBusy && <ActivityIndicator aria-label={label} color={content} />}
      {!isBusy && hasIconRoom && icon && (
        <Icon name={icon} size={isCompact ? 17 : 20} color={content} />
      )}
      <Text preset={isCompact ? 'label' : 'button'} color={content} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
    borderWidth: 1,
    overflow: 'hidden',
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  inRow: { paddingHorizontal: spacing.md, gap: spacing.xs + 2 },
  busy: { opacity: 1 },
  borderless: { borderWidth: 0 },
  label: { flexShrink: 1, minWidth: 0 },
});
