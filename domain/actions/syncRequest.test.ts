import { createLocalAction, createLocalMember, getDate } from '@/test/support/localMember';
import { createMemoryServer, failBatchesWith } from '@/test/support/memoryServer';

import { FORMAT_VERSION } from '../limits';
import { getAllTimePoints } from '../rewards/points';

let server;

function createWalk(id) {
  const payload = {
    type: 'logActivity',
    date: getDate(0),
    logId: id,
    title: 'Walk',
    minutes: 1,
    startedAt: null,
  };
  return { ...createLocalAction(payload), id };
}

const createWalks = (count) => Array.from({ length: count }, (_, index) => createWalk(`walk-${index}`));
const sendRequest = (request) => server.backend.callables.syncActions(request);
const getServerPoints = () => getAllTimePoints(server.member.summary);

beforeEach(() => {
  server = createMemoryServer(createLocalMember().state);
});

describe('a malformed action', () => {
  it.each([
    ['an id with a slash', { ...createWalk('walk'), id: 'a/b' }],
    ['a numeric id', { ...createWalk('walk'), id: 7 }],
    ['no id', { ...createWalk('walk'), id: undefined }],
    ['no fields', null],
  ])('with %s blocks no other', async (_name, malformedAction) => {
    await sendRequest({ actions: [createWalk('first'), malformedAction, createWalk('last')] });
    expect(getServerPoints()).toBe(2);
  });

  it('is refused under the id that it was sent with', async () => {
    const { refusals } = await sendRequest({ actions: [{ ...createWalk('walk'), id: 'a/b' }] });
    expect(refusals).toEqual([{ actionId: 'a/b', reason: 'invalidAction' }]);
  });
});

it('refuses the actions of a newer format version', async () => {
  const { refusals } = await sendRequest({
    actions: [createWalk('walk')],
    formatVersion: FORMAT_VERSION + 1,
  });
  expect(refusals).toEqual([{ actionId: 'walk', reason: 'invalidAction' }]);
});

describe('actions that throw', () => {
  const failingIds = ['walk-0', 'walk-6'];
  let response;

  beforeEach(async () => {
    failBatchesWith(server, ({ id }) => failingIds.includes(id));
    response = await sendRequest({ actions: createWalks(9) });
  });

  it('block no other', () => {
    expect(getServerPoints()).toBe(7);
  });

  it('are refused with internalError', () => {
    expect(response.refusals).toEqual(failingIds.map((actionId) => ({ actionId, reason: 'internalError' })));
  });

  it('are logged once each', () => {
    expect(server.logActionError.mock.calls).toMatchObject(
      failingIds.map((id) => [{ id }, expect.any(TypeError)]),
    );
  });
});

it('fails the request if an empty batch throws too', async () => {
  server.beforeCommit = () => {
    throw new Error('The summary is unreadable');
  };
  await expect(sendRequest({ actions: createWalks(4) })).rejects.toThrow('The summary is unreadable');
});

it('fails the request without bisecting it in an outage', async () => {
  server.beforeCommit = jest.fn(() => {
    throw Object.assign(new Error('The database is unavailable'), { code: 'unavailable' });
  });
  await expect(sendRequest({ actions: createWalks(4) })).rejects.toThrow('The database is unavailable');
  expect(server.beforeCommit).toHaveBeenCalledTimes(1);
});
