import Users from 'lucide-react-native/icons/users';

import { MemberRow } from '@/components/coach/MemberRow';
import { getPartner } from '@/components/messages/threadText';
import { RemoteContent } from '@/components/shell/RemoteContent';
import { EmptyState } from '@/components/ui/feedback/States';
import { CardList } from '@/components/ui/layout/CardList';
import { LargeHeader } from '@/components/ui/layout/LargeHeader';
import { Screen } from '@/components/ui/layout/Screen';
import type { Thread } from '@/domain/community/threads';
import { useThreads } from '@/hooks/community/useThreads';
import { t } from '@/locales';
import { selectUserId, useAuthStore } from '@/stores/auth.store';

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
  const userId = useAuthStore(selectUserId);
  return (
    <Screen isScrollable={false} header={<LargeHeader title={t('coach.members')} />}>
      <RemoteContent remote={useThreads()}>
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
      </RemoteContent>
    </Screen>
  );
}
