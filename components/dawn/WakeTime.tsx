import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ClockFace } from '@/components/clock/ClockFace';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useLayout } from '@/components/ui/useLayout';
import type { TimeOfDay } from '@/domain/time';
import { useIsUnlocked } from '@/hooks/useEntitlement';
import { useFormatters } from '@/hooks/useFormatters';
import { openProSheet } from '@/hooks/useProNavigation';
import { useAppStore } from '@/hooks/useRuntime';
import { colors, radii, spacing } from '@/theme';

import { useUpdateAlarm } from './useUpdateAlarm';
import { WakeTimeDialog } from './WakeTimeDialog';

const MAX_FONT_SIZE = 104;
const FONT_SIZE_PER_POINT = 0.22;
const EDIT_BADGE_SIZE = 32;

/** The wake time in large digits, which open its editor. Setting a time switches Dawn on. */
export function WakeTime(): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { width, height } = useLayout();
  const isUnlocked = useIsUnlocked();
  const updateAlarm = useUpdateAlarm();
  const time = useAppStore('dawn', (alarm) => alarm.time);
  const isEnabled = useAppStore('dawn', (alarm) => alarm.enabled);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function submitTime(newTime: TimeOfDay): void {
    setIsDialogOpen(false);
    updateAlarm({ time: newTime, enabled: true });
  }

  return (
    <>
      <Touchable
        aria-label={t('dawn.wakeTimeLabel', { time: formatTime(time) })}
        onPress={() => (isUnlocked ? setIsDialogOpen(true) : openProSheet())}
        style={styles.button}
      >
        <View aria-hidden>
          <ClockFace
            time={time}
            fontSize={Math.min(MAX_FONT_SIZE, Math.min(width, height) * FONT_SIZE_PER_POINT)}
            color={isEnabled ? colors.text : colors.textOnSky}
          />
        </View>
        <View style={styles.editBadge}>
          <Icon name="create-outline" size={16} color={colors.textOnSky} />
        </View>
      </Touchable>
      {isDialogOpen && (
        <WakeTimeDialog
          initialTime={time}
          onSubmit={submitTime}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingStart: spacing.xl,
  },
  editBadge: {
    width: EDIT_BADGE_SIZE,
    height: EDIT_BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
});
