import { createContext, type ReactElement, type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';

export interface TextLocale {
  language: string;
  direction: 'ltr' | 'rtl';
}

/** Selects the font and the writing direction of all text below it. */
export const TextLocaleContext = createContext<TextLocale>({ language: 'en', direction: 'ltr' });

export function useTextLocale(): TextLocale {
  return use(TextLocaleContext);
}

export function useIsRightToLeft(): boolean {
  return useTextLocale().direction === 'rtl';
}

/**
 * Fills its parent and lays its children out in the language's direction.
 * `I18nManager.forceRTL` would need a restart, which would stop playback.
 */
export function DirectionView({ children }: { children: ReactNode }): ReactElement {
  const { direction } = useTextLocale();
  return (
    <View dir={direction} style={[styles.root, { direction }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
