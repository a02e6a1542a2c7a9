import { Tabs } from 'expo-router';

import type { IconComponent } from '@/components/ui/display/Icon';
import { TabBar } from '@/components/ui/layout/TabBar';

export function AppTabs({ tabs }: { tabs: { name: string; title: string; icon: IconComponent }[] }) {
  const iconsByRoute = Object.fromEntries(tabs.map(({ name, icon }) => [name, icon]));
  return (
    <Tabs
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
      tabBar={(props) => <TabBar {...props} iconsByRoute={iconsByRoute} />}
    >
      {tabs.map(({ name, title }) => (
        <Tabs.Screen key={name} name={name} options={{ title }} />
      ))}
    </Tabs>
  );
}
