import { screen } from '@testing-library/react-native';

import { catalog } from '@/test/support/catalog';
import { createLocalMember, getDate } from '@/test/support/localMember';
import { followStrengthProgram, playSuggestedSets } from '@/test/support/strengthProgram';

import { fillField, launchAsMember, launchOnDay, openRoute, pressControl } from './support/app';

const pressButton = (name) => pressControl('button', name);

const rowWorkout = catalog.workouts
  .list()
  .find(
    ({ pacing, places, moveIds }) =>
      pacing === 'selfPaced' && places.includes('home') && moveIds.includes('bent-over-row'),
  );
const rowName = catalog.moves.find('bent-over-row').name;

test('after a 12-week program, Progress charts a higher weight for every main lift', async () => {
  const { member, mainLifts } = followStrengthProgram({
    level: 'intermediate',
    places: ['gym'],
    minutesPerDay: 45,
  });
  await launchOnDay(member, 83);
  await pressControl('tab', 'Progress');
  expect(screen.getByRole('heading', { name: 'Strength records' })).toBeVisible();

  const gainsKg = [];
  for (const { id } of mainLifts) {
    await openRoute(`/records/${id}`);
    const { props } = screen.getByRole('img', { name: /^Weight: from/ });
    const [first, last] = (props.accessibilityLabel ?? props['aria-label']).match(/[\d.]+/g).map(Number);
    gainsKg.push(last - first);
    await pressButton('Back');
  }

  expect(gainsKg).not.toHaveLength(0);
  expect(Math.min(...gainsKg)).toBeGreaterThan(0);
}, 180_000);

test('with no sets, the records screen says how they start', async () => {
  await launchAsMember();
  await openRoute('/records');

  expect(screen.getByText('No sets logged yet')).toBeVisible();
});

test('the summary lists what beat last time', async () => {
  const member = createLocalMember({ equipment: ['dumbbells'] });
  playSuggestedSets(member, rowWorkout, 0);
  const logId = playSuggestedSets(member, rowWorkout, 3);
  await launchOnDay(member, 3);
  await openRoute(`/workouts/${rowWorkout.id}/summary?date=${getDate(3)}&logId=${logId}`);

  expect(screen.getByRole('heading', { name: 'Better than last time' })).toBeVisible();
  expect(screen.getByText(rowName)).toBeVisible();
});

describe('the weights that she owns', () => {
  beforeEach(async () => {
    await launchAsMember(createLocalMember({ equipment: ['dumbbells'] }));
    await openRoute('/settings');
    await pressButton(/^Your weights/);
  });

  test('can be ticked or typed', async () => {
    await pressControl('checkbox', '5 kg');
    await pressButton('Add another dumbbell');
    await fillField('Weight (kg)', ' 2,5 kg');
    await pressButton('Add');
    await pressButton('Save');

    expect(screen.getByText('Dumbbells: 2.5, 5 kg')).toBeVisible();
  });

  test('reject a weight of 0', async () => {
    await pressButton('Add another dumbbell');
    await fillField('Weight (kg)', '0');
    await pressButton('Add');

    expect(screen.getByText('Enter a weight above 0.')).toBeVisible();
  });

  test('set the weights in a workout’s list', async () => {
    await pressControl('checkbox', '7 kg');
    await pressButton('Save');
    await openRoute(`/workouts/${rowWorkout.id}`);

    expect(screen.getByRole('button', { name: new RegExp(`^${rowName}`) })).toHaveTextContent(/× 7 kg/);
  });
});
