import { Tabs } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Salad from 'lucide-react-native/icons/salad';
import Sun from 'lucide-react-native/icons/sun';

import { TabBar } from '@/components/ui/TabBar';
import { t } from '@/locales';

const ICONS_BY_ROUTE = { index: Sun, workouts: Dumbbell, nutrition: Salad, progress: ChartLine };

export default function TabsLayout() {
  return (
    <Tabs
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
      tabBar={(props) => <TabBar {...props} iconsByRoute={ICONS_BY_ROUTE} />}
    >
      <Tabs.Screen name="index" options={{ title: t('common.tabs.today') }} />
      <Tabs.Screen name="workouts" options={{ title: t('common.tabs.workouts') }} />
      <Tabs.Screen name="nutrition" options={{ title: t('common.tabs.nutrition') }} />
      <Tabs.Screen name="progress" options={{ title: t('common.tabs.progress') }} />
    </Tabs>
  );
}
