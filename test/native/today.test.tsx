import { screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { AccessibilityInfo, Animated } from 'react-native';

import { createTickAction } from '@/domain/actions/payloads';
import { createLocalMember, getDate } from '@/test/support/localMember';

import {
  advanceTime,
  launchAsMember,
  launchOnDay,
  openRoute,
  pressControl,
  restartApp,
  toggleSwitch,
} from './support/app';

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), notificationAsync: jest.fn() }));

const pressButton = (name) => pressControl('button', name);

/** Launches with every item done but the first of `type`, and returns that item. */
async function launchWithOneOpenItem(type) {
  // With two meals, ticking the last one earns no badge.
  const member = createLocalMember({ plannedMealSlots: ['breakfast', 'lunch'] });
  const [openItem] = member.listItems(0, type);
  for (const item of member.readDay(0).items.filter(({ id }) => id !== openItem.id)) {
    member.applyAction(createTickAction(getDate(0), item, true), { time: '00:00' });
  }
  // A badge's toast has a haptic of its own.
  const badgeIds = member.summary.badges.map(({ id }) => id);
  member.applyAction({ type: 'markBadgesAnnounced', badgeIds }, { time: '00:00' });
  await launchAsMember(member);
  Haptics.notificationAsync.mockClear();
  return openItem;
}

test('a new member sees no zero for her streak or points', async () => {
  await launchAsMember();

  expect(screen.getByLabelText('0 day streak')).toHaveTextContent('Fresh start');
  expect(screen.getByLabelText('0 points today')).toHaveTextContent('Points ahead');
});

test.each([
  [false, 600],
  [true, 0],
])('with reduced motion %s, a tick animates the flower natively for %i ms', async (isReduced, duration) => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(isReduced);
  const member = await launchAsMember();
  const [habit] = member.listItems(0, 'habit');
  const timingSpy = jest.spyOn(Animated, 'timing');
  await pressControl('checkbox', habit.title);

  expect(timingSpy.mock.calls.map(([, config]) => config)).toContainEqual(
    expect.objectContaining({ toValue: 1 / member.readDay(0).items.length, duration, useNativeDriver: true }),
  );
  timingSpy.mockRestore();
});

test('the meals card names lunch once breakfast is ticked', async () => {
  const [breakfast, lunch] = (await launchAsMember()).listItems(0, 'meal');
  await pressControl('checkbox', breakfast.title);

  expect(screen.getByRole('button', { name: lunch.title })).toHaveTextContent(/Next: Lunch/);
});

test('the offer of a missed workout replaces the rest day card', async () => {
  await launchOnDay(createLocalMember(), 1);

  expect(screen.getByText('Fancy catching up?')).toBeVisible();
  expect(screen.queryByText('Rest day')).toBeNull();
});

test('meals that she turns off leave Today and its progress, also after a restart', async () => {
  await launchAsMember();
  await pressButton('Customise Today');
  await toggleSwitch('Daily meals');
  await restartApp();

  expect(screen.queryByText('Meals')).toBeNull();
  expect(screen.getByLabelText('Your daylily: 0 of 4 done')).toBeVisible();
});

test('a complete section collapses, and expands to show its checkboxes', async () => {
  const [{ title }] = (await launchAsMember()).listItems(0, 'meditation');
  await pressControl('checkbox', title);
  await advanceTime(1_000);
  expect(screen.queryByRole('checkbox', { name: title })).toBeNull();

  await pressButton('Meditation, all done');
  expect(screen.getByRole('checkbox', { name: title })).toBeChecked();
});

describe('completing the day', () => {
  test('shows its card with one haptic, which a restart does not repeat', async () => {
    await pressControl('checkbox', (await launchWithOneOpenItem('habit')).title);
    await advanceTime(1_000);
    await restartApp();
    await advanceTime(1_000);

    expect(screen.getByText('Your day is in full bloom')).toBeVisible();
    expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
  });

  test('on another screen defers the haptic until Today is focused', async () => {
    await openRoute(`/recipes/${(await launchWithOneOpenItem('meal')).refId}`);
    await pressButton('Log as eaten');
    await advanceTime(1_000);
    expect(Haptics.notificationAsync).not.toHaveBeenCalled();

    await pressButton('Back');
    await advanceTime(1_000);
    expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
  });
});
