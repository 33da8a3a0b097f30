import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useTextLocale } from '@/components/ui/TextLocale';
import type { TimeOfDay } from '@/domain/time';
import { useFormatters } from '@/hooks/useFormatters';
import { colors, getTextStyle } from '@/theme';

const LINE_HEIGHT_RATIO = 1.2;
const SUFFIX_SIZE_RATIO = 0.22;
const GAP_RATIO = 0.06;

interface ClockFaceProps {
  /** An instant in milliseconds, or a time of day. */
  time: number | TimeOfDay;
  fontSize: number;
  color?: string;
  /** Two digits, shown small after the minutes. */
  seconds?: string;
}

/** A time in large thin digits, which a screen reader reads as one phrase, without the seconds. */
export function ClockFace({
  time,
  fontSize,
  color = colors.text,
  seconds,
}: ClockFaceProps): ReactElement {
  const { language } = useTextLocale();
  const { getClockParts, formatTime, isPeriodFirst } = useFormatters();
  const { clock, period } = getClockParts(time);
  const suffixSize = Math.round(fontSize * SUFFIX_SIZE_RATIO);
  const suffixStyle = {
    fontSize: suffixSize,
    lineHeight: Math.round(suffixSize * 1.45),
    letterSpacing: 0,
  };
  const { fontFamily } = getTextStyle('display', language);

  return (
    <View
      accessible
      role="img"
      aria-label={formatTime(time)}
      style={[styles.row, isPeriodFirst && styles.reversed, { gap: fontSize * GAP_RATIO }]}
    >
      <View dir="ltr" style={[styles.row, { direction: 'ltr', gap: fontSize * GAP_RATIO }]}>
        <Text
          preset="clock"
          color={color}
          style={{ fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO) }}
        >
          {clock}
        </Text>
        {seconds !== undefined && (
          <Text preset="clock" color={color} isTabular style={[suffixStyle, { fontFamily }]}>
            {seconds}
          </Text>
        )}
      </View>
      {period !== null && (
        <Text preset="display" color={color} allowFontScaling={false} style={suffixStyle}>
          {period}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline' },
  reversed: { flexDirection: 'row-reverse' },
});
