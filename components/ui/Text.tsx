import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { colors, getMaxTextScale, getTextStyle, type TextPreset } from '@/theme';

import { useTextLocale } from './TextLocale';

interface TextProps extends NativeTextProps {
  preset?: TextPreset;
  color?: string;
  isCentered?: boolean;
  /** Gives digits equal widths, so that a changing number does not move its neighbours. */
  isTabular?: boolean;
  /** The language of this text, when it differs from the active one. */
  language?: string;
}

export function Text({
  preset = 'body',
  color = colors.text,
  isCentered = false,
  isTabular = false,
  language,
  style,
  ...textProps
}: TextProps): ReactElement {
  const locale = useTextLocale();
  return (
    <NativeText
      accessibilityLanguage={language ?? locale.language}
      maxFontSizeMultiplier={getMaxTextScale(preset)}
      {...textProps}
      style={[
        getTextStyle(preset, language ?? locale.language),
        { color, minWidth: 0, writingDirection: locale.direction },
        isCentered && { textAlign: 'center' },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
