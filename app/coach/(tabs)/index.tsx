import CheckCheck from 'lucide-react-native/icons/check-check';
import { View } from 'react-native';

import { WaitingSection } from '@/components/inbox/WaitingSection';
import { FailedMessagesNotice } from '@/components/messages/FailedMessagesNotice';
import { AlertRow } from '@/components/roster/AlertRow';
import { RemoteCardList } from '@/components/shell/RemoteCardList';
import { RemoteContent } from '@/components/shell/RemoteContent';
import { Text } from '@/components/ui/display/Text';
import { EmptyState } from '@/components/ui/feedback/States';
import { LargeHeader } from '@/components/ui/layout/LargeHeader';
import { Screen } from '@/components/ui/layout/Screen';
import { findById } from '@/domain/collections';
import { getCoachThreadId } from '@/domain/community/threads';
import { useWaitingThreads } from '@/hooks/coach/useInbox';
import { useMembersWithAlerts, useSpecialty } from '@/hooks/coach/useRoster';
import { useFailedMessages } from '@/hooks/community/useUnsentMessages';
import { t } from '@/locales';

export default function NeedsYouScreen() {
  const waitingThreads = useWaitingThreads();
  const members = useMembersWithAlerts();
  const specialty = useSpecialty();
  const failedMessages = useFailedMessages();
  // A suggested message would end a member's wait without answering her. Her thread shows her alerts.
  const alertRows = members.data?.filter(
    ({ id }) => !findById(waitingThreads.data ?? [], getCoachThreadId(id, specialty)),
  );
  const hasAlerts = alertRows !== undefined && alertRows.length > 0;

  return (
    <Screen isScrollable={false} header={<LargeHeader title={t('roster.needsYou')} />}>
      <View className="px-4">
        <FailedMessagesNotice
          messages={failedMessages}
          text={t('roster.inbox.failed', { count: failedMessages.length })}
        />
      </View>
      <RemoteContent remote={waitingThreads}>
        {(threads) => (
          <RemoteCardList
            remote={{ ...members, data: alertRows }}
            renderRow={(member) => <AlertRow member={member} />}
            header={
              <>
                <WaitingSection threads={waitingThreads} />
                {hasAlerts && (
                  <Text role="heading" aria-level={2} variant="subheading" className="py-2">
                    {t('roster.alertSection')}
                  </Text>
                )}
              </>
            }
            emptyState={
              threads.length === 0 ? (
                <EmptyState
                  icon={CheckCheck}
                  title={t('roster.caughtUp')}
                  message={t('roster.caughtUpMessage')}
                />
              ) : null
            }
          />
        )}
      </RemoteContent>
    </Screen>
  );
}
