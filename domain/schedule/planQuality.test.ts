import { listPlanSetMoves, samplePlans } from '@/test/support/planGrid';

import { listAvailableEquipment } from '../body/equipmentAccess';
import { getBaseWorkoutId } from '../catalog/extraRounds';
import { hasWeights } from '../catalog/places';
import { sumBy } from '../collections';
import { addDays } from '../dates';
import { getDayMinutes } from '../member/trainingDays';

// Every member here is neither pregnant nor postnatal.

const plans = samplePlans();

const getShare = (entries, predicate) => entries.filter(predicate).length / entries.length;
const listLoadedRegions = ({ workouts }) => workouts.flatMap(({ loadedRegions }) => loadedRegions);
const listWorkouts = (days) => days.flatMap(({ workouts }) => workouts);

describe('a 45- or 60-minute day from week 3, above beginner', () => {
  const usedShares = plans
    .filter(({ profile }) => profile.level !== 'beginner')
    .flatMap(({ profile, days }) =>
      days.map((day) => ({ ...day, available: getDayMinutes(profile, day.date) })),
    )
    .filter(({ week, available }) => week >= 3 && [45, 60].includes(available))
    .map(({ minutes, available }) => minutes / available);

  it('uses at least 90% of her minutes on average', () => {
    expect(sumBy(usedShares, (share) => share) / usedShares.length).toBeGreaterThanOrEqual(0.9);
  });

  it('never uses under 80% of her minutes', () => {
    expect(Math.min(...usedShares)).toBeGreaterThanOrEqual(0.8);
  });
});

it('plans at most 45 minutes a day for a beginner', () => {
  const days = plans.filter(({ profile }) => profile.level === 'beginner').flatMap((plan) => plan.days);
  expect(Math.max(...days.map(({ minutes }) => minutes))).toBe(45);
});

it('uses weights on at least 75% of the days of members who want muscle and have them', () => {
  const days = plans
    .filter(
      ({ profile }) => profile.goals.includes('buildMuscle') && hasWeights(listAvailableEquipment(profile)),
    )
    // No workout with weights suits the place `travel`.
    .filter(({ profile }) => profile.places.some((place) => place !== 'travel'))
    .flatMap((plan) => plan.days);
  expect(
    getShare(days, ({ workouts }) => workouts.some(({ equipment }) => hasWeights(equipment))),
  ).toBeGreaterThanOrEqual(0.75);
});

it.each([
  ['with equipment at home', ({ places, equipment }) => !places.includes('gym') && equipment.length > 0],
  ['at the gym', ({ places }) => places.includes('gym')],
])('plans at least 80 pulling sets per 100 pushing sets for members %s', (_name, isIncluded) => {
  const moves = plans.filter(({ profile }) => isIncluded(profile)).flatMap(listPlanSetMoves);
  const countSets = (pattern) => moves.filter((move) => move.pattern === pattern).length;
  expect(countSets('pull') / countSets('push')).toBeGreaterThanOrEqual(0.8);
});

it.each(['loseWeight', 'buildMuscle', 'endurance'])(
  'has two strength days in at least 90%% of weeks, given 3 or more days and the goal %s',
  (goal) => {
    const weeks = plans
      .filter(({ profile }) => profile.goals.includes(goal) && Object.keys(profile.trainingDays).length >= 3)
      .flatMap((plan) => plan.weeks);
    const countStrengthDays = (days) =>
      days.filter(({ workouts }) => workouts[0].purpose === 'strength').length;
    expect(getShare(weeks, (days) => countStrengthDays(days) >= 2)).toBeGreaterThanOrEqual(0.9);
  },
);

it('repeats the previous week’s workouts and rounds, in any order, in at most 5% of weeks', () => {
  const toKey = (days) =>
    listWorkouts(days)
      .map(({ id }) => id)
      .sort()
      .join();
  const pairs = plans.flatMap(({ weeks }) => weeks.slice(1).map((days, index) => [weeks[index], days]));
  expect(getShare(pairs, ([previous, next]) => toKey(previous) === toKey(next))).toBeLessThanOrEqual(0.05);
});

it('plans a workout other than a walk twice in at most 5% of weeks', () => {
  const hasRepeat = (days) => {
    const ids = listWorkouts(days)
      .filter(({ style }) => style !== 'walking')
      .map(({ id }) => getBaseWorkoutId(id));
    return new Set(ids).size < ids.length;
  };
  expect(
    getShare(
      plans.flatMap(({ weeks }) => weeks),
      hasRepeat,
    ),
  ).toBeLessThanOrEqual(0.05);
});

it('repeats at least 95% of a week’s main lifts within two weeks, for members who want muscle', () => {
  const listMainLiftIds = (days) => listWorkouts(days).flatMap(({ mainLiftIds }) => mainLiftIds);
  const recurrences = plans
    .filter(({ profile }) => profile.goals.includes('buildMuscle'))
    .flatMap(({ weeks }) =>
      weeks.slice(0, -2).flatMap((days, index) => {
        const laterIds = listMainLiftIds(weeks.slice(index + 1, index + 3).flat());
        return listMainLiftIds(days).map((id) => laterIds.includes(id));
      }),
    );
  expect(getShare(recurrences, Boolean)).toBeGreaterThanOrEqual(0.95);
});

it('loads no region on two consecutive days', () => {
  const failing = plans.filter(({ days }) =>
    days
      .slice(1)
      .some(
        (day, index) =>
          day.date === addDays(days[index].date, 1) &&
          listLoadedRegions(day).some((region) => listLoadedRegions(days[index]).includes(region)),
      ),
  );
  expect(failing.map(({ profile }) => profile)).toEqual([]);
});
