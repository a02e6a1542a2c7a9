import { Tabs } from 'expo-router';

import { AfterFirstDraw } from '@/components/ui/layout/FirstDraw';
import type { IconComponent } from '@/components/ui/display/Icon';
import { TabBar } from '@/components/ui/layout/TabBar';

export function AppTabs({ tabs }: { tabs: { name: string; title: string; icon: IconComponent }[] }) {
  const iconsByRoute = Object.fromEntries(tabs.map(({ name, icon }) => [name, icon]));
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (
        <AfterFirstDraw>
          <TabBar {...props} iconsByRoute={iconsByRoute} />
        </AfterFirstDraw>
      )}
    >
      {tabs.map(({ name, title }) => (
        <Tabs.Screen key={name} name={name} options={{ title }} />
      ))}
    </Tabs>
  );
}
