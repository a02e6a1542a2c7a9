import { CONNECTION_OPERATIONS, getConnectionStatus } from './connections';
import { changeRelation } from './relation';

const HIDDEN = { isVisible: false };
const STAFF = { canConnect: false, isVisible: false };
const RENAMED = { person: { displayName: 'Renamed', photoId: 'new-photo' } };

/** Applies steps such as "a request, b accept". `changesToA` overrides the fields of participant `a`. */
function applySteps(steps, changesToA = {}, initialRelation = { connection: null, blocks: [] }) {
  const createParticipant = (id) => ({
    id,
    person: { displayName: id, photoId: null },
    canConnect: true,
    isVisible: true,
  });
  const a = { ...createParticipant('a'), ...changesToA };
  const b = createParticipant('b');
  return steps.split(', ').reduce((relation, step) => {
    const [actorId, operation] = step.split(' ');
    return actorId === 'a'
      ? changeRelation(relation, operation, a, b)
      : changeRelation(relation, operation, b, a);
  }, initialRelation);
}

function listReadableDocuments({ connection, blocks }, userId) {
  return [connection, ...blocks].filter((document) => document?.readerIds.includes(userId));
}

function listStatuses(relation, userId) {
  return listReadableDocuments(relation, userId).map((document) => getConnectionStatus(document, userId));
}

it.each([
  ['a request', ['sent'], ['received']],
  ['a request, b request', ['connected'], ['connected']],
  ['a request, a withdraw', [], ['withdrawn']],
  ['a request, a withdraw, b dismiss', [], []],
  ['a request, a withdraw, a dismiss', [], ['withdrawn']],
  ['a request, a withdraw, b request', ['received'], ['sent']],
  ['a request, b decline', ['declined'], ['none']],
  ['a request, b decline, a withdraw, a dismiss, a request', ['declined'], ['none']],
  ['a request, b decline, b request', ['connected'], ['connected']],
  ['a request, b decline, a block, a unblock, a request', ['declined'], ['none']],
  ['a request, b accept, a block', ['blocked'], []],
  ['a request, b accept, a block, a block, a unblock', ['connected'], ['connected']],
  ['a request, b block, b unblock', ['sent'], ['received']],
  ['a block, b unblock', ['blocked'], []],
  ['a request, b accept, a block, b block, a unblock', [], ['blocked']],
  ['a block, a unblock, b request', ['received'], ['sent']],
])('after "%s", a reads %j and b reads %j', (steps, statusesOfA, statusesOfB) => {
  const relation = applySteps(steps);
  expect([listStatuses(relation, 'a'), listStatuses(relation, 'b')]).toEqual([statusesOfA, statusesOfB]);
});

it.each([
  'a request, a accept',
  'a block, b request',
  'a request, a withdraw, b accept',
  'a request, a block, b accept',
])('refuses the last step of "%s"', (steps) => {
  expect(applySteps(steps)).toBe('refused');
});

describe.each(['a block', 'a request, b accept, a block', 'b request, a block'])('after "%s"', (steps) => {
  it.each(CONNECTION_OPERATIONS)('gives b the same result of %s as a hidden stranger does', (operation) => {
    const [withBlocker, withHiddenStranger] = [
      applySteps(`${steps}, b ${operation}`),
      applySteps(`b ${operation}`, HIDDEN),
    ].map((result) => (result === 'refused' ? result : listReadableDocuments(result, 'b')));
    expect(withBlocker).toEqual(withHiddenStranger);
  });
});

it('restores a connection with a hidden member on unblocking', () => {
  expect(listStatuses(applySteps('a request, b accept, b block, b unblock', HIDDEN), 'b')).toEqual([
    'connected',
  ]);
});

it('blocks a hidden member who withdrew, under the name that her request had', () => {
  const withdrawn = applySteps('a request, a withdraw', HIDDEN);
  expect(
    listReadableDocuments(applySteps('b block', { ...HIDDEN, ...RENAMED }, withdrawn), 'b'),
  ).toMatchObject([{ state: 'blocked', people: { a: { displayName: 'a', photoId: null } } }]);
});

it('blocks a connection who has become staff', () => {
  expect(listStatuses(applySteps('b block', STAFF, applySteps('a request, b accept')), 'b')).toEqual([
    'blocked',
  ]);
});

it('refuses to accept a sender who has become staff', () => {
  expect(applySteps('b accept', STAFF, applySteps('a request'))).toBe('refused');
});
