import { Tabs } from 'expo-router';

import type { IconComponent } from '@/components/ui/display/Icon';
import { TabBar } from '@/components/ui/layout/TabBar';

interface Tab {
  name: string;
  title: string;
  icon: IconComponent;
}

interface AppTabsProps {
  tabs: Tab[];
  /** A tab with an entry shows a dot, and the entry is that dot's accessibility label. */
  badgesByRoute: Record<string, string | undefined>;
}

export function AppTabs({ tabs, badgesByRoute }: AppTabsProps) {
  const iconsByRoute = Object.fromEntries(tabs.map(({ name, icon }) => [name, icon]));
  return (
    <Tabs
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
      tabBar={(props) => <TabBar {...props} iconsByRoute={iconsByRoute} />}
    >
      {tabs.map(({ name, title }) => (
        <Tabs.Screen key={name} name={name} options={{ title, tabBarBadge: badgesByRoute[name] }} />
      ))}
    </Tabs>
  );
}
