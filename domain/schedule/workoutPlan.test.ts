import { catalog } from '@/test/support/catalog';
import { createLocalMember } from '@/test/support/localMember';

import { addDays } from '../dates';
import { MINUTES_PER_DAY_OPTIONS } from '../limits';
import { listWeekWorkouts } from './programOverview';
import { findLoadedArea } from './workoutChoice';

function listLoadedAreas({ id: programId, weeks, level, pregnancyStatus }, minutesPerDay) {
  const member = createLocalMember({ level, pregnancyStatus, minutesPerDay });
  member.applyAction({ type: 'startProgram', programId });
  return Array.from({ length: weeks }, (_, index) => listWeekWorkouts(member.state, index + 1, catalog))
    .flat()
    .map(({ date, workoutId }) => ({ date, area: findLoadedArea(catalog.workouts.find(workoutId)) }))
    .filter(({ area }) => area);
}

it.each([
  ['strength', ['legs', 'glutes'], 'legs'],
  ['strength', ['fullBody', 'legs'], undefined],
  ['stretching', ['legs'], undefined],
])('a %s workout for %j loads the area %s', (style, bodyAreas, expected) => {
  expect(findLoadedArea({ style, bodyAreas })).toBe(expected);
});

it.each(catalog.programs.list())('$id loads no body area on two days running', (program) => {
  const repeats = MINUTES_PER_DAY_OPTIONS.flatMap((minutesPerDay) => {
    const loads = listLoadedAreas(program, minutesPerDay);
    return loads.filter(({ date, area }) =>
      loads.some((other) => other.area === area && other.date === addDays(date, -1)),
    );
  });
  expect(repeats).toEqual([]);
});
