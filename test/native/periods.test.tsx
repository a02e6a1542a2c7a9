import { screen } from '@testing-library/react-native';

import { createLocalMember } from '@/test/support/localMember';
import { buildSavePeriod } from '@/test/support/periodActions';
import { swapWorkout } from '@/test/support/planActions';

import {
  advanceTime,
  expectStreak,
  launchAsMember,
  launchOnDay,
  pressControl,
  restartApp,
} from './support/app';
import { loadVideo, playToEnd, pressButton, readDay } from './support/players';

test('away dates saved offline survive a restart', async () => {
  await launchAsMember();
  await pressButton(/^Adjust my week/);
  await pressButton('Wednesday 6 January');
  await pressButton('Friday 8 January');
  await pressButton('Save');
  await restartApp();
  expect(screen.getAllByRole('radio', { name: / [678] January, Away/ })).toHaveLength(3);
});

test('she removes a coming period from its row', async () => {
  const member = createLocalMember();
  member.applyAction(buildSavePeriod('lowEnergy', 2, 3), { time: '00:00' });
  await launchAsMember(member);
  await pressButton(/^Low energy/);
  await pressButton('Remove these dates');
  expect(screen.queryByRole('radio', { name: /Low energy/ })).toBeNull();
});

test('one tap ends a pause that two devices each added', async () => {
  const member = createLocalMember();
  member.applyAction(buildSavePeriod('pause', 1, 5, 'phone'));
  member.applyAction(buildSavePeriod('pause', 1, 6, 'tablet'));
  await launchOnDay(member, 2);
  await pressButton('Resume my plan');
  expect(screen.queryByText('Your plan is paused')).toBeNull();
});

describe('after a day with no activity', () => {
  function launchAfterMidnight(time) {
    const member = createLocalMember();
    swapWorkout(member, 2, 'five-quiet-minutes');
    member.tickItem(1, 'habit');
    return launchOnDay(member, 3, time);
  }

  test('the workout that she plays after Finish yesterday counts for yesterday', async () => {
    await launchAfterMidnight('00:30');
    await pressButton('Finish yesterday');
    await pressControl('button', 'Start workout');
    await playToEnd(await loadVideo({ minutes: 5 }));
    expect([2, 3].map((day) => readDay(day).points)).toEqual([5, 0]);
    expectStreak(2);
  });

  test('her streak and the offer last until 03:00', async () => {
    await launchAfterMidnight('02:59:58');
    expectStreak(1);
    await advanceTime(2_000);
    expectStreak(0);
    expect(screen.queryByRole('button', { name: 'Finish yesterday' })).toBeNull();
  });
});
