import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement, ReactNode } from 'react';
import { Covered } from '@/components/common/Covered';
import { Deferred } from '@/components/common/Deferred';
import { AsImages } from '@/components/common/drawingProps';
import { NightSky } from '@/components/common/NightSky';
import { PlankTabs } from '@/components/common/PlankTabs';
import { useExplorer } from '@/store';

/** A browser keeps the other tabs drawn under the open one, where the Tab key would still find them. */
function TabPage({ children }: { children: ReactNode }): ReactElement {
  // Drawn afresh for each child, so that no tab keeps another's place.
  const number = useExplorer((explorer) => explorer.number);
  return (
    <Covered key={number} isCovered={!useIsFocused()} wholly>
      {children}
    </Covered>
  );
}

export function TabsLayout(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (
        <TabPage>
          {route.name === 'radar' ? children : <Deferred meanwhile={<NightSky />}>{children}</Deferred>}
        </TabPage>
      )}
      // The bar lies over the moving Radar.
      tabBar={(props) => (
        <AsImages value>
          <PlankTabs {...props} />
        </AsImages>
      )}
    >
      <Tabs.Screen name="radar" />
      <Tabs.Screen name="library" />
      <Tabs.Screen name="play" />
      <Tabs.Screen name="journal" />
    </Tabs>
  );
}
