import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { colors, getMaxTextScale, getTextStyle, radii, sizes, spacing } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { useTextLocale } from './TextLocale';
import { useAnnouncement } from './useAnnouncement';
import { useIsEntering } from './useIsEntering';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  error?: string;
  /** Shown at the end of the label's line, such as a character count or a unit. */
  note?: string;
}

export function TextField({
  label,
  error,
  note,
  autoFocus,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { language, direction } = useTextLocale();
  const [isFocused, setIsFocused] = useState(false);
  const { fontFamily, fontSize } = getTextStyle('body', language);
  useAnnouncement(error);

  // Android shows no keyboard for a field that takes focus before its dialog's window has.
  const inputRef = useRef<TextInput>(null);
  const isEntering = useIsEntering();
  useEffect(() => {
    if (autoFocus && !isEntering) inputRef.current?.focus();
  }, [autoFocus, isEntering]);

  return (
    <View style={styles.field}>
      <View style={styles.line}>
        <Text aria-hidden preset="overline" color={colors.textSecondary} style={styles.flexible}>
          {label}
        </Text>
        {note !== undefined && (
          <Text preset="caption" color={colors.textSecondary} isTabular>
            {note}
          </Text>
        )}
      </View>
      <TextInput
        ref={inputRef}
        aria-label={label}
        accessibilityHint={error}
        keyboardAppearance="dark"
        disableFullscreenUI
        maxFontSizeMultiplier={getMaxTextScale('body')}
        placeholderTextColor={colors.muted}
        selectionColor={colors.primary}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          { fontFamily, fontSize, textAlign: direction === 'rtl' ? 'right' : 'left' },
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
      />
      {error !== undefined && (
        <View role="alert" style={styles.line}>
          <Icon name="alert-circle" size={16} color={colors.danger} />
          <Text preset="caption" color={colors.danger} style={styles.flexible}>
            {error}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  flexible: { flex: 1 },
  input: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
    color: colors.text,
    // The border shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  focused: { borderColor: colors.selection },
  invalid: { borderColor: colors.danger },
});
