import { screen } from '@testing-library/react-native';

import { listSetLogs } from '@/domain/sets/history';
import { useMemberStore } from '@/stores/member.store';
import { createLocalMember, getDate } from '@/test/support/localMember';

import {
  advanceTime,
  fillField,
  launchAsMember,
  launchOnDay,
  openRoute,
  pressControl,
  restartApp,
} from './support/app';
import { pressButton } from './support/players';

const WORKOUT_ID = 'three-good-lifts';

const readLoggedSets = () => listSetLogs(useMemberStore.getState().member.progress).at(-1)?.moves[0].sets;

/** Launches on day 1, after a workout on day 0 with one goblet squat set of 9 × 25 lb. */
function launchWithHistory() {
  const member = createLocalMember({ equipment: ['dumbbells'] });
  const log = { logId: 'log', workoutId: WORKOUT_ID };
  const moves = [{ moveId: 'goblet-squat', measure: 'reps', sets: [{ amount: 9, weightKg: 11.34 }] }];
  member.applyAction({ type: 'updateProfile', changes: { units: 'imperial' } });
  member.applyAction({ type: 'finishWorkout', ...log, minutes: 10 });
  member.applyAction({ type: 'saveSets', ...log, date: getDate(0), startedAt: 0, moves });
  return launchOnDay(member, 1);
}

async function skipToFirstSet(workoutId = WORKOUT_ID) {
  await openRoute(`/workouts/${workoutId}/play`);
  while (!screen.queryByText('Set done')) await pressButton('Next move');
}

async function typeSet(reps, weight) {
  await fillField('Reps', reps);
  await fillField(/^Weight/, weight);
  await pressButton('Save');
}

describe('the player', () => {
  test('shows the set’s number and what she did last time, in her units', async () => {
    await launchWithHistory();
    await skipToFirstSet();

    expect(screen.getByText('Set 1 of 2')).toBeVisible();
    expect(screen.getByText('Last time: 9 × 25 lb')).toBeVisible();
  });

  test('logs stepped values with one tap, and starts the rest', async () => {
    await launchWithHistory();
    await skipToFirstSet();
    await pressButton('25 lb');
    await typeSet('10', '20');
    await pressButton('More reps');
    await pressButton('Set done');

    expect(screen.getByRole('button', { name: /^Logged/ })).toHaveTextContent(/11 × 20 lb/);
    expect(screen.getByRole('timer')).toHaveTextContent('1:00');
  });

  test('saves a set that she corrected in the rest just before a restart', async () => {
    await launchAsMember();
    await skipToFirstSet();
    await pressButton('Set done');
    await pressButton(/^Logged/);
    await typeSet('7', '6,5');
    await restartApp();
    await pressButton('Save 1 min');

    expect(readLoggedSets()).toEqual([{ amount: 7, weightKg: 6.5 }]);
  });

  test('counts the reps by itself with Hands-free on', async () => {
    await launchAsMember();
    await skipToFirstSet();
    await pressControl('checkbox', 'Hands-free');
    await advanceTime(5_000);

    expect(screen.getByRole('timer')).toHaveTextContent(/^2 \//);
  });

  test('starts her next strength workout with the pacing that she chose', async () => {
    await launchAsMember();
    await openRoute(`/workouts/${WORKOUT_ID}/play`);
    await pressControl('checkbox', 'Hands-free');
    await pressButton('Back');
    await pressButton('End without saving');
    await openRoute('/workouts/leg-day/play');

    expect(screen.getByRole('checkbox', { name: 'Hands-free' })).toBeChecked();
  });

  test('replaces a lift whose machine is taken', async () => {
    await launchAsMember();
    await skipToFirstSet('gym-first-session');
    await pressButton('Machine is taken');
    await pressButton(/^Goblet squat/);

    expect(screen.getByRole('heading', { name: 'Goblet squat' })).toBeVisible();
  });
});

describe('History', () => {
  beforeEach(async () => {
    await launchWithHistory();
    await openRoute('/history');
    await pressButton(/^Three good lifts/);
    await pressButton(/^Your sets/);
  });

  test('corrects a set', async () => {
    await pressButton(/^Set 1/);
    await typeSet('8', '10 kg');

    expect(readLoggedSets()).toEqual([{ amount: 8, weightKg: 10 }]);
  });

  test('explains a bad weight and saves nothing', async () => {
    await pressButton(/^Set 1/);
    await typeSet('8', '2500');

    expect(screen.getByText('Enter up to 70 kg (154 lb) for one weight.')).toBeVisible();
    expect(readLoggedSets()).toEqual([{ amount: 9, weightKg: 11.34 }]);
  });

  test('adds a set', async () => {
    await pressButton('Add a set of Goblet squat');
    await pressButton('Fewer reps');
    await pressButton('Save');

    expect(readLoggedSets().map(({ amount }) => amount)).toEqual([9, 8]);
  });

  test('removes a set', async () => {
    await pressButton(/^Set 1/);
    await pressButton('Remove this set');

    expect(readLoggedSets()).toBeUndefined();
  });
});
