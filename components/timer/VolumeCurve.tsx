import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useLayout } from '@/components/ui/useLayout';
import { createTimerSchedule, type TimerSettings } from '@/domain/timer';
import { useFormatters } from '@/hooks/useFormatters';
import { colors, spacing } from '@/theme';

import { createCurveGeometry, END_X } from './curveGeometry';
import { CurvePlot } from './CurvePlot';

/** The width of a clock time on the axis, in the units of `CurvePoint.x`. */
const TICK_WIDTHS = { regular: 0.18, largeText: 0.4 };

interface VolumeCurveProps {
  settings: TimerSettings;
  startMs: number;
  nowMs: number;
}

/** The volume to come, with the clock times of the fade. A screen reader hears one sentence. */
export function VolumeCurve({ settings, startMs, nowMs }: VolumeCurveProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime, formatPercent, getClockParts } = useFormatters();
  const { isLargeText } = useLayout();
  const { fadeStartMs, endMs } = createTimerSchedule(settings, startMs);
  const geometry = createCurveGeometry(settings, startMs, nowMs);
  const isFloor = settings.endMode === 'floor';
  const percent = formatPercent(settings.floorLevel);
  const times = { start: formatTime(fadeStartMs), end: formatTime(endMs) };
  const hasFadeTick = geometry.fadeStartX > 0 && !isLargeText;
  const tickWidth = TICK_WIDTHS[isLargeText ? 'largeText' : 'regular'];
  const firstTickX = hasFadeTick ? geometry.fadeStartX : END_X;

  return (
    <View
      accessible
      role="img"
      aria-label={
        isFloor
          ? t('timer.curveFloorLabel', { ...times, percent })
          : t('timer.curveFadeLabel', times)
      }
      style={styles.curve}
    >
      <View style={styles.legend}>
        <AxisLabel text={t('timer.curveVolume')} />
        <Text preset="small" color={colors.warm}>
          {isFloor ? t('timer.curveFloor', { percent }) : t('timer.curveSilent')}
        </Text>
      </View>
      <CurvePlot geometry={geometry} />
      <View style={styles.axis}>
        <View style={[styles.start, { flex: firstTickX - tickWidth / 2 }]}>
          <AxisLabel text={t('timer.curveNow')} />
        </View>
        {hasFadeTick && (
          <>
            <View style={[styles.tick, { flex: tickWidth }]}>
              <AxisLabel text={getClockParts(fadeStartMs).clock} />
            </View>
            <View style={{ flex: END_X - firstTickX - tickWidth }} />
          </>
        )}
        <View style={[styles.tick, { flex: tickWidth }]}>
          <AxisLabel text={getClockParts(endMs).clock} />
        </View>
        <View style={[styles.end, { flex: 1 - END_X - tickWidth / 2 }]}>
          {!isLargeText && <AxisLabel text={t('timer.curveMorning')} />}
        </View>
      </View>
    </View>
  );
}

function AxisLabel({ text }: { text: string }): ReactElement {
  return (
    <Text preset="small" color={colors.textSecondary} numberOfLines={1}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  curve: { gap: spacing.xs },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  axis: { flexDirection: 'row' },
  start: { alignItems: 'flex-start' },
  tick: { alignItems: 'center' },
  end: { alignItems: 'flex-end' },
});
