import { createLocalAction, createLocalMember, getDate } from '@/test/support/localMember';

import { ACTION_DEFINITIONS } from './registry';
import { parseAction } from './schema';
import { adjustmentRequestSchema } from '../community/requests';
import { tickHabit } from '../habits/actions';
import { removeProgressEntry } from '../progress/actions';

afterEach(() => jest.restoreAllMocks());

it('lets a coach send only changes to the plan', () => {
  const acceptedTypes = ACTION_DEFINITIONS.map(({ type }) => type).filter(
    (type) => adjustmentRequestSchema.safeParse({ memberId: 'member', action: { id: 'id', type } }).success,
  );
  expect(acceptedTypes.sort()).toEqual([
    'adjustTraining',
    'cancelPeriod',
    'moveWorkout',
    'planMeal',
    'savePeriod',
    'startProgram',
    'swapWorkout',
  ]);
});

it('refuses a field that the action does not define', () => {
  expect(() => parseAction(createLocalAction({ type: 'openDay', points: 200 }))).toThrow('invalidAction');
});

it('throws in a test when a handler reads an undeclared day', () => {
  const member = createLocalMember();
  jest.spyOn(tickHabit, 'listReadDates').mockReturnValue([]);
  expect(() => member.tickItem(0, 'habit')).toThrow(`${getDate(0)} is read but not declared`);
});

it('throws in a test when a handler reads an undeclared progress year', () => {
  const member = createLocalMember();
  const removal = { type: 'removeProgressEntry', date: getDate(0), entryId: 'entry' };
  member.applyAction(removal);
  jest.spyOn(removeProgressEntry, 'listReadYears').mockReturnValue([]);
  expect(() => member.applyAction(removal)).toThrow('2027 is read but not declared');
});
