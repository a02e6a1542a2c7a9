import { json } from 'node:stream/consumers';

import { catalogContent } from '@/content';
import { buildOnboardingAnswers } from '@/dev/backend/onboardingAnswers';
import { isMoveWithinLimits } from '@/domain/body/limits';
import { listExercises } from '@/domain/catalog/catalog';
import { getBaseWorkoutId } from '@/domain/catalog/extraRounds';
import { catalog } from '@/test/support/catalog';
import { createLocalMember, getDate } from '@/test/support/localMember';

import { buildPlanReport } from './planReport';
import { serializePlans } from './serializePlans';

const createRequest = (answers, day = 0) => ({
  joined: getDate(day),
  answers: buildOnboardingAnswers(answers),
});
const buildReport = (answers) => buildPlanReport(createRequest(answers), catalog);
const listWorkouts = (answers) => buildReport(answers).days.flatMap(({ workouts }) => workouts);

it('has the workouts and meals that the app plans on every day of the program', () => {
  const answers = { level: 'intermediate', trainingDays: { tue: 20, sat: 60 } };
  const member = createLocalMember(answers);
  const dayOffsets = [...Array(member.summary.enrollment.weeks * 7).keys()];

  expect(buildReport(answers).days).toMatchObject(
    dayOffsets.map((day) => ({
      date: getDate(day),
      workouts: member.listItems(day, 'workout').map(({ refId }) => ({ workoutId: getBaseWorkoutId(refId) })),
      meals: member.listItems(day, 'meal').map(({ slot, refId }) => ({ slot, recipeId: refId })),
    })),
  );
});

it('has no meal with one of avoidedAllergens', () => {
  const listAllergens = (avoidedAllergens) =>
    buildReport({ avoidedAllergens })
      .days.flatMap(({ meals }) => meals)
      .flatMap(({ recipeId }) => catalog.recipes.find(recipeId).allergens);

  expect(listAllergens([])).toContain('gluten');
  expect(listAllergens(['gluten'])).not.toContain('gluten');
});

it("marks the second day's lunch as a leftover of the first dinner", () => {
  const [firstDay, secondDay] = buildReport().days;
  const dinner = firstDay.meals.find(({ slot }) => slot === 'dinner');

  expect(dinner.isLeftover).toBe(false);
  expect(secondDay.meals[1]).toMatchObject({ slot: 'lunch', recipeId: dinner.recipeId, isLeftover: true });
});

it('lists the moves after the replacements that her limits cause', () => {
  const listKneeLoadingSets = (limits) =>
    listWorkouts({ limits })
      .flatMap(({ exercises }) => exercises)
      .filter(({ moveId }) => !isMoveWithinLimits(catalog.moves.find(moveId), ['knees']));

  expect(listKneeLoadingSets([])).not.toEqual([]);
  expect(listKneeLoadingSets(['knees'])).toEqual([]);
});

it('lists the sets of extra rounds under the id of the published workout', () => {
  const extended = listWorkouts({ level: 'advanced', minutesPerDay: 60 }).find(
    ({ workoutId, minutes }) => minutes > catalog.workouts.find(workoutId).minutes,
  );

  expect(extended.exercises.length).toBeGreaterThan(listExercises(catalog, extended.workoutId).length);
});

describe('serializePlans', () => {
  const parseOutput = (requests) => json(serializePlans(requests, { ...catalogContent, media: [] }));

  it('yields an empty array for no requests', async () => {
    expect(await parseOutput([])).toEqual([]);
  });

  it('yields exactly the documented keys', async () => {
    const [plan] = await parseOutput([createRequest()]);
    const [day] = plan.days;

    expect([plan, day, day.workouts[0], day.workouts[0].exercises[0], day.meals[0]].map(Object.keys)).toEqual(
      [
        ['programId', 'nextProgramId', 'days'],
        ['date', 'workouts', 'meals'],
        ['workoutId', 'minutes', 'exercises'],
        ['moveId', 'section', 'side'],
        ['slot', 'recipeId', 'servings', 'isLeftover'],
      ],
    );
  });

  it('keeps the order of requests across workers', async () => {
    const requests = Array.from({ length: 30 }, (_, day) =>
      createRequest({ trainingDays: { mon: 10 } }, day),
    );
    const plans = await parseOutput(requests);

    expect(plans.map(({ days }) => days[0].date)).toEqual(requests.map(({ joined }) => joined));
  });
});
