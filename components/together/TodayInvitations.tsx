import { router } from 'expo-router';
import { useEffect } from 'react';

import { PersonAvatar } from '@/components/photos/PersonAvatar';
import { ListGroup, ListRow } from '@/components/ui/layout/List';
import { getPairId } from '@/domain/community/connections';
import { isStyleHidden } from '@/domain/pregnancy/gentlePlan';
import { isAnswerOverdue, splitByUrgency, type Invitation } from '@/domain/together/invitations';
import { useMember } from '@/hooks/member/useMember';
import { useOpenInvitations } from '@/hooks/together/useInvitations';
import { usePresenceStatus } from '@/hooks/together/useWorkoutPresence';
import { t } from '@/locales';
import { joinDetails } from '@/locales/format';
import { selectUserId, useAuthStore } from '@/stores/auth.store';
import { useDeviceStore } from '@/stores/device.store';
import { recordMissedInvitation } from '@/stores/invitations.store';

import { InvitationCard } from './InvitationCard';
import { describeInvitationParties, describeStartTime, getInvitationPartner } from './invitationText';

function InvitationRow({ invitation }: { invitation: Invitation }) {
  const userId = useAuthStore(selectUserId);
  const startTime = useDeviceStore((device) => describeStartTime(invitation.startsAt, device));
  const workoutTitle = useMember(({ summary, catalog }) => {
    const workout = catalog.workouts.find(invitation.workoutId);
    return workout && !isStyleHidden(workout.style, summary)
      ? workout.title
      : t('pregnancy.hiddenWorkoutTitle');
  });
  return (
    <ListRow
      leading={<PersonAvatar person={getInvitationPartner(invitation, userId)} />}
      title={describeInvitationParties(invitation, userId)}
      subtitle={joinDetails(startTime, workoutTitle)}
      onPress={() => router.push(`/messages/${getPairId(invitation.fromId, invitation.toId)}`)}
    />
  );
}

/** Records an unanswered `invitation` as missed once its sender has finished the workout. */
function MissedInvitationEffect({ invitation: { id, fromId } }: { invitation: Invitation }) {
  const hasSenderFinished = usePresenceStatus(id, fromId) === 'finished';
  useEffect(() => {
    if (hasSenderFinished) recordMissedInvitation(id);
  }, [id, hasSenderFinished]);
  return null;
}

/** A card for the one invitation that she can start or answer, and a row for each other that opens its thread. */
export function TodayInvitations() {
  const userId = useAuthStore(selectUserId);
  const now = useDeviceStore((device) => device.at);
  const invitations = useOpenInvitations();
  const overdueInvitations = invitations.filter((invitation) => isAnswerOverdue(invitation, userId, now));
  const { urgent, others } = splitByUrgency(invitations, userId, now);
  return (
    <>
      {overdueInvitations.map((invitation) => (
        <MissedInvitationEffect key={invitation.id} invitation={invitation} />
      ))}
      {urgent && <InvitationCard key={urgent.id} invitation={urgent} />}
      <ListGroup>
        {others.map((invitation) => (
          <InvitationRow key={invitation.id} invitation={invitation} />
        ))}
      </ListGroup>
    </>
  );
}
