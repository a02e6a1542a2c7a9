import { programSchema } from '@/domain/catalog/schema';
import { GOALS, LEVELS } from '@/domain/catalog/vocabulary';

import { programs } from '.';
import { habits } from '../habits';
import { workouts } from '../workouts';

const createRange = (length) => Array.from({ length }, (_, index) => index + 1);
const getItems = (day, type) => day.items.filter((item) => item.type === type);
const getProgramsWithStatus = (status) => programs.filter((program) => program.pregnancyStatus === status);

function getWeeklyTemplates(program) {
  return createRange(program.weeks).map((week) =>
    program.days.filter((day) => day.week === week).flatMap((day) => getItems(day, 'workout')),
  );
}

describe('programs', () => {
  it('match the catalogue schema', () => {
    expect(programSchema.array().parse(programs)).toEqual(programs);
  });

  it('have unique ids', () => {
    expect(new Set(programs.map(({ id }) => id)).size).toBe(programs.length);
  });

  it.each(LEVELS)('cover every goal at the %s level', (level) => {
    const levelPrograms = getProgramsWithStatus('none').filter((program) => program.level === level);
    expect(new Set(levelPrograms.flatMap(({ goals }) => goals))).toEqual(new Set(GOALS));
  });
});

describe.each(['pregnant', 'postnatal'])('%s programs', (status) => {
  const statusPrograms = getProgramsWithStatus(status);

  it('exist for beginner and intermediate members', () => {
    expect(statusPrograms.map(({ level }) => level)).toEqual(
      expect.arrayContaining(['beginner', 'intermediate']),
    );
  });

  it('never have the loseWeight goal', () => {
    expect(statusPrograms.flatMap(({ goals }) => goals)).not.toContain('loseWeight');
  });
});

describe.each(programs)('$id', (program) => {
  const weeklyTemplates = getWeeklyTemplates(program);
  const workoutCounts = weeklyTemplates.map((templates) => templates.length);

  it('lists days 1 to 7 of every week', () => {
    const expectedDays = createRange(program.weeks).flatMap((week) =>
      createRange(7).map((day) => ({ week, day })),
    );
    expect(program.days).toMatchObject(expectedDays);
  });

  it('starts every week with a workout', () => {
    expect(program.days.filter((day) => day.day === 1 && getItems(day, 'workout').length === 0)).toEqual([]);
  });

  it('has at most one workout a day', () => {
    expect(program.days.filter((day) => getItems(day, 'workout').length > 1)).toEqual([]);
  });

  it('has one meditation a day', () => {
    expect(program.days.filter((day) => getItems(day, 'meditation').length !== 1)).toEqual([]);
  });

  it('has three to five workouts a week', () => {
    expect(workoutCounts.filter((count) => count < 3 || count > 5)).toEqual([]);
  });

  it('has more workouts in the last week than in the first', () => {
    expect(workoutCounts.at(-1)).toBeGreaterThan(workoutCounts[0]);
  });

  it('raises minutesRatio every week, ending at 1', () => {
    const ratios = weeklyTemplates.map(([template]) => template.minutesRatio);
    expect(ratios.filter((ratio, index) => index > 0 && ratio <= ratios[index - 1])).toEqual([]);
    expect(ratios.at(-1)).toBe(1);
  });

  it('has five or six distinct habits', () => {
    expect([5, 6]).toContain(new Set(program.habitIds).size);
  });

  it('refers only to published habits', () => {
    expect(habits.map(({ id }) => id)).toEqual(expect.arrayContaining(program.habitIds));
  });

  it('has a suitable equipment-free workout for the styles and body area of every template', () => {
    const candidates = workouts
      .filter((workout) => !workout.isMasterClass && workout.equipment.length === 0)
      .filter((workout) => workout.minutes <= program.typicalMinutes)
      .filter((workout) => LEVELS.indexOf(workout.level) <= LEVELS.indexOf(program.level))
      .filter((workout) => program.pregnancyStatus === 'none' || workout.pregnancySafe);
    const hasMatch = ({ styles, bodyArea }) =>
      candidates.some((workout) => styles.includes(workout.style) && workout.bodyAreas.includes(bodyArea));
    expect(weeklyTemplates.flat().filter((template) => !hasMatch(template))).toEqual([]);
  });
});
