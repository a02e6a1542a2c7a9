import { View } from 'react-native';

import { PersonAvatar } from '@/components/photos/PersonAvatar';
import { Card } from '@/components/ui/layout/Card';
import { ListRow } from '@/components/ui/layout/List';
import { findById } from '@/domain/collections';
import { isParticipant, selectInvitationPerPartner, type Invitation } from '@/domain/together/invitations';
import { getShownStatus } from '@/domain/together/presence';
import { useResolvedProfile } from '@/hooks/member/useResolvedProfile';
import { useInvitation } from '@/hooks/together/useInvitations';
import { useHasSessionOverlap, usePresenceStatus } from '@/hooks/together/useWorkoutPresence';
import { t } from '@/locales';
import { selectUserId, useAuthStore } from '@/stores/auth.store';
import { useDeviceStore } from '@/stores/device.store';
import { participationsStore } from '@/stores/invitations.store';

import { getInvitationPartner } from './invitationText';

function PartnerSummary({ joinedInvitation }: { joinedInvitation: Invitation }) {
  const userId = useAuthStore(selectUserId);
  const profile = useResolvedProfile();
  const isOnline = useDeviceStore((device) => device.isOnline);
  const partner = getInvitationPartner(joinedInvitation, userId);
  const invitation = useInvitation(joinedInvitation.id);
  const status = usePresenceStatus(joinedInvitation.id, partner.id);
  const hasPublishedOverlap = useHasSessionOverlap(joinedInvitation.id);
  const hasRecordedOverlap = participationsStore.useStore(
    ({ value }) => findById(value, joinedInvitation.id)?.hasOverlapped,
  );
  const isClosed = invitation === null || (invitation !== undefined && !isParticipant(invitation, userId));
  if (isClosed || !status) return null;

  const isTogether = hasPublishedOverlap || hasRecordedOverlap;
  return (
    <Card role="status" aria-live="polite">
      <ListRow
        leading={
          <View className="flex-row items-center">
            {isTogether && (
              <View className="-mr-3">
                <PersonAvatar person={profile} />
              </View>
            )}
            <View className="rounded-full border-2 border-card">
              <PersonAvatar person={partner} />
            </View>
          </View>
        }
        title={t(isTogether ? 'together.summary.together' : 'together.summary.alone', { name: partner.name })}
        subtitle={t(`together.partner.${getShownStatus(status, isOnline)}`, { name: partner.name })}
      />
    </Card>
  );
}

/** Says, live, how each partner in the workout of `logId` is doing. */
export function TogetherSummary({ logId }: { logId: string }) {
  const participations = participationsStore.useStore((state) => state.value);
  const userId = useAuthStore(selectUserId);
  const joinedInvitations = participations.filter((participation) => participation.logId === logId);
  return selectInvitationPerPartner(joinedInvitations, userId).map((invitation) => (
    <PartnerSummary key={invitation.id} joinedInvitation={invitation} />
  ));
}
