import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ComponentType, type ReactNode, Suspense, use, useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { createRuntime, type Runtime } from '@/controllers/createRuntime';
import { RuntimeContext } from '@/hooks/useRuntime';
import type { Services } from '@/services';
import { colors } from '@/theme';
import { FONT_SOURCES } from '@/theme/fonts';

const routes = require.context('./app');

interface AppProps {
  runtimePromise: Promise<Runtime>;
  children: ReactNode;
}

function App({ runtimePromise, children }: AppProps): ReactNode {
  const runtime = use(runtimePromise);
  useEffect(() => SplashScreen.hide(), []);

  return (
    <RuntimeContext value={runtime}>
      <I18nextProvider i18n={runtime.i18n}>
        <ExpoRoot context={routes} />
        {children}
      </I18nextProvider>
    </RuntimeContext>
  );
}

/**
 * Returns the root component for `services`. `overlay` is mounted above the screens.
 *
 * The runtime starts on the first render, so that a widget's headless task does not start it. It
 * is kept outside React, because Android can destroy and recreate the screens while sound plays.
 */
export function createAppRoot(services: Services, overlay?: ReactNode): ComponentType {
  let runtimePromise: Promise<Runtime> | undefined;
  const getRuntime = (): Promise<Runtime> => (runtimePromise ??= createRuntime(services));
  void SplashScreen.preventAutoHideAsync();

  return function AppRoot(): ReactNode {
    const startedRuntime = getRuntime();
    const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
    useEffect(() => {
      if (fontError) services.log.logError('The fonts failed to load', fontError);
    }, [fontError]);

    return (
      <GestureHandlerRootView style={styles.root}>
        {(areFontsLoaded || fontError !== null) && (
          <Suspense>
            <App runtimePromise={startedRuntime}>{overlay}</App>
          </Suspense>
        )}
      </GestureHandlerRootView>
    );
  };
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.background } });
