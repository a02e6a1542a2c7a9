import { splitVersion1Block } from './version2Blocks';

const stored = { fromId: 'a', toId: 'b', state: 'blocked', readerIds: ['b'], wasDeclined: false };

it('gives each blocker a block that only she can read', () => {
  expect(splitVersion1Block({ ...stored, readerIds: ['b', 'a'] }, false).blocks).toMatchObject([
    { fromId: 'b', toId: 'a', readerIds: ['b'] },
    { fromId: 'a', toId: 'b', readerIds: ['a'] },
  ]);
});

it.each([
  ['accepted', { wasDeclined: false, hasThread: true }],
  ['declined', { wasDeclined: true, hasThread: true }],
  [undefined, { wasDeclined: false, hasThread: false }],
])('restores the state %s from %j', (state, { wasDeclined, hasThread }) => {
  expect(splitVersion1Block({ ...stored, wasDeclined }, hasThread).connection?.state).toBe(state);
});
