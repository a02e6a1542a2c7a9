import { getLocalDate, MINUTE_MS, type Moment } from '@/domain/dates';
import { getFirstName } from '@/domain/member/firstName';
import { getPartnerId, type Invitation } from '@/domain/together/invitations';
import { t } from '@/locales';
import { formatInstant, formatRelativeDate } from '@/locales/format';
import { formatTime } from '@/locales/timeFormat';

/** A start this close, before or after, is shown as "Now". */
const NOW_TOLERANCE_MS = 5 * MINUTE_MS;

/** The member of `invitation` who is not `userId`, with her first `name`. */
export function getInvitationPartner(invitation: Invitation, userId: string) {
  const id = getPartnerId(invitation, userId);
  const person = invitation.people[id] ?? { displayName: t('community.hiddenMember'), photoId: null };
  return { ...person, id, name: getFirstName(person.displayName) };
}

export function describeInvitationParties(invitation: Invitation, userId: string): string {
  const { name } = getInvitationPartner(invitation, userId);
  if (invitation.state === 'accepted') return t('together.card.accepted', { name });
  return t(`together.events.invited.${invitation.fromId === userId ? 'own' : 'other'}`, { name });
}

/** `startsAt` on this device's clock. */
export function describeStartTime(startsAt: number, now: Omit<Moment, 'zone'>): string {
  if (Math.abs(startsAt - now.at) < NOW_TOLERANCE_MS) return t('together.card.now');
  return t('together.card.time', {
    date: formatRelativeDate(formatInstant(startsAt, 'dateKey'), getLocalDate(now)),
    time: formatTime(startsAt),
  });
}
