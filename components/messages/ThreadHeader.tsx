import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import UserRound from 'lucide-react-native/icons/user-round';

import { InviteButton } from '@/components/together/InviteButton';
import { IconButton } from '@/components/ui/controls/IconButton';
import { ScreenHeader } from '@/components/ui/layout/Screen';
import { findOtherPerson } from '@/domain/community/connections';
import { isAssignedStaff } from '@/domain/community/threadAccess';
import type { Thread } from '@/domain/community/threads';
import { useLastActive } from '@/hooks/community/useConversation';
import { t } from '@/locales';
import { joinDetails } from '@/locales/format';
import { formatDateTime } from '@/locales/timeFormat';
import { selectUserId, useAuthStore } from '@/stores/auth.store';

import { describeCoverGrant, getPartner } from './threadText';

export function ThreadHeader({ thread, onReport }: { thread: Thread; onReport: () => void }) {
  const userId = useAuthStore(selectUserId);
  const { coaching } = thread;
  const isCoached = coaching?.memberId === userId;
  const peer = coaching ? undefined : findOtherPerson(thread, userId);
  const lastActiveAt = useLastActive(isCoached ? (findOtherPerson(thread, userId)?.id ?? null) : null);

  return (
    <ScreenHeader
      title={getPartner(thread, userId).displayName}
      subtitle={joinDetails(
        isCoached && t(`messages.specialty.${coaching.specialty}`),
        lastActiveAt ? t('messages.lastActive', { time: formatDateTime(lastActiveAt) }) : null,
        describeCoverGrant(thread, userId),
      )}
      actions={
        <>
          {coaching && isAssignedStaff(thread, userId) && (
            <IconButton
              icon={UserRound}
              label={t('coach.openMember')}
              onPress={() => router.push(`/coach/members/${coaching.memberId}`)}
            />
          )}
          {peer && <InviteButton otherId={peer.id} />}
          <IconButton icon={Flag} color="muted" label={t('moderation.report')} onPress={onReport} />
        </>
      }
    />
  );
}
