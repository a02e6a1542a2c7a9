import Check from 'lucide-react-native/icons/check';
import Users from 'lucide-react-native/icons/users';

import { PersonAvatar } from '@/components/photos/PersonAvatar';
import { RemoteContent } from '@/components/shell/RemoteContent';
import { Button } from '@/components/ui/controls/Button';
import { Tag } from '@/components/ui/display/Tag';
import { Text } from '@/components/ui/display/Text';
import { EmptyState } from '@/components/ui/feedback/States';
import { ListGroup, ListRow } from '@/components/ui/layout/List';
import { usePeers } from '@/hooks/community/usePeers';
import { usePeerProgramId } from '@/hooks/community/useVisibility';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';
import { useDeviceStore } from '@/stores/device.store';

import type { OpenPerson } from './Leaderboard';

/** With `maxCount`, the list is cut there and does not page. */
export function Peers({ maxCount, onOpen }: { maxCount?: number; onOpen: OpenPerson }) {
  const programId = usePeerProgramId();
  const title = useMember(({ catalog }) => catalog.programs.find(programId)?.title ?? t('program.title'));
  const isOnline = useDeviceStore((device) => device.isOnline);
  const peerList = usePeers(programId);

  return (
    <RemoteContent remote={peerList}>
      {({ peers, peerCount, trainedCount }) =>
        peers.length === 0 ? (
          <EmptyState icon={Users} title={t('community.noPeers')} message={t('community.noPeersMessage')} />
        ) : (
          <>
            <Text color="muted">{`${t('community.peerCount', { count: peerCount, title })} ${t('community.trainedCount', { count: trainedCount })}`}</Text>
            <ListGroup>
              {peers.slice(0, maxCount).map((peer) => (
                <ListRow
                  key={peer.id}
                  leading={<PersonAvatar person={peer} />}
                  title={peer.displayName}
                  subtitle={peer.isConnected ? t('community.status.connected') : undefined}
                  onPress={() => onOpen(peer)}
                >
                  {peer.hasTrainedToday && (
                    <Tag icon={Check} accent="done" label={t('community.trainedToday')} />
                  )}
                </ListRow>
              ))}
            </ListGroup>
            {maxCount === undefined && peers.length < peerCount && (
              <Button
                variant="neutral"
                label={t('community.showMorePeers')}
                isDisabled={!isOnline}
                onPress={peerList.loadMore}
              />
            )}
          </>
        )
      }
    </RemoteContent>
  );
}
