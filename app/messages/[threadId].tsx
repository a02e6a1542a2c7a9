import { router, useLocalSearchParams } from 'expo-router';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import UserRound from 'lucide-react-native/icons/user-round';

import { Composer } from '@/components/messages/Composer';
import { MessageList } from '@/components/messages/MessageList';
import { getPartner } from '@/components/messages/threadText';
import { IconButton } from '@/components/ui/controls/IconButton';
import { Screen, ScreenHeader } from '@/components/ui/layout/Screen';
import { EmptyState } from '@/components/ui/feedback/States';
import { findOtherPerson } from '@/domain/community/connections';
import type { Thread } from '@/domain/community/threads';
import { useLastActive, useThread } from '@/hooks/community/useConversation';
import { t } from '@/locales';
import { formatInstant, joinDetails } from '@/locales/format';
import { selectUserId, useAuthStore } from '@/stores/auth.store';
import { useMemberStore } from '@/stores/member.store';

function ThreadHeader({ thread }: { thread: Thread }) {
  const userId = useAuthStore(selectUserId);
  const { coaching } = thread;
  const isCoached = coaching?.memberId === userId;
  const lastActiveAt = useLastActive(isCoached ? (findOtherPerson(thread, userId)?.id ?? null) : null);
  const isAssignedStaff = coaching !== null && !isCoached && thread.readerIds.includes(userId);

  return (
    <ScreenHeader
      title={getPartner(thread, userId).displayName}
      subtitle={joinDetails(
        isCoached && t(`messages.specialty.${coaching.specialty}`),
        lastActiveAt ? t('messages.lastActive', { time: formatInstant(lastActiveAt, 'dateTime') }) : null,
      )}
      actions={
        isAssignedStaff && (
          <IconButton
            icon={UserRound}
            label={t('coach.openMember')}
            onPress={() => router.push(`/coach/members/${coaching.memberId}`)}
          />
        )
      }
    />
  );
}

export default function ThreadScreen() {
  const { threadId, prefill = '' } = useLocalSearchParams<{ threadId: string; prefill?: string }>();
  const { data: thread, error, retry } = useThread(threadId);
  const isCoach = useMemberStore(({ account }) => account?.role === 'coach');

  if (error) {
    return (
      <Screen header={<ScreenHeader />}>
        {isCoach ? (
          <EmptyState
            icon={MessageCircleOff}
            title={t('messages.coveredTitle')}
            message={t('messages.coveredMessage')}
          />
        ) : (
          <EmptyState
            icon={MessageCircleOff}
            title={t('messages.closedTitle')}
            action={{ label: t('common.retry'), onPress: retry }}
          />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      isScrollable={false}
      header={thread ? <ThreadHeader thread={thread} /> : <ScreenHeader title={t('messages.title')} />}
      footer={<Composer threadId={threadId} prefill={prefill} />}
    >
      <MessageList key={threadId} threadId={threadId} thread={thread} />
    </Screen>
  );
}
