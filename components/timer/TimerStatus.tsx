import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Text } from '@/components/ui/Text';
import type { TimerSchedule } from '@/domain/timer';
import { useFormatters } from '@/hooks/useFormatters';
import { useTimeLeft } from '@/hooks/useTimeLeft';
import { colors, radii, spacing } from '@/theme';

const RING_SIZE = 56;

interface CountdownStatusProps {
  schedule: TimerSchedule;
  isFading: boolean;
}

export function CountdownStatus({ schedule, isFading }: CountdownStatusProps): ReactElement {
  const { t } = useTranslation();
  const { remainingMs, text, spokenText } = useTimeLeft(schedule.endMs);
  return (
    <View accessible role="timer" aria-label={spokenText}>
      <StatusLayout
        icon="timer-outline"
        fraction={remainingMs / (schedule.endMs - schedule.startMs)}
        heading={isFading ? t('timer.fading') : t('timer.timeLeft')}
      >
        <Text preset="display" isTabular>
          {text}
        </Text>
      </StatusLayout>
    </View>
  );
}

export function FloorStatus({ floorLevel }: { floorLevel: number }): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  return (
    <View accessible>
      <StatusLayout icon="moon" fraction={0} heading={t('player.quietFloor')}>
        <Text preset="heading">
          {t('timer.floorLevelNow', { percent: formatPercent(floorLevel) })}
        </Text>
      </StatusLayout>
    </View>
  );
}

interface StatusLayoutProps {
  icon: IconName;
  /** The drawn share of the ring. */
  fraction: number;
  heading: string;
  children: ReactNode;
}

function StatusLayout({ icon, fraction, heading, children }: StatusLayoutProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.dial}>
        <Icon name={icon} color={colors.warm} />
        {fraction > 0 && <ProgressRing size={RING_SIZE} fraction={fraction} />}
      </View>
      <View style={styles.text}>
        <Text preset="overline" color={colors.warm}>
          {heading}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  dial: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.warmTint,
  },
  text: { flex: 1, alignItems: 'flex-start' },
});
