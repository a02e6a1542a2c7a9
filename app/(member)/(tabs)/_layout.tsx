import ChartLine from 'lucide-react-native/icons/chart-line';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Salad from 'lucide-react-native/icons/salad';
import Sun from 'lucide-react-native/icons/sun';
import Users from 'lucide-react-native/icons/users';

import { AppTabs } from '@/components/shell/AppTabs';
import { useHasConnectionRequest } from '@/hooks/community/useHasConnectionRequest';
import { t } from '@/locales';

const TABS = [
  { name: 'index', title: t('common.tabs.today'), icon: Sun },
  { name: 'workouts', title: t('common.tabs.workouts'), icon: Dumbbell },
  { name: 'nutrition', title: t('common.tabs.nutrition'), icon: Salad },
  { name: 'progress', title: t('common.tabs.progress'), icon: ChartLine },
  { name: 'community', title: t('common.tabs.community'), icon: Users },
];

export default function MemberTabsLayout() {
  const badge = useHasConnectionRequest() ? t('messages.tabBadges.connectionRequest') : undefined;
  return <AppTabs tabs={TABS} badgesByRoute={{ community: badge }} />;
}
