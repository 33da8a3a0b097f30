import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/theme';

import { DIGIT_COUNT, DigitStepper } from './DigitStepper';
import {
  normalizeTimeDraft,
  parseHour,
  parseMinute,
  stepHour,
  stepMinute,
  type TimeDraft,
} from './timeDraft';

const HOUR_RANGES = {
  twelve: { minimum: 1, maximum: 12 },
  twentyFour: { minimum: 0, maximum: 23 },
};
const PERIODS = ['am', 'pm'] as const;

interface TimeEditorProps {
  draft: TimeDraft;
  /** An empty field is an error only after the form was submitted. */
  wasSubmitted: boolean;
  onChange: (update: (draft: TimeDraft) => TimeDraft) => void;
  onSubmit: () => void;
}

/** Edits a time of day with steppers or the keypad, in the device's 12 or 24-hour style. */
export function TimeEditor({
  draft,
  wasSubmitted,
  onChange,
  onSubmit,
}: TimeEditorProps): ReactElement {
  const { t } = useTranslation();
  const minuteInput = useRef<TextInput>(null);
  const isHourInvalid = parseHour(draft) === null && (wasSubmitted || draft.hourText !== '');
  const isMinuteInvalid = parseMinute(draft) === null && (wasSubmitted || draft.minuteText !== '');
  const hourRange = HOUR_RANGES[draft.period === null ? 'twentyFour' : 'twelve'];
  const hourError = isHourInvalid ? t('timePicker.invalidHour', hourRange) : undefined;
  const minuteError = isMinuteInvalid ? t('timePicker.invalidMinute') : undefined;
  const error = hourError ?? minuteError;

  function changeHourText(hourText: string): void {
    onChange((current) => ({ ...current, hourText }));
    const isComplete =
      hourText.length === DIGIT_COUNT && parseHour({ ...draft, hourText }) !== null;
    if (isComplete) minuteInput.current?.focus();
  }

  return (
    <View style={styles.editor}>
      {/* Hours precede minutes in right-to-left languages too. */}
      <View dir="ltr" style={[styles.digits, { direction: 'ltr' }]}>
        <DigitStepper
          unit="hour"
          text={draft.hourText}
          error={hourError}
          onChangeText={changeHourText}
          onStep={(direction) => onChange((current) => stepHour(current, direction))}
          onBlur={() => onChange(normalizeTimeDraft)}
          onSubmit={() => minuteInput.current?.focus()}
        />
        <Text aria-hidden preset="clock" color={colors.textSecondary} style={styles.colon}>
          :
        </Text>
        <DigitStepper
          unit="minute"
          text={draft.minuteText}
          error={minuteError}
          inputRef={minuteInput}
          onChangeText={(minuteText) => onChange((current) => ({ ...current, minuteText }))}
          onStep={(direction) => onChange((current) => stepMinute(current, direction))}
          onBlur={() => onChange(normalizeTimeDraft)}
          onSubmit={onSubmit}
        />
      </View>
      {error !== undefined && <Banner tone="error" message={error} />}
      {draft.period !== null && (
        <SegmentedControl
          label={t('timePicker.period')}
          options={PERIODS.map((value) => ({ value, label: t(`time.${value}`) }))}
          value={draft.period}
          onChange={(period) => onChange((current) => ({ ...normalizeTimeDraft(current), period }))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: spacing.sm },
  digits: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  colon: { fontSize: 56, lineHeight: 68, marginBottom: spacing.sm },
});
