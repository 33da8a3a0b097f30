import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ClockFace } from '@/components/clock/ClockFace';
import { useRetainedScreen } from '@/components/navigation/useRetainedScreen';
import { DawnSky } from '@/components/dawn/DawnSky';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/components/ui/useLayout';
import { SNOOZE_MIN } from '@/domain/dawnAlarm';
import { MINUTE_MS } from '@/domain/time';
import { useFormatters } from '@/hooks/useFormatters';
import { useHaptics } from '@/hooks/useHaptics';
import { useNowMs } from '@/hooks/useNowMs';
import { useAppStore, useControllers } from '@/hooks/useRuntime';
import { colors, sizes, spacing } from '@/theme';

import { WakeButton } from './WakeButton';

const MAX_CLOCK_SIZE = 148;
const CLOCK_SIZE_PER_POINT = 0.24;
const BEHIND_TEXT_DIMMING = 0.5;
const SHORE_OFFSET = -30;
const MAX_BUTTONS_WIDTH = 720;

/** Shown while Dawn rings. Only Stop, Snooze and the end of the ringing close it. */
export function WakeScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { width, height, isShort } = useLayout();
  const { wake } = useControllers();
  const playHaptic = useHaptics();
  const nowMs = useNowMs(MINUTE_MS);
  useRetainedScreen(useAppStore('wake', (state) => state.ringingSinceMs !== null));

  function stopAlarm(): void {
    playHaptic('success');
    wake.stopAlarm();
  }

  function snoozeAlarm(): void {
    playHaptic('impact');
    wake.snoozeAlarm();
  }

  return (
    <View style={styles.flexible}>
      <DawnSky dimming={isShort ? BEHIND_TEXT_DIMMING : 0} shoreOffset={SHORE_OFFSET} />
      <SafeAreaView style={styles.flexible}>
        <ScrollView contentContainerStyle={styles.content}>
          <View style={styles.clock}>
            <Text role="heading" preset="heading" color={colors.warm} isCentered>
              {t('system.alarmTitle')}
            </Text>
            <ClockFace
              time={nowMs}
              fontSize={Math.min(MAX_CLOCK_SIZE, Math.min(width, height) * CLOCK_SIZE_PER_POINT)}
            />
            <Text isCentered>{formatDate(nowMs)}</Text>
          </View>
          <View style={styles.buttons}>
            <WakeButton
              variant="outlined"
              icon="moon-outline"
              label={t('wake.snoozeFor', { duration: t('time.minutes', { minutes: SNOOZE_MIN }) })}
              onPress={snoozeAlarm}
            />
            <WakeButton variant="solid" icon="sunny" label={t('system.stop')} onPress={stopAlarm} />
          </View>
        </ScrollView>
      </SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.lg,
    paddingHorizontal: sizes.screenMargin,
    paddingVertical: spacing.xxl,
  },
  clock: { alignItems: 'center' },
  buttons: {
    width: '100%',
    maxWidth: MAX_BUTTONS_WIDTH,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.lg,
  },
});
