import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';

import { IconSquare } from '@/components/ui/display/Icon';
import { ListRow } from '@/components/ui/layout/List';
import { getCoachThreadId } from '@/domain/community/threads';
import { t } from '@/locales';
import { selectUserId, useAuthStore } from '@/stores/auth.store';
import { useMemberStore } from '@/stores/member.store';

export function AskCoachRow({ title, week }: { title: string; week: number }) {
  const hasCoach = useMemberStore(({ account }) => Boolean(account?.coachId));
  const userId = useAuthStore(selectUserId);
  const params = {
    threadId: getCoachThreadId(userId, 'trainer'),
    prefill: t('messages.adjustmentRequest', { title, week }),
  };
  return (
    <ListRow
      leading={<IconSquare icon={MessageCircle} accent="done" />}
      title={t('messages.askCoach')}
      subtitle={hasCoach ? undefined : t('messages.unassigned')}
      onPress={hasCoach ? () => router.push({ pathname: '/messages/[threadId]', params }) : undefined}
    />
  );
}
