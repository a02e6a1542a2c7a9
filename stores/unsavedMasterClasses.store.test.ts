import { createSession } from '@/domain/player/session';
import { catalog } from '@/test/support/catalog';

import { dispatchAction } from './member.store';
import { retryMasterClassSaves, saveMasterClassSession } from './unsavedMasterClasses.store';

jest.mock('./member.store', () => ({ dispatchAction: jest.fn() }));
jest.mock('./auth.store', () => ({
  useAuthStore: { getState: () => ({ user: { id: 'user' } }), subscribe: jest.fn() },
}));
jest.mock('@/lib/storage', () => ({ getUserKey: jest.fn(), readRecord: jest.fn(), writeRecord: jest.fn() }));

const masterClass = catalog.workouts.find('master-class-squat');
const start = { at: Date.parse('2027-01-04T09:00Z'), utcOffsetMinutes: 0 };
const summary = { joinedDate: '2027-01-04' };

beforeEach(async () => {
  dispatchAction.mockResolvedValue(false);
  await saveMasterClassSession(
    { ...createSession('log', masterClass, start), trainedMs: 60_000 },
    masterClass,
  );
  dispatchAction.mockClear();
});

it('retries a failed save with its minutes and start', async () => {
  await retryMasterClassSaves(summary, '2027-01-05');

  expect(dispatchAction.mock.calls).toEqual([
    [{ type: 'finishWorkout', logId: 'log', workoutId: masterClass.id, minutes: 1 }, start],
  ]);
});

it.each([
  ['removes a result whose retry succeeds', true, '2027-01-05', 1],
  ['keeps a result whose retry fails', false, '2027-01-05', 2],
  ['removes a result whose date is past the backdate limit', false, '2027-06-01', 1],
])('%s', async (_name, isDispatched, today, dispatchCount) => {
  dispatchAction.mockResolvedValue(isDispatched);
  await retryMasterClassSaves(summary, today);
  await retryMasterClassSaves(summary, today);

  expect(dispatchAction).toHaveBeenCalledTimes(dispatchCount);
});
