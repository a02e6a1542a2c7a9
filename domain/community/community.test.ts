import { createLocalMember, getDate } from '@/test/support/localMember';

import { changeRelation } from './connections';
import { getPublicRows, rankRows } from './publicRows';
import { sortInbox } from './threads';

it('gives tied rows the same rank', () => {
  const rows = [50, 30, 30, 10].map((allTimePoints) => ({ allTimePoints }));
  expect(rankRows(rows, null).map(({ rank }) => rank)).toEqual([1, 2, 2, 4]);
});

it('puts only a name, a photo and points in the global row', () => {
  const member = createLocalMember();
  [6, 7].forEach((day) => member.tickItem(day, 'habit'));
  expect(getPublicRows(member.summary).leaderboard).toEqual({
    displayName: 'Test Member',
    photoId: null,
    allTimePoints: 4,
    weekPoints: { [getDate(0)]: 2, [getDate(7)]: 2 },
  });
});

it('lists a pregnant member among her peers only while she has chosen to for that status', () => {
  const member = createLocalMember({ pregnancyStatus: 'pregnant' });
  const rowCounts = [{}, { isVisibleToPregnancyPeers: true }, { pregnancyStatus: 'postnatal' }].map(
    (changes) => {
      member.applyAction({ type: 'updateProfile', changes });
      return Object.keys(getPublicRows(member.summary)).length;
    },
  );
  expect(rowCounts).toEqual([1, 2, 1]);
});

it.each([
  ['a request, b request', 'accepted'],
  ['a request, a accept', 'refused'],
  ['a request, a withdraw', undefined],
  ['a request, b decline, a withdraw, a request', 'declined'],
  ['a request, b decline, b request', 'accepted'],
  ['a request, b decline, a block, a unblock, a request', 'declined'],
  ['a block, b request', 'refused'],
  ['a block, b unblock', 'blocked'],
  ['a block, b block, a unblock', 'blocked'],
  ['a block, a unblock, b request', 'pending'],
])('after "%s" the relation is %s', (steps, expected) => {
  const result = steps.split(', ').reduce((relation, step) => {
    const [actorId, operation] = step.split(' ');
    return changeRelation(relation, operation, actorId, actorId === 'a' ? 'b' : 'a');
  }, null);
  expect(result === 'refused' ? result : result?.state).toBe(expected);
});

it('sorts an inbox with the longest wait first', () => {
  const threads = [
    { id: 'answered', waitingSince: null, lastMessageAt: 900 },
    { id: 'recent', waitingSince: 500, lastMessageAt: 500 },
    { id: 'oldest', waitingSince: 100, lastMessageAt: 800 },
  ];
  expect(sortInbox(threads).map(({ id }) => id)).toEqual(['oldest', 'recent', 'answered']);
});
