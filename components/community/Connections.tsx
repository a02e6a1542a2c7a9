import { PersonAvatar } from '@/components/photos/PersonAvatar';
import { WeekSharingSettings } from '@/components/together/WeekSharingSettings';
import { Text } from '@/components/ui/display/Text';
import { ListGroup, ListRow } from '@/components/ui/layout/List';
import { Section } from '@/components/ui/layout/Section';
import type { Contact } from '@/hooks/community/useCommunity';
import { t } from '@/locales';

import type { OpenPerson } from './Leaderboard';
import { Peers } from './Peers';

const LISTED_STATUSES = ['received', 'connected', 'sent', 'withdrawn', 'blocked'] as const;
const SUGGESTION_COUNT = 5;

export function Connections({ contacts, onOpen }: { contacts: Contact[]; onOpen: OpenPerson }) {
  const groups = LISTED_STATUSES.map((status) => ({
    status,
    people: contacts.filter((contact) => contact.status === status),
  }));
  return (
    <>
      {groups
        .filter(({ people }) => people.length > 0)
        .map(({ status, people }) => (
          <Section key={status} title={t(`community.sections.${status}`)}>
            <ListGroup>
              {people.map((person) => (
                <ListRow
                  key={person.id}
                  leading={<PersonAvatar person={person} />}
                  title={person.displayName}
                  subtitle={t(`community.status.${status}`)}
                  onPress={() => onOpen(person)}
                />
              ))}
            </ListGroup>
          </Section>
        ))}
      {contacts.some(({ status }) => status === 'connected') ? (
        <WeekSharingSettings />
      ) : (
        <>
          <Text color="muted">{t('community.noConnections')}</Text>
          <Section title={t('community.suggested')}>
            <Peers maxCount={SUGGESTION_COUNT} onOpen={onOpen} />
          </Section>
        </>
      )}
    </>
  );
}
