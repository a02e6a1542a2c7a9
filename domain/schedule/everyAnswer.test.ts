import { catalog } from '@/test/support/catalog';

import { GOALS, LEVELS, PLACES } from '../catalog/vocabulary';
import { MINUTES_PER_DAY_OPTIONS } from '../limits';
import { rankPrograms } from './programRanking';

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

    it('follows it with another program of her level that serves one of the same goals', () => {
      const wrong = assignments.find(({ answers, program }) => {
        const [next] = rankPrograms(catalog, answers, [program.id]);
        const keepsGoal = next.goals.some(
          (goal) => answers.goals.includes(goal) && program.goals.includes(goal),
        );
        return next === program || next.level !== answers.level || !keepsGoal;
      });
      expect(wrong).toBeUndefined();
    });
  } else {
    it('never assigns a weight-loss program', () => {
      expect(assignments.find(({ program }) => program.goals.includes('loseWeight'))).toBeUndefined();
    });
  }
});
