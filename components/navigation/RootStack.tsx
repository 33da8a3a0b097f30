import { DarkTheme, LocaleProvider, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { DirectionView, type TextLocale, TextLocaleContext } from '@/components/ui/TextLocale';
import { isRightToLeft } from '@/domain/language';
import { useProSheetAfterPreview } from '@/hooks/useProNavigation';
import { useWakeNavigation } from '@/hooks/useWakeNavigation';
import { colors, durationsMs } from '@/theme';

import { StackScene } from './StackScene';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.transparent },
};

/** From iOS 26 a swipe anywhere goes back by default, which would take over a slider's drag. */
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

const SHEET_ROUTES = ['mixer', 'add-sound', 'timer', 'pro', 'language'];
const SHEET_OPTIONS = {
  presentation: 'transparentModal',
  animation: 'fade',
  animationDuration: durationsMs.quick,
} as const;

const FULL_SCREEN_OPTIONS = {
  presentation: 'fullScreenModal',
  animation: 'fade',
  gestureEnabled: false,
  autoHideHomeIndicator: true,
} as const;

/** A separate component, because these hooks render on every navigation. */
function AutomaticNavigation(): null {
  useWakeNavigation();
  useProSheetAfterPreview();
  return null;
}

export function RootStack(): ReactElement {
  const { language } = useTranslation().i18n;
  const locale = useMemo<TextLocale>(
    () => ({ language, direction: isRightToLeft(language) ? 'rtl' : 'ltr' }),
    [language],
  );
  return (
    <TextLocaleContext value={locale}>
      <LocaleProvider direction={locale.direction}>
        <ThemeProvider value={NAVIGATION_THEME}>
          <StatusBar style="light" />
          <DirectionView>
            <Stack
              screenOptions={SCREEN_OPTIONS}
              screenLayout={({ route, children }) => (
                <StackScene routeName={route.name}>{children}</StackScene>
              )}
            >
              <Stack.Screen name="(tabs)" />
              {SHEET_ROUTES.map((name) => (
                <Stack.Screen key={name} name={name} options={SHEET_OPTIONS} />
              ))}
              <Stack.Screen name="dawn" />
              <Stack.Screen name="nursery" />
              <Stack.Screen name="bedside" options={FULL_SCREEN_OPTIONS} />
              <Stack.Screen name="wake" options={FULL_SCREEN_OPTIONS} />
              <Stack.Screen
                name="command/[name]"
                options={{ presentation: 'transparentModal', animation: 'none' }}
              />
            </Stack>
          </DirectionView>
          <AutomaticNavigation />
        </ThemeProvider>
      </LocaleProvider>
    </TextLocaleContext>
  );
}
