import { catalog } from '@/test/support/catalog';
import { getDate } from '@/test/support/localMember';
import { buildFirstDayProfile } from '@/test/support/movePreferences';

import { canAdaptWorkout, listWorkoutMoves } from '../body/replacement';
import { findById, listUnique } from '../collections';
import { LEADING_WORKOUT_COUNT, listShelves, SHELF_IDS } from './shelves';
import { isWorkoutSafe } from '../schedule/suitability';

const shelves = listShelves(buildFirstDayProfile(), catalog);

const listIds = (entries) => entries.map(({ id }) => id);
const listShelvedWorkouts = (profile) => listShelves(profile, catalog).flatMap(({ workouts }) => workouts);
const hasMove = (workout, predicate) => listWorkoutMoves(workout, catalog).some(predicate);
const hasLoadTag = (workout, tag) => hasMove(workout, ({ loadTags }) => loadTags.includes(tag));

it('lists every shelf for a beginner with no equipment', () => {
  expect(listIds(shelves)).toEqual(SHELF_IDS);
});

it.each([
  ['forYou', 'over her minutes', ({ minutes }) => minutes > 20],
  ['forYou', 'for another goal', ({ purpose }) => purpose !== 'strength'],
  ['forYou', 'with equipment that she lacks', ({ equipment }) => equipment.length > 0],
  ['tenMinutes', 'over 10 minutes', ({ minutes }) => minutes > 10],
  ['quiet', 'with impact', (workout) => hasLoadTag(workout, 'impact')],
  ['deskBreak', 'with floor work', (workout) => hasMove(workout, ({ isOnFloor }) => isOnFloor)],
  ['hotelRoom', 'that is a walk', ({ style }) => style === 'walking'],
  ['periodDays', 'that loads a region', ({ loadedRegions }) => loadedRegions.length > 0],
  ['strongAtFifty', 'with spinal flexion', (workout) => hasLoadTag(workout, 'spinalFlexion')],
])('excludes from %s a workout %s', (shelfId, _description, isExcluded) => {
  expect(listIds(findById(shelves, shelfId).workouts.filter(isExcluded))).toEqual([]);
});

it('leads each shelf with different workouts', () => {
  const leadingIds = shelves.flatMap(({ workouts }) => listIds(workouts.slice(0, LEADING_WORKOUT_COUNT)));
  expect(leadingIds).toEqual(listUnique(leadingIds));
});

it('lists only workouts within her limits', () => {
  const profile = buildFirstDayProfile({ limits: ['knees', 'wrists'] });
  expect(
    listUnique(listShelvedWorkouts(profile).map((workout) => canAdaptWorkout(workout, profile, catalog))),
  ).toEqual([true]);
});

it.each([
  { pregnancyStatus: 'pregnant' },
  { pregnancyStatus: 'postnatal', birthDate: getDate(-14), hadCaesarean: true },
])('lists only workouts that are safe for %j', (answers) => {
  const profile = buildFirstDayProfile(answers);
  expect(
    listUnique(listShelvedWorkouts(profile).map((workout) => isWorkoutSafe(workout, profile, catalog))),
  ).toEqual([true]);
});

it.each(['pregnancy', 'postnatal'])('lists no %s workout if pregnancyStatus is none', (style) => {
  expect(shelves.flatMap(({ workouts }) => workouts.map((workout) => workout.style))).not.toContain(style);
});

it.each(['periodDays', 'strongAtFifty'])('omits %s in pregnancy', (shelfId) => {
  expect(listIds(listShelves(buildFirstDayProfile({ pregnancyStatus: 'pregnant' }), catalog))).not.toContain(
    shelfId,
  );
});
