import Check from 'lucide-react-native/icons/check';
import Users from 'lucide-react-native/icons/users';

import { PersonAvatar } from '@/components/photos/PersonAvatar';
import { RemoteContent } from '@/components/shell/RemoteContent';
import { ListGroup, ListRow } from '@/components/ui/layout/List';
import { EmptyState } from '@/components/ui/feedback/States';
import { Tag } from '@/components/ui/display/Tag';
import { Text } from '@/components/ui/display/Text';
import { hasTrainedToday } from '@/domain/community/publicRows';
import { usePeers } from '@/hooks/community/useCommunity';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

import type { OpenPerson } from './Leaderboard';

export function Peers({ maxCount, onOpen }: { maxCount?: number; onOpen: OpenPerson }) {
  const today = useMember((state) => state.today);
  const title = useMember(
    ({ summary, catalog }) =>
      catalog.programs.find(summary.enrollment.programId)?.title ?? t('program.title'),
  );

  return (
    <RemoteContent remote={usePeers()}>
      {(peers) =>
        peers.length === 0 ? (
          <EmptyState icon={Users} title={t('community.noPeers')} message={t('community.noPeersMessage')} />
        ) : (
          <>
            <Text color="muted">{`${t('community.peersIntro', { title })} ${t('community.trainedCount', { count: peers.filter((peer) => hasTrainedToday(peer, today)).length })}`}</Text>
            <ListGroup>
              {peers.slice(0, maxCount).map((peer) => (
                <ListRow
                  key={peer.id}
                  leading={<PersonAvatar person={peer} />}
                  title={peer.displayName}
                  onPress={() => onOpen(peer)}
                >
                  {hasTrainedToday(peer, today) && (
                    <Tag icon={Check} accent="done" label={t('community.trainedToday')} />
                  )}
                </ListRow>
              ))}
            </ListGroup>
          </>
        )
      }
    </RemoteContent>
  );
}
