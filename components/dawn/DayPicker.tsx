import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatters } from '@/hooks/useFormatters';
import { useHaptics } from '@/hooks/useHaptics';
import { useAppStore } from '@/hooks/useRuntime';
import { colors, radii, sizes, spacing } from '@/theme';
import { nightColors } from '@/theme/night';

const DAYS_PER_WEEK = 7;
/** A larger initial would not fit its circle. */
const MAX_TEXT_SCALE = 1.5;

interface DayPickerProps {
  /** 0 is Sunday. */
  days: number[];
  onChange: (days: number[]) => void;
}

/** Seven toggles, starting on the locale's first day of the week. */
export function DayPicker({ days, onChange }: DayPickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatters();
  const playHaptic = useHaptics();
  const firstWeekday = useAppStore('device', (device) => device.locale.firstWeekday);
  const week = Array.from(
    { length: DAYS_PER_WEEK },
    (_, index) => (firstWeekday + index) % DAYS_PER_WEEK,
  );

  function toggleDay(day: number): void {
    playHaptic('selection');
    onChange(days.includes(day) ? days.filter((other) => other !== day) : [...days, day].sort());
  }

  return (
    <View role="group" aria-label={t('dawn.days')} style={styles.row}>
      {week.map((day) => {
        const isSelected = days.includes(day);
        return (
          <Touchable
            key={day}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={formatWeekday(day, 'long')}
            onPress={() => toggleDay(day)}
            style={styles.target}
          >
            <View style={[styles.circle, isSelected && styles.selected]}>
              <Text
                preset="label"
                color={isSelected ? colors.warm : colors.textSecondary}
                maxFontSizeMultiplier={MAX_TEXT_SCALE}
              >
                {formatWeekday(day, 'narrow')}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // On the narrowest phones the row extends into the screen's margins, to keep full-size targets.
  row: {
    width: '100%',
    minWidth: DAYS_PER_WEEK * sizes.touchTarget,
    alignSelf: 'center',
    flexDirection: 'row',
  },
  target: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
  },
  circle: {
    width: '100%',
    maxWidth: sizes.button,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  selected: { borderWidth: 1.5, borderColor: colors.warm, backgroundColor: nightColors.warmFill },
});
