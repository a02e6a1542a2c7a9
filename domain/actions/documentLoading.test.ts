import { catalog } from '@/test/support/catalog';
import { createLocalAction, createLocalMember, getDate } from '@/test/support/localMember';

import { listDates } from '../dates';
import { listRequiredDates } from './documentLoading';

function listDatesLoadedFor(member, payload, day) {
  return listRequiredDates(member.summary, [createLocalAction(payload, { day })], catalog.version);
}

it('loads the days from the start of its own week for a plan change that is delivered late', () => {
  const member = createLocalMember();
  member.applyAction({ type: 'openDay' }, { day: 10 });
  expect(listDatesLoadedFor(member, { type: 'setPaused', isPaused: true }, 3)).toEqual(
    listDates(getDate(0), getDate(24)),
  );
});

it('loads no week that ended over 28 days ago for a plan change that is delivered later still', () => {
  const member = createLocalMember();
  member.applyAction({ type: 'openDay' }, { day: 100 });
  expect(listDatesLoadedFor(member, { type: 'setPaused', isPaused: true }, 3)[0]).toBe(getDate(70));
});

it('loads no day when she opens the app on the next day', () => {
  expect(listDatesLoadedFor(createLocalMember(), { type: 'openDay' }, 1)).toEqual([]);
});
