import {
  LIFT_GOAL,
  logWeight,
  logWorkout,
  saveGoal,
  WEIGHT_GOAL,
  WORKOUT_GOAL,
} from '@/test/support/goalActions';
import { createLocalDevice, deliverActions } from '@/test/support/localDevice';
import { createLocalMember, getDate } from '@/test/support/localMember';

import { getGoalDraft } from './draft';
import { listProgressEntries } from '../progress/entries';

let member;

beforeEach(() => {
  member = createLocalMember();
});

describe('saveGoal', () => {
  it('stores the goal with its start', () => {
    saveGoal(member, WEIGHT_GOAL);

    expect(member.summary.goal).toEqual({
      ...WEIGHT_GOAL,
      savedDate: getDate(0),
      start: { date: getDate(0), value: 70 },
    });
  });

  it('refuses settings that are out of bounds', () => {
    const goalSettings = { ...WEIGHT_GOAL, targetValue: 60 };

    expect(member.tryAction({ type: 'saveGoal', goalSettings })).toBe('goalOutOfBounds');
  });

  it('refuses a move that is not in the catalogue', () => {
    const goalSettings = { ...LIFT_GOAL, moveId: 'unknown' };

    expect(member.tryAction({ type: 'saveGoal', goalSettings })).toBe('unknownContent');
  });

  it('saves a new current weight as a progress entry', () => {
    saveGoal(member, WEIGHT_GOAL);

    expect(listProgressEntries(member.state.progress)).toMatchObject([{ date: getDate(0), weightKg: 70 }]);
  });

  it('adds no entry for a weight that she logged recently', () => {
    logWeight(member, 0, 70);
    saveGoal(member, WEIGHT_GOAL, 3);

    expect(listProgressEntries(member.state.progress)).toHaveLength(1);
  });

  it('keeps the start when the target changes', () => {
    saveGoal(member, WEIGHT_GOAL);
    saveGoal(member, { ...WEIGHT_GOAL, currentValue: 69, targetValue: 65 }, 14);

    expect(member.summary.goal.start).toEqual({ date: getDate(0), value: 70 });
  });

  it('restarts when the new target is not beyond the start', () => {
    saveGoal(member, WEIGHT_GOAL);
    saveGoal(member, { ...WEIGHT_GOAL, currentValue: 73, targetValue: 71 }, 14);

    expect(member.summary.goal.start).toEqual({ date: getDate(14), value: 73 });
  });

  it('replaces the start when she corrects the current weight on the same date', () => {
    saveGoal(member, WEIGHT_GOAL);
    saveGoal(member, { ...WEIGHT_GOAL, currentValue: 68 });

    expect(member.summary.goal.start.value).toBe(68);
  });

  it('restarts for another subject', () => {
    saveGoal(member, LIFT_GOAL);
    saveGoal(member, { ...LIFT_GOAL, moveId: 'floor-press' }, 14);

    expect(member.summary.goal.start.date).toBe(getDate(14));
  });
});

it('removes her height with the goal', () => {
  saveGoal(member, WEIGHT_GOAL);
  member.applyAction({ type: 'endGoal' });

  expect(JSON.stringify(member.state)).not.toContain('heightCm');
});

describe('getGoalDraft', () => {
  const getDraft = (kind, day) => getGoalDraft(member.state, { kind }, getDate(day));

  it('prefills her recent weight and no target', () => {
    logWeight(member, 0, 70);

    expect(getDraft('weightKg', 7)).toMatchObject({ currentValue: 70, targetValue: null });
  });

  it('does not prefill a weight that is over a week old', () => {
    logWeight(member, 0, 70);

    expect(getDraft('weightKg', 8).currentValue).toBeNull();
  });

  it('counts the workouts of her running goal', () => {
    saveGoal(member, WORKOUT_GOAL);
    logWorkout(member, 1);

    expect(getDraft('workouts', 5)).toMatchObject({ isChange: true, currentValue: 1, targetValue: 36 });
  });

  it('keeps her height and no target after she reaches a weight goal', () => {
    saveGoal(member, WEIGHT_GOAL);
    logWeight(member, 80, 64);

    expect(getDraft('weightKg', 80)).toMatchObject({ isChange: false, heightCm: 163, targetValue: null });
  });
});

describe('on two offline devices', () => {
  it.each([
    ['save', { type: 'saveGoal', goalSettings: WORKOUT_GOAL }, expect.objectContaining(WORKOUT_GOAL)],
    ['end', { type: 'endGoal' }, null],
  ])('a later %s wins in either delivery order', (_name, laterPayload, expectedGoal) => {
    const phone = createLocalDevice('phone', member.state);
    const tablet = createLocalDevice('tablet', member.state);
    phone.dispatchAction({ type: 'saveGoal', goalSettings: WEIGHT_GOAL }, { day: 1 });
    tablet.dispatchAction(laterPayload, { day: 2 });

    expect(deliverActions(phone.state, tablet.outbox).summary.goal).toEqual(expectedGoal);
    expect(deliverActions(tablet.state, phone.outbox).summary.goal).toEqual(expectedGoal);
  });
});
