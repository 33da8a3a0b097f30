import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { MINUTE_MS } from '@/domain/time';
import { useFormatters } from '@/hooks/useFormatters';
import { useNextWakeMs } from '@/hooks/useNextWakeMs';
import { useNowMs } from '@/hooks/useNowMs';
import { useAppStore, useControllers } from '@/hooks/useRuntime';
import { colors, spacing } from '@/theme';

/** Says when Dawn next rings, or why it will not. */
export function NextRing(): ReactElement {
  const { t } = useTranslation();
  const { formatTime, formatDate, formatDuration } = useFormatters();
  const { wake } = useControllers();
  const alarm = useAppStore('dawn', (state) => state);
  const wakeMs = useNextWakeMs();
  const nowMs = useNowMs(MINUTE_MS);
  const isSnoozed = alarm.snoozedUntil !== null;

  function getLines(): { headline: string; detail?: string } {
    if (wakeMs === null) {
      return alarm.enabled
        ? { headline: t('dawn.willNotRing') }
        : { headline: t('dawn.off'), detail: t('dawn.offHint') };
    }
    if (isSnoozed) return { headline: t('dawn.snoozedUntil', { time: formatTime(wakeMs) }) };

    const riseStartMs = wakeMs - alarm.riseMin * MINUTE_MS;
    const duration = formatDuration(Math.max(0, wakeMs - nowMs));
    const date = formatDate(wakeMs);
    return {
      headline:
        riseStartMs > nowMs
          ? t('dawn.risesFrom', { time: formatTime(riseStartMs), duration })
          : t('dawn.ringsIn', { duration }),
      detail: t(alarm.days.length === 0 ? 'dawn.nextRingOnce' : 'dawn.nextRing', { date }),
    };
  }

  const { headline, detail } = getLines();
  return (
    <View style={styles.lines}>
      <Text preset="overline" color={wakeMs === null ? colors.text : colors.warm} isCentered>
        {headline}
      </Text>
      {detail !== undefined && (
        <Text preset="caption" color={colors.textOnSky} isCentered>
          {detail}
        </Text>
      )}
      {isSnoozed && (
        <Button
          variant="secondary"
          isCompact
          label={t('dawn.endSnooze')}
          onPress={wake.stopAlarm}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { alignItems: 'center', gap: spacing.xs },
  button: { marginTop: spacing.sm, backgroundColor: colors.glass },
});
