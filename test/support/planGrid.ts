import * as fc from 'fast-check';

import { buildOnboardingAnswers } from '@/dev/backend/onboardingAnswers';
import { applyAction } from '@/domain/actions/applyAction';
import { listMemberExercises } from '@/domain/body/memberExercises';
import { GOALS, HOME_EQUIPMENT, LEVELS, PLACES } from '@/domain/catalog/vocabulary';
import { listUnique, sumBy } from '@/domain/collections';
import { MINUTES_PER_DAY_OPTIONS } from '@/domain/limits';
import { WEEKDAYS } from '@/domain/member/trainingDays';
import { listWeekWorkouts } from '@/domain/schedule/programOverview';

import { catalog } from './catalog';
import { createLocalAction } from './localMember';

const SAMPLE_OPTIONS = { seed: 20270104, numRuns: Number(process.env.PLAN_GRID_SIZE ?? 150), unbiased: true };

const minutesArbitrary = fc.constantFrom(...MINUTES_PER_DAY_OPTIONS);

const ANSWER_ARBITRARIES = {
  goals: fc.shuffledSubarray([...GOALS], { minLength: 1, maxLength: 3 }),
  level: fc.constantFrom(...LEVELS),
  places: fc.subarray([...PLACES], { minLength: 1 }),
  equipment: fc.subarray([...HOME_EQUIPMENT]),
  minutesPerDay: minutesArbitrary,
  trainingDays: fc
    .subarray([...WEEKDAYS], { minLength: 1 })
    .chain((weekdays) =>
      fc.record(
        Object.fromEntries(
          weekdays.map((weekday) => [weekday, fc.oneof(fc.constant(null), minutesArbitrary)]),
        ),
      ),
    ),
};

/** The whole first program of a member who gives `answers` at `moment`, as weeks of days that have workouts. */
export function buildPlan(answers, moment = {}) {
  const action = createLocalAction(
    { type: 'completeOnboarding', answers: buildOnboardingAnswers(answers) },
    moment,
  );
  const member = applyAction(null, action, { catalog, actor: 'member' });
  const weeks = Array.from({ length: member.summary.enrollment.weeks }, (_, index) => {
    const planned = listWeekWorkouts(member, index + 1, catalog);
    return listUnique(planned.map(({ date }) => date)).map((date) => {
      const workouts = planned
        .filter((entry) => entry.date === date)
        .map(({ workoutId }) => catalog.workouts.find(workoutId));
      return { date, week: index + 1, workouts, minutes: sumBy(workouts, ({ minutes }) => minutes) };
    });
  });
  return { member, summary: member.summary, profile: member.summary.profile, weeks, days: weeks.flat() };
}

/** The plans of a seeded sample of all answers and joining weekdays. `arbitraries` adds answers; its `statusAnswers` several at once. */
export function samplePlans(arbitraries = {}) {
  return fc
    .sample(fc.tuple(fc.record({ ...ANSWER_ARBITRARIES, ...arbitraries }), fc.nat(6)), SAMPLE_OPTIONS)
    .map(([{ statusAnswers, ...answers }, day]) => buildPlan({ ...answers, ...statusAnswers }, { day }));
}

/** The move of every set of `plan`, after replacements. */
export function listPlanSetMoves({ member, days }) {
  return days
    .flatMap(({ date, workouts }) =>
      workouts.flatMap(({ id }) => listMemberExercises(member, { workoutId: id, date }, catalog)),
    )
    .map(({ moveId }) => catalog.moves.find(moveId));
}
