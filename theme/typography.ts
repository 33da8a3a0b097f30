import type { TextStyle } from 'react-native';

/** On a phone, `fontWeight` does not select a custom font's file: each weight is a family. */
const FONT_FAMILIES = {
  '200': 'Manrope_200ExtraLight',
  '300': 'Manrope_300Light',
  '500': 'Manrope_500Medium',
  '600': 'Manrope_600SemiBold',
} as const;

interface TextPresetDefinition {
  fontSize: number;
  lineHeight: number;
  weight: keyof typeof FONT_FAMILIES;
  letterSpacing?: number;
  isUppercase?: boolean;
  /** Limit of the system text scale. Text that is already large grows less. */
  maxScale: number;
}

const PRESETS = {
  clock: { fontSize: 76, lineHeight: 92, weight: '200', letterSpacing: -1, maxScale: 1 },
  display: { fontSize: 36, lineHeight: 46, weight: '300', letterSpacing: -0.6, maxScale: 1.2 },
  title: { fontSize: 30, lineHeight: 40, weight: '500', letterSpacing: -0.6, maxScale: 1.3 },
  heading: { fontSize: 22, lineHeight: 30, weight: '500', letterSpacing: -0.3, maxScale: 1.5 },
  subheading: { fontSize: 17, lineHeight: 23, weight: '600', maxScale: 2 },
  body: { fontSize: 16, lineHeight: 22, weight: '500', maxScale: 2 },
  button: { fontSize: 16, lineHeight: 22, weight: '600', maxScale: 2 },
  label: { fontSize: 15, lineHeight: 20, weight: '600', maxScale: 2 },
  caption: { fontSize: 13, lineHeight: 18, weight: '500', maxScale: 2 },
  small: { fontSize: 12, lineHeight: 16, weight: '600', maxScale: 2 },
  overline: {
    fontSize: 11,
    lineHeight: 16,
    weight: '600',
    letterSpacing: 1.8,
    isUppercase: true,
    maxScale: 2,
  },
} satisfies Record<string, TextPresetDefinition>;

export type TextPreset = keyof typeof PRESETS;

/** Manrope covers Latin, Vietnamese and Cyrillic. These languages need the system font. */
const SYSTEM_FONT_LANGUAGE_PATTERN = /^(ar|hi|ja|ko|zh)\b/;
/** Arabic and Devanagari marks reach beyond a Latin line. */
const SYSTEM_FONT_MIN_LINE_HEIGHT_RATIO = 1.45;
const SYSTEM_FONT_MIN_SIZE = 12;

export function getTextStyle(preset: TextPreset, language: string): TextStyle {
  const definition: TextPresetDefinition = PRESETS[preset];
  const { fontSize, lineHeight, weight, letterSpacing, isUppercase } = definition;
  // A clock has only digits, so it keeps its face in every language.
  if (preset !== 'clock' && SYSTEM_FONT_LANGUAGE_PATTERN.test(language)) {
    return {
      fontSize: Math.max(fontSize, SYSTEM_FONT_MIN_SIZE),
      lineHeight: Math.max(lineHeight, Math.round(fontSize * SYSTEM_FONT_MIN_LINE_HEIGHT_RATIO)),
      fontWeight: weight,
    };
  }
  return {
    fontFamily: FONT_FAMILIES[weight],
    fontSize,
    lineHeight,
    letterSpacing,
    textTransform: isUppercase ? 'uppercase' : 'none',
  };
}

export function getMaxTextScale(preset: TextPreset): number {
  return PRESETS[preset].maxScale;
}
