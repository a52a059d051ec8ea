import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { WoodTabBar } from '@/components/common/WoodTabBar';

export function TabsLayout(): ReactElement {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <WoodTabBar {...props} />}>
      <Tabs.Screen name="radar" />
      <Tabs.Screen name="library" />
      <Tabs.Screen name="play" />
      <Tabs.Screen name="journal" />
    </Tabs>
  );
}
