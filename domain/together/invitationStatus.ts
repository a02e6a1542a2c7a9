import { isInvitationOpen, type Invitation } from './invitations';
import type { PartnerStatus } from './presence';

interface Viewer {
  userId: string;
  ownStatus?: PartnerStatus;
  partnerStatus?: PartnerStatus;
  hasOverlapped: boolean;
}

/** What a thread says of `invitation`. Null while it is accepted and not begun, or awaits the viewer's answer. */
export function getInvitationStatus(
  invitation: Invitation,
  { userId, ownStatus, partnerStatus = 'notStarted', hasOverlapped }: Viewer,
  now: number,
) {
  const { state, fromId } = invitation;
  if (state === 'declined' || state === 'cancelled') return state;
  if (ownStatus === 'finished') return hasOverlapped ? 'together' : 'finished';
  if (!isInvitationOpen(invitation, now)) return 'expired';
  if (partnerStatus === 'finished') return 'partnerFinished';
  if (partnerStatus !== 'notStarted') return 'partnerStarted';
  return state === 'pending' && fromId === userId ? 'waiting' : null;
}
