import { screen } from '@testing-library/react-native';

import { catalog } from '@/test/support/catalog';
import { createLocalMember, getDate } from '@/test/support/localMember';

import { launchAsMember, openRoute } from './support/app';

async function openSummary(member, { id, minutes }) {
  member.applyAction({ type: 'finishWorkout', logId: 'log', workoutId: id, minutes });
  await launchAsMember(member);
  await openRoute(`/workouts/${id}/summary?date=${getDate(0)}&logId=log`);
}

test('the summary shows the points, the week’s planned workouts and the streak', async () => {
  const member = createLocalMember();
  const workout = catalog.workouts.find(member.listItems(0, 'workout')[0].refId);
  await openSummary(member, workout);

  expect(screen.getByLabelText(`+${workout.minutes} points`)).toBeVisible();
  expect(screen.getByLabelText('1 of 3 workouts this week')).toBeVisible();
  expect(screen.getByLabelText('1 day streak')).toBeVisible();
});

test('the summary counts an unplanned workout in the week', async () => {
  const workout = catalog.workouts.list().find(({ style }) => style === 'kickboxing');
  await openSummary(createLocalMember(), workout);

  expect(screen.getByLabelText('1 workout this week')).toBeVisible();
});
