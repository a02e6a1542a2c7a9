import Inbox from 'lucide-react-native/icons/inbox';

import { InboxRow } from '@/components/inbox/InboxRow';
import { RemoteCardList } from '@/components/shell/RemoteCardList';
import { EmptyState } from '@/components/ui/feedback/States';
import { LargeHeader } from '@/components/ui/layout/LargeHeader';
import { Screen } from '@/components/ui/layout/Screen';
import { useInboxThreads } from '@/hooks/coach/useInbox';
import { t } from '@/locales';

export default function InboxScreen() {
  return (
    <Screen isScrollable={false} header={<LargeHeader title={t('coach.inbox')} />}>
      <RemoteCardList
        remote={useInboxThreads()}
        renderRow={(thread) => <InboxRow thread={thread} />}
        emptyState={
          <EmptyState icon={Inbox} title={t('coach.emptyInbox')} message={t('coach.emptyInboxMessage')} />
        }
      />
    </Screen>
  );
}
