import { catalog } from '@/test/support/catalog';
import { createLocalMember, getDate } from '@/test/support/localMember';
import { getWorkoutItem } from '@/test/support/planActions';

import { GOALS, LEVELS } from '../catalog/vocabulary';
import { sumBy } from '../collections';
import { getSuggestion } from './suggestion';
import { getLastWeekStart, getWeeklyReview } from './weeklyReview';
import { isPausedOn } from '../schedule/pauses';

const listWeekDays = (weekIndex) => Array.from({ length: 7 }, (_, offset) => weekIndex * 7 + offset);

function tickWeekWorkouts(member, weekIndex) {
  listWeekDays(weekIndex)
    .filter((day) => getWorkoutItem(member, day))
    .forEach((day) => member.tickItem(day, 'workout'));
}

function sumPlannedMinutes(member, weekIndex) {
  const items = listWeekDays(weekIndex).flatMap((day) => member.listItems(day, 'workout'));
  return sumBy(items, ({ refId }) => catalog.workouts.find(refId).minutes);
}

/** Opens the app on `day` and returns the suggestion of the previous week's review. */
function readSuggestion(member, day = 7) {
  member.applyAction({ type: 'openDay' }, { day });
  const review = getWeeklyReview(member.summary, getLastWeekStart(getDate(day)));
  return getSuggestion(member.state, review, getDate(day), catalog);
}

it.each([
  [
    'shorter workouts when she missed most',
    { minutesPerDay: 30 },
    [0],
    { kind: 'shorterWorkouts', subject: 20 },
  ],
  ['longer workouts when she did all', {}, [0, 2, 4], { kind: 'longerWorkouts', subject: 30 }],
  ['a movement habit when workouts cannot be shorter', { minutesPerDay: 10 }, [], { kind: 'movementHabit' }],
  ['no longer workouts in pregnancy', { pregnancyStatus: 'pregnant' }, [0, 2, 4], { kind: 'movementHabit' }],
])('suggests %s', (_name, answers, workoutDays, expected) => {
  const member = createLocalMember(answers);
  workoutDays.forEach((day) => member.tickItem(day, 'workout'));
  expect(readSuggestion(member)).toMatchObject(expected);
});

it('suggests shorter workouts after a week of master classes only', () => {
  const member = createLocalMember({ minutesPerDay: 30 });
  for (const logId of ['class-1', 'class-2']) {
    member.applyAction({ type: 'finishWorkout', logId, workoutId: 'master-class-squat', minutes: 4 });
  }
  expect(readSuggestion(member).kind).toBe('shorterWorkouts');
});

describe('accepting a workout length, for every level and goal,', () => {
  /** The change in the second week's planned minutes, for each profile that is offered `kind`. */
  function listMinuteChanges(kind, minutesPerDay) {
    const profiles = LEVELS.flatMap((level) =>
      GOALS.map((goal) => ({ level, goals: [goal], minutesPerDay })),
    );
    return profiles.flatMap((answers) => {
      const member = createLocalMember(answers);
      if (kind === 'longerWorkouts') tickWeekWorkouts(member, 0);
      const suggestion = readSuggestion(member);
      if (suggestion.kind !== kind) return [];
      const minutesBefore = sumPlannedMinutes(member, 1);
      suggestion.actions.forEach((payload) => member.applyAction(payload, { day: 7 }));
      return sumPlannedMinutes(member, 1) - minutesBefore;
    });
  }

  it.each([10, 20])('lengthens the week from %i minutes a day', (minutesPerDay) => {
    expect(new Set(listMinuteChanges('longerWorkouts', minutesPerDay).map(Math.sign))).toEqual(new Set([1]));
  });

  it.each([15, 45])('shortens the week from %i minutes a day', (minutesPerDay) => {
    expect(new Set(listMinuteChanges('shorterWorkouts', minutesPerDay).map(Math.sign))).toEqual(
      new Set([-1]),
    );
  });
});

it('suggests no workout length when the week has no workout left', () => {
  expect(readSuggestion(createLocalMember({ minutesPerDay: 30 }), 13).kind).toBe('movementHabit');
});

it('suggests choosing the next program once hers has ended', () => {
  const member = createLocalMember();
  const { weeks } = member.summary.enrollment;
  tickWeekWorkouts(member, weeks - 1);
  expect(readSuggestion(member, weeks * 7)).toMatchObject({ kind: 'nextProgram', actions: [] });
});

it('suggests resuming after a paused week', () => {
  const member = createLocalMember();
  member.applyAction({ type: 'setPaused', isPaused: true });
  const { kind, actions } = readSuggestion(member);
  expect(kind).toBe('resumePlan');

  actions.forEach((action) => member.applyAction(action, { day: 7 }));
  expect(isPausedOn(member.summary, getDate(7))).toBe(false);
});

it('suggests no change after a paused week once she has resumed', () => {
  const member = createLocalMember();
  member.applyAction({ type: 'setPaused', isPaused: true });
  member.applyAction({ type: 'setPaused', isPaused: false }, { day: 7 });
  expect(readSuggestion(member)).toMatchObject({ kind: 'easeBack', actions: [] });
});

it.each([
  [true, 'stressHabit'],
  [false, 'nextHabit'],
])('with meditationOn %s, suggests %s after a week with no meditation', (meditationOn, kind) => {
  const member = createLocalMember();
  member.applyAction({ type: 'updateProfile', changes: { meditationOn } });
  tickWeekWorkouts(member, 0);
  const review = { ...getWeeklyReview(member.summary, getDate(0)), minutes: 150 };

  expect(getSuggestion(member.state, review, getDate(7), catalog).kind).toBe(kind);
});
