import { fireEventAsync, screen } from '@testing-library/react-native';

import { listExercises } from '@/domain/catalog/catalog';
import { catalog } from '@/test/support/catalog';

import {
  advanceTime,
  isSwitchOn,
  launchAsMember,
  launchBeforeOnboarding,
  openRoute,
  pressControl,
  startTouch,
  startWorkout,
  toggleSwitch,
} from './support/app';
import { dragSeekBar, loadVideo } from './support/players';

const SECOND_TAP = { intervalMs: 200 };

/** TalkBack's click has an empty `nativeEvent`, and React stamps it with `Date.now()`. */
async function clickWithTalkBack(role, name) {
  await fireEventAsync.press(screen.getByRole(role, { name }), { nativeEvent: {}, timeStamp: Date.now() });
  await advanceTime(0);
}

describe('a double tap', () => {
  test('on a tick leaves it checked', async () => {
    const [habit] = (await launchAsMember()).listItems(0, 'habit');
    await pressControl('checkbox', habit.title);
    await pressControl('checkbox', habit.title, SECOND_TAP);

    expect(screen.getByRole('checkbox', { name: habit.title })).toBeChecked();
  });

  test('is timed by its touches, however late the second is handled', async () => {
    const [habit] = (await launchAsMember()).listItems(0, 'habit');
    await pressControl('checkbox', habit.title);
    jest.setSystemTime(Date.now() + 3_000);
    await pressControl('checkbox', habit.title, SECOND_TAP);

    expect(screen.getByRole('checkbox', { name: habit.title })).toBeChecked();
  });

  test('on "Log as eaten" leaves the meal eaten', async () => {
    await launchAsMember();
    await openRoute(`/recipes/${catalog.recipes.list()[0].id}`);
    await pressControl('button', 'Log as eaten');
    await pressControl('button', 'Eaten today', SECOND_TAP);

    expect(screen.getByRole('button', { name: 'Eaten today' })).toBeVisible();
  });

  test('on a switch toggles it once', async () => {
    await launchAsMember();
    await openRoute('/settings');
    await toggleSwitch('Show me on the leaderboard');
    await toggleSwitch('Show me on the leaderboard', SECOND_TAP);

    expect(isSwitchOn('Show me on the leaderboard')).toBe(false);
  });

  test('that opens Settings does not toggle the switch that appears at its point', async () => {
    await launchAsMember();
    await pressControl('button', 'Settings');
    await toggleSwitch('Show me on the leaderboard', SECOND_TAP);

    expect(isSwitchOn('Show me on the leaderboard')).toBe(true);
  });

  test('that starts a video does not seek on the bar that appears at its point', async () => {
    await launchAsMember();
    const player = await loadVideo(await startWorkout('video'));
    await startTouch(screen.getByLabelText(/^Position in the/), SECOND_TAP);
    await dragSeekBar(120);

    expect(player.positionSeconds).toBeLessThan(5);
  });
});

test('a repeated TalkBack click on Continue advances onboarding by one step', async () => {
  await launchBeforeOnboarding();
  await pressControl('checkbox', /Build muscle/);
  await clickWithTalkBack('button', 'Continue');
  await advanceTime(500);
  await clickWithTalkBack('button', 'Continue');

  expect(screen.getByText('Step 2 of 4')).toBeVisible();
});

describe('taps 200 ms apart', () => {
  test('on the ticks of adjacent rows check both', async () => {
    const [breakfast, lunch] = (await launchAsMember()).listItems(0, 'meal');
    await pressControl('checkbox', breakfast.title, { pageY: 400 });
    await pressControl('checkbox', lunch.title, { ...SECOND_TAP, pageY: 456 });

    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
  });

  test('on Next week each advance a week', async () => {
    await launchAsMember();
    await pressControl('button', 'Next week');
    await pressControl('button', 'Next week', SECOND_TAP);

    // The schedule ends 14 days ahead.
    expect(screen.getByRole('button', { name: 'Next week' })).toBeDisabled();
  });

  test('on Pause and then Play leave the workout playing', async () => {
    await launchAsMember();
    await startWorkout('gif');
    await pressControl('button', 'Pause');
    await pressControl('button', 'Play', SECOND_TAP);

    expect(screen.getByRole('button', { name: 'Pause' })).toBeVisible();
  });

  test('on Next move reach the end of the workout and do not answer the question there', async () => {
    await launchAsMember();
    const moveCount = listExercises(catalog, (await startWorkout('gif')).id).length;
    await pressControl('button', 'Next move');
    for (let move = 0; move < moveCount; move += 1) await pressControl('button', 'Next move', SECOND_TAP);
    await pressControl('button', /^I did it all/, SECOND_TAP);

    expect(screen.getByRole('button', { name: /^I did it all/ })).toBeVisible();
  });
});
