import { buildAction } from '@/dev/backend/buildAction';
import { buildOnboardingAnswers } from '@/dev/backend/onboardingAnswers';
import { catalog } from '@/test/support/catalog';
import { createLocalMember } from '@/test/support/localMember';

import { DIETS, EQUIPMENT, GOALS, LEVELS, PLACES, PREGNANCY_STATUSES } from '../catalog/vocabulary';
import { MINUTES_PER_DAY_OPTIONS } from '../limits';
import { listWeekWorkouts } from './programOverview';
import { rankPrograms } from './programRanking';
import { createMember } from '../member/createMember';

function listSubsets(values) {
  return values.reduce(
    (subsets, value) => [...subsets, ...subsets.map((subset) => [...subset, value])],
    [[]],
  );
}

function listCombinations(optionsByField) {
  return Object.entries(optionsByField).reduce(
    (combinations, [field, options]) =>
      combinations.flatMap((partial) => options.map((option) => ({ ...partial, [field]: option }))),
    [{}],
  );
}

const STATUSES = [
  { pregnancyStatus: 'none', hasHadPostnatalCheck: false },
  { pregnancyStatus: 'pregnant', hasHadPostnatalCheck: false },
  { pregnancyStatus: 'postnatal', hasHadPostnatalCheck: false },
  { pregnancyStatus: 'postnatal', hasHadPostnatalCheck: true },
];
const ASSIGNMENT_ANSWERS = listCombinations({
  goals: listSubsets(GOALS).slice(1),
  level: LEVELS,
  places: listSubsets(PLACES).slice(1),
  minutesPerDay: MINUTES_PER_DAY_OPTIONS,
});

/** States the rules afresh, so that the test does not rely on the code that it checks. */
function listBrokenRules(workout, answers) {
  const isPostnatal = answers.pregnancyStatus === 'postnatal';
  const checks = {
    minutes: workout.minutes <= answers.minutesPerDay,
    level: LEVELS.indexOf(workout.level) <= LEVELS.indexOf(answers.level),
    place: workout.places.some((place) => answers.places.includes(place)),
    equipment: workout.equipment.every((item) => answers.equipment.includes(item)),
    masterClass: !workout.isMasterClass,
    pregnant: answers.pregnancyStatus !== 'pregnant' || workout.pregnancySafe,
    postnatal: !isPostnatal || workout.pregnancySafe || ['pregnancy', 'postnatal'].includes(workout.style),
    postnatalCheck:
      !isPostnatal || answers.hasHadPostnatalCheck || (workout.isGentle && workout.level === 'beginner'),
  };
  return Object.keys(checks).filter((rule) => !checks[rule]);
}

function listPlanProblems(answers) {
  const action = { ...buildAction({ answers: buildOnboardingAnswers(answers) }), id: 'enrollment' };
  const member = createMember(action, { catalog, actor: 'member', today: '2027-01-04', stamp: '' });
  const { weeks, programId } = member.summary.enrollment;
  // The first week has the shortest targets, and the last has the longest and the most workouts.
  return [1, weeks].flatMap((week) => {
    const planned = listWeekWorkouts(member, week, catalog);
    const expectedCount = catalog.programs
      .find(programId)
      .days.filter((day) => day.week === week && day.items.some((item) => item.type === 'workout')).length;
    return [
      ...(week === 1 && planned[0]?.date !== '2027-01-04' ? ['no workout on day 1'] : []),
      ...(new Set(planned.map(({ workoutId }) => workoutId)).size === expectedCount
        ? []
        : ['repeated or missing workout']),
      ...planned.flatMap(({ workoutId }) => listBrokenRules(catalog.workouts.find(workoutId), answers)),
    ].map((problem) => ({ problem, week, answers }));
  });
}

describe.each(STATUSES)('with %j', (status) => {
  const assignments = ASSIGNMENT_ANSWERS.map((partial) => {
    const answers = { ...partial, ...status };
    return { answers, program: rankPrograms(catalog, answers)[0] };
  });

  it('assigns a program for her status, within her level', () => {
    const wrong = assignments.find(
      ({ answers, program }) =>
        program.pregnancyStatus !== status.pregnancyStatus ||
        LEVELS.indexOf(program.level) > LEVELS.indexOf(answers.level),
    );
    expect(wrong).toBeUndefined();
  });

  if (status.pregnancyStatus === 'none') {
    it('assigns a program of her own level that serves one of her goals', () => {
      const wrong = assignments.find(
        ({ answers, program }) =>
          program.level !== answers.level || !program.goals.some((goal) => answers.goals.includes(goal)),
      );
      expect(wrong).toBeUndefined();
    });
  } else {
    it('never assigns a weight-loss program', () => {
      expect(assignments.find(({ program }) => program.goals.includes('loseWeight'))).toBeUndefined();
    });
  }

  it('plans only workouts that fit her, with none repeated in a week', () => {
    // Goals reach the plan only through the program, so answers that differ in nothing else are one case.
    const distinctAnswers = new Map(
      assignments.map(({ answers, program }) => [JSON.stringify({ ...answers, goals: program.id }), answers]),
    );
    const problems = [...distinctAnswers.values()].flatMap((answers) =>
      listSubsets(EQUIPMENT).flatMap((equipment) => listPlanProblems({ ...answers, equipment })),
    );
    expect(problems.slice(0, 3)).toEqual([]);
  });
});

describe.each(listCombinations({ diet: DIETS, pregnancyStatus: PREGNANCY_STATUSES }))(
  'meals with %j',
  (answers) => {
    const member = createLocalMember(answers);
    const mealsByDay = Array.from({ length: 70 }, (_, day) => member.listItems(day, 'meal'));

    it('fill all four slots with recipes of her diet and status', () => {
      const isAllowed = ({ diets, pregnancySafe }) =>
        (answers.diet === 'none' || diets.includes(answers.diet)) &&
        (answers.pregnancyStatus !== 'pregnant' || pregnancySafe);
      expect(mealsByDay.flat().filter((meal) => isAllowed(catalog.recipes.find(meal.refId)))).toHaveLength(
        70 * 4,
      );
    });

    it('repeat no dinner within two weeks', () => {
      const dinnerIds = mealsByDay.map((meals) => meals.find((meal) => meal.slot === 'dinner').refId);
      expect(dinnerIds.filter((id, day) => dinnerIds.slice(day + 1, day + 15).includes(id))).toEqual([]);
    });
  },
);
