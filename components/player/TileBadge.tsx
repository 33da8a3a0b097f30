import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { colors, radii } from '@/theme';

const BADGES = {
  locked: { icon: 'lock-closed', content: colors.warm, fill: colors.glass },
  checked: { icon: 'checkmark', content: colors.onSelection, fill: colors.selection },
  playing: { icon: 'volume-medium', content: colors.onSelection, fill: colors.selection },
} as const;

type TileBadgeKind = keyof typeof BADGES;

interface TileBadgeProps {
  kind: TileBadgeKind;
  size: number;
  /** Distance from the top and end edges of the parent. */
  inset: number;
}

export function TileBadge({ kind, size, inset }: TileBadgeProps): ReactElement {
  const { icon, content, fill } = BADGES[kind];
  return (
    <View
      style={[
        styles.badge,
        { width: size, height: size, top: inset, end: inset, backgroundColor: fill },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.56)} color={content} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
