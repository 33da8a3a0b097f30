import { type ReactElement, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { useTextLocale } from '@/components/ui/TextLocale';
import { useHaptics } from '@/hooks/useHaptics';
import { colors, getTextStyle, radii } from '@/theme';

import type { StepDirection } from './timeDraft';

export const DIGIT_COUNT = 2;
const FIELD_WIDTH = 96;

const LABEL_KEYS = {
  hour: { increase: 'timePicker.increaseHour', decrease: 'timePicker.decreaseHour' },
  minute: { increase: 'timePicker.increaseMinute', decrease: 'timePicker.decreaseMinute' },
} as const;

interface DigitStepperProps {
  unit: keyof typeof LABEL_KEYS;
  text: string;
  error?: string;
  inputRef?: Ref<TextInput>;
  onChangeText: (text: string) => void;
  onStep: (direction: StepDirection) => void;
  onBlur: () => void;
  onSubmit: () => void;
}

/** Two large digits that can be typed, between an up and a down button. */
export function DigitStepper({
  unit,
  text,
  error,
  inputRef,
  onChangeText,
  onStep,
  onBlur,
  onSubmit,
}: DigitStepperProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useTextLocale();
  const playHaptic = useHaptics();
  const [isFocused, setIsFocused] = useState(false);

  function stepValue(direction: StepDirection): void {
    playHaptic('selection');
    onStep(direction);
  }

  return (
    <View>
      <IconButton
        icon="chevron-up"
        variant="plain"
        color={colors.selection}
        label={t(LABEL_KEYS[unit].increase)}
        onPress={() => stepValue(1)}
        style={styles.stepButton}
      />
      <TextInput
        ref={inputRef}
        aria-label={t(`timePicker.${unit}`)}
        accessibilityHint={error}
        value={text}
        inputMode="numeric"
        keyboardAppearance="dark"
        maxLength={DIGIT_COUNT}
        allowFontScaling={false}
        selectTextOnFocus
        disableFullscreenUI
        selectionColor={colors.primary}
        submitBehavior="submit"
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur();
        }}
        style={[
          styles.input,
          { fontFamily: getTextStyle('clock', language).fontFamily },
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
      />
      <IconButton
        icon="chevron-down"
        variant="plain"
        color={colors.selection}
        label={t(LABEL_KEYS[unit].decrease)}
        onPress={() => stepValue(-1)}
        style={styles.stepButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepButton: { width: FIELD_WIDTH },
  input: {
    width: FIELD_WIDTH,
    height: 80,
    padding: 0,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
    color: colors.text,
    fontSize: 56,
    textAlign: 'center',
    // The border shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  focused: { borderColor: colors.selection },
  invalid: { borderColor: colors.danger },
});
