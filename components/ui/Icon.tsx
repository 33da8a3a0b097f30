import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '@/theme';

import { useIsRightToLeft } from './TextLocale';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Icons that point along the reading direction. Media controls are never mirrored. */
const DIRECTIONAL_ICON_PATTERN = /-(back|forward)|^volume-/;

/** A decorative glyph. The control or the text beside it carries the meaning. */
export function Icon({ name, size = 22, color = colors.text }: IconProps): ReactElement {
  const isMirrored = useIsRightToLeft() && DIRECTIONAL_ICON_PATTERN.test(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={color}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
