import { INVITATION_DATE_COUNT, isInvitableWorkout } from './invitations';
import type { Catalog } from '../catalog/catalog';
import { getBaseWorkoutId } from '../catalog/extraRounds';
import type { Workout } from '../catalog/schema';
import { listUnique } from '../collections';
import { addDays, listDates, type DateKey } from '../dates';
import { filterFavourites } from '../library/favourites';
import type { Member } from '../member/types';
import { isStyleHidden } from '../pregnancy/gentlePlan';
import { getDay } from '../schedule/dayPlan';

export function listInvitationDates(today: DateKey): DateKey[] {
  return listDates(today, addDays(today, INVITATION_DATE_COUNT - 1));
}

/** Her open workouts of the coming week, soonest first, and then her favourites. */
export function listWorkoutOptions(member: Member, today: DateKey, catalog: Catalog): Workout[] {
  const { summary } = member;
  const plannedIds = listInvitationDates(today)
    .flatMap((date) => getDay(member, date, catalog).items)
    .filter(({ type, done }) => type === 'workout' && !done)
    .map(({ refId }) => getBaseWorkoutId(refId));
  const favourites = filterFavourites(catalog.workouts.list(), summary.favourites, 'workout');
  return listUnique([...plannedIds, ...favourites.map(({ id }) => id)])
    .flatMap((id) => catalog.workouts.find(id) ?? [])
    .filter(({ id, style }) => isInvitableWorkout(id, catalog) && !isStyleHidden(style, summary));
}
