import Hourglass from 'lucide-react-native/icons/hourglass';

import { ThreadRow } from '@/components/messages/ThreadRow';
import { UndeliverableNotice } from '@/components/messages/UndeliverableNotice';
import { RemoteContent } from '@/components/shell/RemoteContent';
import { IconSquare } from '@/components/ui/display/Icon';
import { Tag } from '@/components/ui/display/Tag';
import { Text } from '@/components/ui/display/Text';
import { ListGroup, ListRow } from '@/components/ui/layout/List';
import { Screen, ScreenHeader } from '@/components/ui/layout/Screen';
import { Section } from '@/components/ui/layout/Section';
import type { Thread } from '@/domain/community/threads';
import { SPECIALTIES, type Specialty } from '@/domain/member/account';
import { useThreads } from '@/hooks/community/useThreads';
import { t } from '@/locales';

function TeamRow({ specialty, thread }: { specialty: Specialty; thread: Thread | undefined }) {
  const role = t(`messages.specialty.${specialty}`);
  if (!thread)
    return (
      <ListRow
        leading={<IconSquare icon={Hourglass} accent="calm" size={44} />}
        title={role}
        subtitle={t('messages.unassigned')}
      />
    );
  return (
    <ThreadRow
      thread={thread}
      tag={<Tag accent="calm" label={thread.memberIds.length > 1 ? role : t('messages.unassigned')} />}
    />
  );
}

export default function ThreadsScreen() {
  return (
    <Screen header={<ScreenHeader title={t('messages.title')} />}>
      <RemoteContent remote={useThreads()}>
        {(threads) => (
          <>
            <UndeliverableNotice threads={threads} />
            <Section title={t('messages.team')}>
              <ListGroup>
                {SPECIALTIES.map((specialty) => (
                  <TeamRow
                    key={specialty}
                    specialty={specialty}
                    thread={threads.find(({ coaching }) => coaching?.specialty === specialty)}
                  />
                ))}
              </ListGroup>
            </Section>
            <Section title={t('messages.connections')}>
              <ListGroup>
                {threads
                  .filter(({ kind }) => kind === 'peer')
                  .map((thread) => (
                    <ThreadRow key={thread.id} thread={thread} />
                  ))}
              </ListGroup>
              {threads.every(({ kind }) => kind !== 'peer') && (
                <Text color="muted">{t('messages.noConnections')}</Text>
              )}
            </Section>
          </>
        )}
      </RemoteContent>
    </Screen>
  );
}
