import * as fc from 'fast-check';

import { getDate } from '@/test/support/localMember';
import { listPlanSetMoves, samplePlans } from '@/test/support/planGrid';

import { isMoveWithinLimits } from '../body/limits';
import { BODY_LIMITS, LEVELS } from '../catalog/vocabulary';
import { getDayMinutes, getWeekday } from '../member/trainingDays';

const STATUS_ANSWERS = [
  { pregnancyStatus: 'pregnant' },
  { pregnancyStatus: 'pregnant', dueDate: getDate(200) },
  { pregnancyStatus: 'postnatal' },
  { pregnancyStatus: 'postnatal', birthDate: getDate(-10), hadCaesarean: true },
  { pregnancyStatus: 'postnatal', birthDate: getDate(-50), hadCaesarean: false, hasHadPostnatalCheck: true },
];

const plans = samplePlans({
  limits: fc.subarray([...BODY_LIMITS]),
  statusAnswers: fc.oneof(fc.constant({}), fc.constantFrom(...STATUS_ANSWERS)),
});

/** The first planned day, with its member's profile, for which `isValid(day, plan)` is false. */
function findInvalidDay(isValid) {
  return plans.flatMap((plan) =>
    plan.days
      .filter((day) => !isValid(day, plan))
      .map((day) => ({
        date: day.date,
        workoutIds: day.workouts.map(({ id }) => id),
        profile: plan.profile,
      })),
  )[0];
}

it('has a workout on day 1', () => {
  expect(plans.find(({ summary, days }) => days[0].date !== summary.joinedDate)?.profile).toBeUndefined();
});

it('plans every workout after day 1 on one of her days', () => {
  expect(
    findInvalidDay(
      ({ date }, { summary, profile }) =>
        date === summary.joinedDate || getWeekday(date) in profile.trainingDays,
    ),
  ).toBeUndefined();
});

it('keeps every day within its minutes', () => {
  expect(
    findInvalidDay(({ date, minutes }, { profile }) => minutes <= getDayMinutes(profile, date)),
  ).toBeUndefined();
});

it.each([
  ['level', (workout, { level }) => LEVELS.indexOf(workout.level) <= LEVELS.indexOf(level)],
  ['places', (workout, { places }) => workout.places.some((place) => places.includes(place))],
  [
    'equipment',
    (workout, { places, equipment }) =>
      places.includes('gym') || workout.equipment.every((item) => equipment.includes(item)),
  ],
  ['pregnancy', (workout, { pregnancyStatus }) => pregnancyStatus !== 'pregnant' || workout.pregnancySafe],
  [
    'postnatal status',
    (workout, { pregnancyStatus }) =>
      pregnancyStatus !== 'postnatal' || workout.pregnancySafe || workout.style === 'postnatal',
  ],
])('plans only workouts that suit her %s', (_name, isSuitable) => {
  expect(
    findInvalidDay(({ workouts }, { profile }) => workouts.every((workout) => isSuitable(workout, profile))),
  ).toBeUndefined();
});

it('plans no master class', () => {
  expect(
    findInvalidDay(({ workouts }) => workouts.every(({ isMasterClass }) => !isMasterClass)),
  ).toBeUndefined();
});

it('plans no set against her limits', () => {
  const invalid = plans.find((plan) =>
    listPlanSetMoves(plan).some((move) => !isMoveWithinLimits(move, plan.profile.limits)),
  );
  expect(invalid?.profile).toBeUndefined();
});

it('leaves none of her days empty, whatever her limits', () => {
  const invalid = plans.find(({ profile, weeks }) =>
    weeks.some((days) => days.length < Object.keys(profile.trainingDays).length),
  );
  expect(invalid?.profile).toBeUndefined();
});
