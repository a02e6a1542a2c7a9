import { memo } from 'react';

import type { Invitation } from '@/domain/together/invitations';
import { usePresenceHeartbeat, useSessionInvitations } from '@/hooks/together/useWorkoutPresence';

interface PresenceEffectsProps {
  logId: string;
  isPaused: boolean;
}

function InvitationHeartbeat({
  invitation,
  logId,
  isPaused,
}: PresenceEffectsProps & { invitation: Invitation }) {
  usePresenceHeartbeat(invitation, logId, isPaused ? 'paused' : 'training');
  return null;
}

/** Publishes her presence to each partner in the workout in progress, for as long as its player is open. */
export const PresenceEffects = memo(function PresenceEffects(props: PresenceEffectsProps) {
  return useSessionInvitations().map((invitation) => (
    <InvitationHeartbeat key={invitation.id} invitation={invitation} {...props} />
  ));
});
