import { Tabs, useFocusEffect } from 'expo-router';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { IconComponent } from '@/components/ui/display/Icon';
import { TabBar } from '@/components/ui/layout/TabBar';
import { TAB_BAR_MARGIN, TAB_BAR_OUTER_HEIGHT } from '@/constants/layout';
import { setTabBarVisibility, useToastLayoutStore } from '@/stores/toastLayout.store';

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

function trackTabBarVisibility(): () => void {
  setTabBarVisibility(true);
  return () => setTabBarVisibility(false);
}

/** The padding that ends a tab's screen above the badge toast, so that the toast overlaps nothing. */
function useBadgeToastPadding(): number {
  const insets = useSafeAreaInsets();
  const toastHeight = useToastLayoutStore((layout) => layout.badgeToastHeight);
  return toastHeight > 0 ? insets.bottom + TAB_BAR_OUTER_HEIGHT + toastHeight + TAB_BAR_MARGIN : 0;
}

export function AppTabs({ tabs, badgesByRoute }: AppTabsProps) {
  useFocusEffect(trackTabBarVisibility);
  const paddingBottom = useBadgeToastPadding();
  const iconsByRoute = Object.fromEntries(tabs.map(({ name, icon }) => [name, icon]));
  return (
    <Tabs
      screenOptions={{ headerShown: false, freezeOnBlur: true, sceneStyle: { paddingBottom } }}
      tabBar={(props) => <TabBar {...props} iconsByRoute={iconsByRoute} />}
    >
      {tabs.map(({ name, title }) => (
        <Tabs.Screen key={name} name={name} options={{ title, tabBarBadge: badgesByRoute[name] }} />
      ))}
    </Tabs>
  );
}
