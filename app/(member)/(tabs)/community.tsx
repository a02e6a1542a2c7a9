import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { View } from 'react-native';

import { Connections } from '@/components/community/Connections';
import { Leaderboard } from '@/components/community/Leaderboard';
import { Peers } from '@/components/community/Peers';
import { PersonSheet } from '@/components/community/PersonSheet';
import { VisibilityNotice } from '@/components/community/VisibilityNotice';
import { ModerationNotice } from '@/components/moderation/ModerationNotice';
import { RemoteContent } from '@/components/shell/RemoteContent';
import { TabHeader } from '@/components/shell/TabHeader';
import { Segmented } from '@/components/ui/controls/Segmented';
import { Notice } from '@/components/ui/feedback/Notice';
import { Screen } from '@/components/ui/layout/Screen';
import { findById } from '@/domain/collections';
import type { Person } from '@/domain/community/publicRows';
import { useContacts } from '@/hooks/community/useCommunity';
import { t } from '@/locales';

const VIEWS = ['leaderboard', 'peers', 'connections'] as const;

export default function CommunityScreen() {
  const [view, setView] = useState<(typeof VIEWS)[number]>('leaderboard');
  const [openPerson, setOpenPerson] = useState<Person & { id: string }>();
  const contacts = useContacts();
  const requestCount = contacts.data?.filter(({ status }) => status === 'received').length ?? 0;

  // A slow operation can call `onClose` after another person's sheet has been opened.
  function closePersonSheet(personId: string): void {
    setOpenPerson((current) => (current?.id === personId ? undefined : current));
  }

  return (
    <Screen
      hasTabBar
      header={
        <>
          <TabHeader title={t('common.tabs.community')} />
          <View className="px-4 pb-2">
            <Segmented
              label={t('common.tabs.community')}
              options={VIEWS}
              value={view}
              getLabel={(option) => t(`community.views.${option}`)}
              onChange={setView}
            />
          </View>
        </>
      }
    >
      <ModerationNotice />
      {requestCount > 0 && view !== 'connections' && (
        <Notice
          icon={UserPlus}
          accent="done"
          message={t('community.requestsWaiting', { count: requestCount })}
          actions={[{ label: t('community.seeRequests'), onPress: () => setView('connections') }]}
        />
      )}
      {view === 'leaderboard' && <Leaderboard onOpen={setOpenPerson} />}
      {view === 'peers' && (
        <>
          <VisibilityNotice isProgramList />
          <Peers onOpen={setOpenPerson} />
        </>
      )}
      {view === 'connections' && (
        <RemoteContent remote={contacts}>
          {(data) => <Connections contacts={data} onOpen={setOpenPerson} />}
        </RemoteContent>
      )}
      {openPerson && (
        <PersonSheet
          contact={findById(contacts.data ?? [], openPerson.id) ?? { ...openPerson, status: 'none' }}
          onClose={() => closePersonSheet(openPerson.id)}
        />
      )}
    </Screen>
  );
}
