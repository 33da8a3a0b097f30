import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { enableScreens } from 'react-native-screens';

import { TabBar } from './TabBar';
import { TabsBackground } from './TabsBackground';

// Tabs are transparent, so inactive ones must be detached. That is the default on phones only.
enableScreens();

export function MainTabs(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
      layout={({ state, children }) => (
        <TabsBackground tabName={state.routes[state.index].name}>{children}</TabsBackground>
      )}
    >
      <Tabs.Screen name="index" />
      <Tabs.Screen name="scenes" />
      <Tabs.Screen name="mixes" />
      <Tabs.Screen name="settings" />
    </Tabs>
  );
}
