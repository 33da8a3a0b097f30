import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { clamp } from '@/domain/math';
import { colors } from '@/theme';

interface ProgressRingProps {
  size: number;
  /** The drawn share of the ring, 0 to 1, clockwise from the top. */
  fraction: number;
  color?: string;
  strokeWidth?: number;
}

/** A decorative ring, centred over its parent. */
export function ProgressRing({
  size,
  fraction,
  color = colors.warm,
  strokeWidth = 3,
}: ProgressRingProps): ReactElement {
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  return (
    <View aria-hidden style={styles.overlay}>
      <View style={styles.rotated}>
        <Svg width={size} height={size}>
          <Circle
            cx={center}
            cy={center}
            r={radius}
            fill="none"
            stroke={color}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            strokeDashoffset={circumference * (1 - clamp(fraction, 0, 1))}
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  rotated: { transform: [{ rotate: '-90deg' }] },
});
