import { screen } from '@testing-library/react-native';

import { createLocalMember, getDate } from '@/test/support/localMember';

import { launchOnDay, openRoute } from './support/app';

/** In week 0 she walked for 40 minutes and ticked one habit daily. Week 1 has no activity. */
async function openReview(weekIndex) {
  const member = createLocalMember();
  member.applyAction({
    type: 'logActivity',
    date: getDate(0),
    logId: 'walk',
    title: 'Walk',
    minutes: 40,
    startedAt: null,
  });
  for (let day = 0; day < 7; day += 1) member.tickItem(day, 'habit');
  await launchOnDay(member, 14);
  await openRoute(`/reviews/${getDate(7 * weekIndex)}`);
}

test('the first section of the review is its wins', async () => {
  await openReview(0);

  expect(screen.getAllByRole('heading')[1]).toHaveTextContent('What went well');
  expect(screen.getByText(/you kept to it just as you planned/)).toBeVisible();
});

test('a change in habit strength is labelled with its previous value', async () => {
  await openReview(1);

  expect(screen.getByText('Strength down from 31%')).toBeVisible();
});

test('a change in minutes is labelled with its previous value', async () => {
  await openReview(1);

  expect(screen.getByText('Down from 40 min the week before')).toBeVisible();
});

test('her first review has no comparison of minutes', async () => {
  await openReview(0);

  expect(screen.queryByText(/the week before/)).toBeNull();
});
