import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';

import { IconSquare } from '@/components/ui/display/Icon';
import { ListRow } from '@/components/ui/layout/List';
import { getCoachThreadId } from '@/domain/community/threads';
import { useSession, useUserId } from '@/hooks/account/useSession';
import { t } from '@/locales';

export function AskCoachRow({ title, week }: { title: string; week: number }) {
  const hasCoach = Boolean(useSession().account?.coachId);
  const params = {
    threadId: getCoachThreadId(useUserId(), 'trainer'),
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
