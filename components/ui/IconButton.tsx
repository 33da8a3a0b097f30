import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { colors, radii, sizes } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  outlined: { backgroundColor: colors.control, borderColor: colors.border },
  /** For a button on a picture. */
  glass: { backgroundColor: colors.glass, borderColor: colors.border },
  plain: { backgroundColor: colors.transparent, borderColor: colors.transparent },
};

const ICON_SIZE_RATIO = 0.46;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: number;
  color?: string;
  isDisabled?: boolean;
  isExpanded?: boolean;
  style?: StyleProp<ViewStyle>;
  /** An overlay, such as a badge. */
  children?: ReactNode;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  size = sizes.touchTarget,
  color,
  isDisabled,
  isExpanded,
  style,
  children,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      aria-expanded={isExpanded}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, VARIANTS[variant], { width: size, height: size }, style]}
    >
      <Icon name={icon} size={Math.round(size * ICON_SIZE_RATIO)} color={color} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
  },
});
