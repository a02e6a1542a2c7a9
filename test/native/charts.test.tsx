import { fireEventAsync, screen } from '@testing-library/react-native';

import { createWeightAction, logWeight, logWorkout } from '@/test/support/goalActions';
import { createLocalMember } from '@/test/support/localMember';

import { launchOnDay, pressControl } from './support/app';

const getWorkoutChart = () => screen.getByRole('slider', { name: 'Workouts per week: 2, 0, 1' });

beforeEach(async () => {
  const member = createLocalMember();
  member.applyAction(createWeightAction(-400, 80));
  logWeight(member, 0, 70);
  [0, 1, 14].forEach((day) => logWorkout(member, day));
  logWeight(member, 14, 69);
  await launchOnDay(member, 14);
  await pressControl('tab', 'Progress');
});

test('tapping a bar shows its value', async () => {
  await fireEventAsync(getWorkoutChart(), 'responderRelease', { nativeEvent: { locationX: 50 } });

  expect(screen.getByText('2 workouts in the week of 4 Jan')).toBeVisible();
});

test('a screen reader steps through the bars', async () => {
  await fireEventAsync(getWorkoutChart(), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });

  expect(getWorkoutChart()).toHaveAccessibilityValue({ text: '0 workouts in the week of 11 Jan' });
});

test('the weight chart gives the change within the last year', () => {
  expect(screen.getByText('Down 1 kg since 4 Jan 2027')).toBeVisible();
});

test('the weight chart includes older entries on request', async () => {
  await pressControl('button', 'Show all time');

  expect(screen.getByRole('img', { name: 'Weight: from 80 to 69' })).toBeVisible();
});
