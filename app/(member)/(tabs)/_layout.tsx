import ChartLine from 'lucide-react-native/icons/chart-line';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Salad from 'lucide-react-native/icons/salad';
import Sun from 'lucide-react-native/icons/sun';
import Users from 'lucide-react-native/icons/users';
import { use } from 'react';

import { AppTabs } from '@/components/shell/AppTabs';
import { useValueAfterFrame } from '@/components/ui/layout/useValueAfterFrame';
import { DeferredMemberContext, MemberContext } from '@/hooks/member/useMember';
import { t } from '@/locales';

const TABS = [
  { name: 'index', title: t('common.tabs.today'), icon: Sun },
  { name: 'workouts', title: t('common.tabs.workouts'), icon: Dumbbell },
  { name: 'nutrition', title: t('common.tabs.nutrition'), icon: Salad },
  { name: 'progress', title: t('common.tabs.progress'), icon: ChartLine },
  { name: 'community', title: t('common.tabs.community'), icon: Users },
];

// Created once, so that an action re-renders the consumers of the context and not the navigator.
const navigator = <AppTabs tabs={TABS} />;

export default function MemberTabsLayout() {
  // Every tab that she has opened stays mounted, and a tick must not wait for all of them to render.
  const deferredMember = useValueAfterFrame(use(MemberContext));
  return <DeferredMemberContext value={deferredMember}>{navigator}</DeferredMemberContext>;
}
