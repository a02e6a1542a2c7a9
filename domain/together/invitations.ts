import type { Catalog } from '../catalog/catalog';
import { getBaseWorkoutId, isSameBaseWorkout } from '../catalog/extraRounds';
import { groupByKey, rankByScore } from '../collections';
import type { Person } from '../community/publicRows';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../dates';
import { isWalk } from '../schedule/sessionWorkout';

/** The number of local dates, from today, that she can choose. */
export const INVITATION_DATE_COUNT = 7;

/** From one member to one connection. */
export const MAX_PENDING_INVITATIONS = 3;

/** How long before and after `startsAt` either member can begin. */
const EARLY_START_MS = 30 * MINUTE_MS;
export const LATE_START_MS = 2 * HOUR_MS;

/** Covers a slow request and a phone clock that is slightly behind. */
const PAST_START_TOLERANCE_MS = 5 * MINUTE_MS;

export const OPEN_INVITATION_STATES = ['pending', 'accepted'];
export const INVITATION_ANSWERS = ['accepted', 'declined', 'cancelled'] as const;
export type InvitationAnswer = (typeof INVITATION_ANSWERS)[number];

/** Stored at `invitations/{id}`. It holds nothing of either member's plan, limits or replaced moves. */
export interface Invitation {
  id: string;
  fromId: string;
  toId: string;
  memberIds: string[];
  people: Record<string, Person>;
  /** A published workout, never a variant with extra rounds. */
  workoutId: string;
  startsAt: number;
  state: 'pending' | InvitationAnswer;
}

/** False for a master class, which is a lesson, and for a walk, which is done without the player. */
export function isInvitableWorkout(workoutId: string, catalog: Catalog): boolean {
  const workout = catalog.workouts.find(getBaseWorkoutId(workoutId));
  return workout !== undefined && !workout.isRetired && !workout.isMasterClass && !isWalk(workout);
}

export function isValidStartTime(startsAt: number, now: number): boolean {
  // The extra day covers a daylight saving change.
  return startsAt >= now - PAST_START_TOLERANCE_MS && startsAt <= now + (INVITATION_DATE_COUNT + 1) * DAY_MS;
}

export function isInvitationOpen({ state, startsAt }: Invitation, now: number): boolean {
  return OPEN_INVITATION_STATES.includes(state) && now < startsAt + LATE_START_MS;
}

/** `userId` must be one of the invitation's members. */
export function getPartnerId({ fromId, toId }: Invitation, userId: string): string {
  return fromId === userId ? toId : fromId;
}

/** The sender takes part from the start, and the recipient once she has accepted. Also in firestore.rules. */
export function isParticipant({ state, fromId }: Invitation, userId: string): boolean {
  return state === 'accepted' || (state === 'pending' && fromId === userId);
}

export function canStartInvitation(invitation: Invitation, userId: string, now: number): boolean {
  return (
    isParticipant(invitation, userId) &&
    isInvitationOpen(invitation, now) &&
    now >= invitation.startsAt - EARLY_START_MS
  );
}

/** True if `userId` has not answered `invitation`, and its sender can already be doing the workout. */
export function isAnswerOverdue(invitation: Invitation, userId: string, now: number): boolean {
  return !isParticipant(invitation, userId) && canStartInvitation(invitation, invitation.fromId, now);
}

/** `userId` must be one of the invitation's members. */
export function listAllowedAnswers(invitation: Invitation, userId: string, now: number): InvitationAnswer[] {
  if (!isInvitationOpen(invitation, now)) return [];
  return isParticipant(invitation, userId) ? ['cancelled'] : ['accepted', 'declined'];
}

/** True if a session that began at `startedAt` and is still open at `now` overlaps the invitation's start window. */
export function isSessionForInvitation(
  { workoutId, startedAt }: { workoutId: string; startedAt: number },
  invitation: Invitation,
  userId: string,
  now: number,
): boolean {
  return (
    isSameBaseWorkout(workoutId, invitation.workoutId) &&
    isParticipant(invitation, userId) &&
    isInvitationOpen(invitation, startedAt) &&
    now >= invitation.startsAt - EARLY_START_MS
  );
}

/** Of one session's `invitations`, keeps for each partner the latest accepted one, or else the latest one. */
export function selectInvitationPerPartner(invitations: Invitation[], userId: string): Invitation[] {
  const latestFirst = rankByScore(invitations, ({ startsAt }) => startsAt);
  const invitationsByPartner = groupByKey(latestFirst, (invitation) => getPartnerId(invitation, userId));
  return [...invitationsByPartner.values()].flatMap(
    (group) => group.find(({ state }) => state === 'accepted') ?? group.slice(0, 1),
  );
}

/** True if both are for one workout at about one time, as when two members invite each other at once. */
export function isDuplicateInvitation(first: Invitation, second: Invitation): boolean {
  return first.workoutId === second.workoutId && Math.abs(first.startsAt - second.startsAt) < EARLY_START_MS;
}

/** Splits open `invitations` into the one that she should start or else answer, if there is one, and the others. */
export function splitByUrgency(invitations: Invitation[], userId: string, now: number) {
  const nearestFirst = rankByScore(invitations, ({ startsAt }) => -Math.abs(startsAt - now));
  const urgent =
    nearestFirst.find((invitation) => canStartInvitation(invitation, userId, now)) ??
    nearestFirst.find((invitation) => !isParticipant(invitation, userId));
  return { urgent, others: invitations.filter((invitation) => invitation !== urgent) };
}
