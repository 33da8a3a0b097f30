import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors } from '@/theme';

const RING_OFFSET = 4;

interface PictureFrameProps {
  radius: number;
  /** Draws a selection ring outside the frame, without changing the layout. */
  ringColor?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Clips a thumbnail and its overlays to a rounded rectangle with a hairline edge. */
export function PictureFrame({
  radius,
  ringColor,
  style,
  children,
}: PictureFrameProps): ReactElement {
  return (
    <View style={style}>
      <View style={[styles.picture, { borderRadius: radius }]}>{children}</View>
      <View style={[styles.edge, { borderRadius: radius }]} />
      {ringColor !== undefined && (
        <View
          style={[styles.ring, { borderRadius: radius + RING_OFFSET, borderColor: ringColor }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { flexGrow: 1, overflow: 'hidden', backgroundColor: colors.surface },
  edge: {
    ...StyleSheet.absoluteFill,
    borderWidth: 1,
    borderColor: colors.divider,
    pointerEvents: 'none',
  },
  ring: { position: 'absolute', inset: -RING_OFFSET, borderWidth: 2, pointerEvents: 'none' },
});
