import { catalog } from '@/test/support/catalog';
import { createLocalMember, getDate } from '@/test/support/localMember';
import { buildSavePeriod } from '@/test/support/periodActions';
import { playWorkout } from '@/test/support/playWorkout';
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

it('offers no missed workout on a rest day once she has done another workout', () => {
  const member = createLocalMember();
  playWorkout(member, catalog.workouts.find('morning-stretch'), { day: 1 });
  expect(findNoticeKind(member, 1)).toBeUndefined();
});

describe.each(['pregnant', 'postnatal'])('a %s member who gave no date', (pregnancyStatus) => {
  it('gets the notice of a running period', () => {
    const member = createLocalMember({ pregnancyStatus });
    member.applyAction(buildSavePeriod('lowEnergy', 1, 1));
    expect(findNoticeKind(member, 1)).toBe('period');
  });

  it('gets the notice of her weekly review', () => {
    const member = createLocalMember({ pregnancyStatus });
    member.tickItem(6, 'habit');
    expect(findNoticeKind(member, 7)).toBe('review');
  });
});
