import { catalog } from '@/test/support/catalog';
import { createLocalMember, getDate } from '@/test/support/localMember';
import { buildSavePeriod } from '@/test/support/periodActions';
import { createPregnantMember } from '@/test/support/stagePlans';

import { findTopNotice } from './notices';

function findNoticeKind({ state, summary }, day, overrides = {}) {
  const today = getDate(day);
  const dates = { date: today, today, firstOpenDate: today };
  return findTopNotice({
    member: state,
    summary,
    catalog,
    hasUnfinishedWorkout: false,
    ...dates,
    ...overrides,
  })?.kind;
}

it('selects the plan introduction on the date that she joined', () => {
  expect(findNoticeKind(createLocalMember(), 0)).toBe('planIntro');
});

it('selects no notice on an ordinary workout day', () => {
  expect(findNoticeKind(createLocalMember(), 2)).toBeUndefined();
});

it('selects a missed workout on a rest day', () => {
  expect(findNoticeKind(createLocalMember(), 1)).toBe('missedWorkout');
});

it('ranks a return from absence above a missed workout and the review', () => {
  expect(findNoticeKind(createLocalMember(), 8)).toBe('welcomeBack');
});

it('selects no missed workout after her first tick on the day of her return', () => {
  const member = createLocalMember();
  member.tickItem(8, 'habit');
  expect(findNoticeKind(member, 8)).toBe('review');
});

it('ranks an unfinished workout above a return from absence', () => {
  expect(findNoticeKind(createLocalMember(), 8, { hasUnfinishedWorkout: true })).toBe('unfinishedWorkout');
});

it('ranks an open yesterday above an unfinished workout', () => {
  const overrides = { firstOpenDate: getDate(0), hasUnfinishedWorkout: true };
  expect(findNoticeKind(createLocalMember(), 1, overrides)).toBe('yesterday');
});

it.each([
  [20, 'review'],
  [38, 'stagePrompt'],
])('with a review pending, a member who joined at %i weeks pregnant gets %s', (week, kind) => {
  const member = createPregnantMember(week);
  member.tickItem(6, 'habit');
  expect(findNoticeKind(member, 7)).toBe(kind);
});

it('selects the period of another date, and none of today’s notices', () => {
  const member = createLocalMember();
  member.applyAction(buildSavePeriod('away', 2, 3));
  const kinds = [1, 2].map((day) => findNoticeKind(member, 0, { date: getDate(day) }));
  expect(kinds).toEqual([undefined, 'period']);
});
