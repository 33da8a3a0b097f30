import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsRightToLeft } from '@/components/ui/TextLocale';
import { applyOpacity, radii, spacing } from '@/theme';
import { scheduleColors } from '@/theme/night';

import type { ScheduleSpan } from './scheduleSpans';

const HEIGHT = 8;

/** The 24 hours of the schedule, to scale. The rows below it carry the same facts as text. */
export function DayBar({ spans }: { spans: ScheduleSpan[] }): ReactElement {
  const startX = useIsRightToLeft() ? 1 : 0;
  return (
    <View aria-hidden style={styles.bar}>
      {spans.map(({ time, colour, durationMin }) => (
        <LinearGradient
          key={time}
          colors={[applyOpacity(scheduleColors[colour], 0.5), scheduleColors[colour]]}
          start={{ x: startX, y: 0 }}
          end={{ x: 1 - startX, y: 0 }}
          style={[styles.span, { flexGrow: durationMin }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.xxs, marginTop: spacing.lg, marginBottom: spacing.xs },
  span: { flexBasis: HEIGHT, flexShrink: 1, height: HEIGHT, borderRadius: radii.pill },
});
