import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Inbox from 'lucide-react-native/icons/inbox';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';

import { AppTabs } from '@/components/shell/AppTabs';
import { useFailedMessages } from '@/hooks/community/useUnsentMessages';
import { t } from '@/locales';

const TABS = [
  { name: 'index', title: t('roster.needsYou'), icon: HeartHandshake },
  { name: 'inbox', title: t('coach.inbox'), icon: Inbox },
  { name: 'members', title: t('coach.members'), icon: Users },
  { name: 'settings', title: t('settings.title'), icon: Settings },
];

export default function CoachTabsLayout() {
  const badge = useFailedMessages().length > 0 ? t('messages.tabBadges.failedMessage') : undefined;
  return <AppTabs tabs={TABS} badgesByRoute={{ index: badge }} />;
}
