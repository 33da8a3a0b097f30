import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { NoticeBanner } from './NoticeBanner';

interface StackSceneProps {
  routeName: string;
  children: ReactNode;
}

/**
 * Wraps each screen of the root stack. A covered screen takes no focus. The top screen shows the
 * notices, since iOS presents a modal route above anything that the root layout draws.
 */
export function StackScene({ routeName, children }: StackSceneProps): ReactElement {
  const isFocused = useIsFocused();
  return (
    // iOS presents a modal route outside the root's provider, where its insets would be stale.
    <SafeAreaProvider>
      <View inert={!isFocused} style={styles.scene}>
        {children}
        {/* The tabs make room for the banner themselves. */}
        {routeName !== '(tabs)' && <NoticeBanner isOverlay />}
      </View>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ scene: { flex: 1 } });
