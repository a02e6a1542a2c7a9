import Users from 'lucide-react-native/icons/users';

import { MemberRow } from '@/components/coach/MemberRow';
import { getPartner } from '@/components/messages/threadText';
import { LiveContent } from '@/components/shell/LiveContent';
import { CardList } from '@/components/ui/layout/CardList';
import { LargeHeader } from '@/components/ui/layout/LargeHeader';
import { Screen } from '@/components/ui/layout/Screen';
import { EmptyState } from '@/components/ui/feedback/States';
import type { Thread } from '@/domain/community/threads';
import { useUserId } from '@/hooks/account/useSession';
import { useThreads } from '@/hooks/community/useThreads';
import { t } from '@/locales';

/** She has one coach thread with each member who is assigned to her. */
function listMembers(threads: Thread[], coachId: string) {
  return threads
    .flatMap((thread) =>
      thread.coaching && thread.coaching.memberId !== coachId
        ? [{ ...getPartner(thread, coachId), id: thread.coaching.memberId }]
        : [],
    )
    .sort((first, second) => first.displayName.localeCompare(second.displayName));
}

export default function MembersScreen() {
  const userId = useUserId();
  return (
    <Screen isScrollable={false} header={<LargeHeader title={t('coach.members')} />}>
      <LiveContent live={useThreads()}>
        {(threads) => (
          <CardList
            hasTabBar
            items={listMembers(threads, userId)}
            getKey={({ id }) => id}
            renderRow={(member) => <MemberRow member={member} />}
            emptyState={
              <EmptyState icon={Users} title={t('coach.noMembers')} message={t('coach.noMembersMessage')} />
            }
          />
        )}
      </LiveContent>
    </Screen>
  );
}
