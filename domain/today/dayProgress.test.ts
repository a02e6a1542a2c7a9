import { createLocalMember, getDate } from '@/test/support/localMember';

import { getDayProgress, isDayComplete, isSectionComplete } from './dayProgress';
import { createTickAction } from '../actions/payloads';
import { hasUnfinishedItems } from '../activity/lateActivity';

const THREE_MEALS = { plannedMealSlots: ['breakfast', 'lunch', 'dinner'] };

const readProgress = (member) => getDayProgress(member.summary, member.readDay(0));

function tickItems(member, types) {
  for (const item of types.flatMap((type) => member.listItems(0, type))) {
    member.applyAction(createTickAction(getDate(0), item, true));
  }
}

it('counts a workout, three meals, a meditation and two habits', () => {
  const member = createLocalMember(THREE_MEALS);
  member.tickItem(0, 'meal');
  expect(readProgress(member)).toEqual({ doneCount: 1, totalCount: 7 });
});

it.each([
  [{ plannedMealSlots: [] }, { doneCount: 0, totalCount: 4 }],
  [{ meditationOn: false }, { doneCount: 1, totalCount: 6 }],
])('with one meal done and %j, progress is %j', (changes, progress) => {
  const member = createLocalMember(THREE_MEALS);
  member.tickItem(0, 'meal');
  member.applyAction({ type: 'updateProfile', changes });
  expect(readProgress(member)).toEqual(progress);
});

it('completes a day without its optional workout', () => {
  const member = createLocalMember({ trainingDays: { wed: null } });
  tickItems(member, ['meal', 'meditation', 'habit']);
  expect(member.listItems(0, 'workout')).toMatchObject([{ done: false }]);
  expect(isDayComplete(member.summary, member.readDay(0))).toBe(true);
});

it('leaves nothing to finish after midnight when only disabled types are open', () => {
  const member = createLocalMember();
  tickItems(member, ['workout', 'habit']);
  member.applyAction({ type: 'updateProfile', changes: { plannedMealSlots: [], meditationOn: false } });
  expect(hasUnfinishedItems(member.state, getDate(0))).toBe(false);
});

it('completes a section only with its last item', () => {
  const member = createLocalMember();
  member.tickItem(0, 'habit');
  expect(isSectionComplete(member.summary, member.readDay(0), 'habit')).toBe(false);
  tickItems(member, ['habit']);
  expect(isSectionComplete(member.summary, member.readDay(0), 'habit')).toBe(true);
});
