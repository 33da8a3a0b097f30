import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Line, LinearGradient, Polygon, Polyline, Stop } from 'react-native-svg';

import { useIsRightToLeft } from '@/components/ui/TextLocale';
import { interpolate } from '@/domain/math';
import { colors } from '@/theme';

import { type CurveGeometry, END_X } from './curveGeometry';

const HEIGHT = 64;
const MARKER_RADIUS = 4.5;
const GUIDE_PROPS = { stroke: colors.handle, strokeDasharray: [2, 4] };

function getY(level: number): number {
  return interpolate(HEIGHT - MARKER_RADIUS, MARKER_RADIUS, level);
}

/** Draws `geometry` across the available width. Time runs in the reading direction. */
export function CurvePlot({ geometry }: { geometry: CurveGeometry }): ReactElement {
  const { points, fadeStartX, finalLevel } = geometry;
  const isRightToLeft = useIsRightToLeft();
  const [width, setWidth] = useState(0);
  const line = points.map(({ x, level }) => `${x * width},${getY(level)}`).join(' ');
  const fadeX = fadeStartX * width;
  const endX = END_X * width;
  const baseY = getY(0);

  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.plot, isRightToLeft && styles.mirrored]}
    >
      <Svg width={width} height={HEIGHT}>
        <Defs>
          <LinearGradient
            id="timerArea"
            gradientUnits="userSpaceOnUse"
            x1={0}
            y1={0}
            x2={0}
            y2={HEIGHT}
          >
            <Stop offset={0} stopColor={colors.primary} stopOpacity={0.55} />
            <Stop offset={1} stopColor={colors.primary} stopOpacity={0.03} />
          </LinearGradient>
          <LinearGradient
            id="timerLine"
            gradientUnits="userSpaceOnUse"
            x1={fadeX}
            y1={0}
            x2={endX}
            y2={0}
          >
            <Stop offset={0} stopColor={colors.selection} />
            <Stop offset={1} stopColor={colors.warm} />
          </LinearGradient>
        </Defs>
        <Polygon points={`0,${baseY} ${line} ${width},${baseY}`} fill="url(#timerArea)" />
        <Line x1={0} y1={baseY} x2={width} y2={baseY} {...GUIDE_PROPS} />
        <Line x1={endX} y1={getY(finalLevel)} x2={endX} y2={baseY} {...GUIDE_PROPS} />
        <Polyline
          points={line}
          fill="none"
          stroke="url(#timerLine)"
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        {fadeStartX > 0 && (
          <>
            <Line x1={fadeX} y1={getY(1)} x2={fadeX} y2={baseY} {...GUIDE_PROPS} />
            <Circle cx={fadeX} cy={getY(1)} r={MARKER_RADIUS} fill={colors.selection} />
          </>
        )}
        <Circle cx={endX} cy={getY(finalLevel)} r={MARKER_RADIUS} fill={colors.warm} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: HEIGHT },
  mirrored: { transform: [{ scaleX: -1 }] },
});
