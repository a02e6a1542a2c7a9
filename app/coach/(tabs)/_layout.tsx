import Inbox from 'lucide-react-native/icons/inbox';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';

import { AppTabs } from '@/components/shell/AppTabs';
import { t } from '@/locales';

const TABS = [
  { name: 'index', title: t('coach.inbox'), icon: Inbox },
  { name: 'members', title: t('coach.members'), icon: Users },
  { name: 'settings', title: t('settings.title'), icon: Settings },
];

export default function CoachTabsLayout() {
  return <AppTabs tabs={TABS} />;
}
