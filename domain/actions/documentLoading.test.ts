import { catalog } from '@/test/support/catalog';
import { createLocalAction, createLocalMember, getDate } from '@/test/support/localMember';

import { listRequiredDates } from './documentLoading';

function listDatesLoadedFor(member, payload, day) {
  return listRequiredDates(member.summary, [createLocalAction(payload, { day })], catalog.version);
}

it('loads the days of her program week from before a long pause when she resumes', () => {
  const member = createLocalMember();
  member.applyAction({ type: 'setPaused', isPaused: true }, { day: 1 });
  member.applyAction({ type: 'openDay' }, { day: 30 });
  expect(listDatesLoadedFor(member, { type: 'setPaused', isPaused: false }, 30)).toContain(getDate(0));
});

it('loads the day on which she trained and then paused when she resumes', () => {
  const member = createLocalMember();
  member.tickItem(0, 'workout');
  member.applyAction({ type: 'setPaused', isPaused: true });
  member.applyAction({ type: 'openDay' }, { day: 30 });
  expect(listDatesLoadedFor(member, { type: 'setPaused', isPaused: false }, 30)).toContain(getDate(0));
});

it('loads the passed days of a partly scheduled week when she returns from an absence', () => {
  const member = createLocalMember();
  member.applyAction({ type: 'openDay' }, { day: 2 });
  expect(listDatesLoadedFor(member, { type: 'openDay' }, 18)).toEqual([14, 15, 16].map(getDate));
});

it('loads no day when she opens the app on the next day', () => {
  expect(listDatesLoadedFor(createLocalMember(), { type: 'openDay' }, 1)).toEqual([]);
});
