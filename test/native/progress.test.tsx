import { screen } from '@testing-library/react-native';

import { listProgressEntries } from '@/domain/progress/entries';

import { fillField, pressControl } from './support/app';
import { flushOutbox, launchWithServer } from './support/server';

const pressButton = (name) => pressControl('button', name);

let server;

beforeEach(async () => {
  server = await launchWithServer();
  await pressControl('tab', 'Progress');
});

test('with no logs, Progress says how to get charts', () => {
  expect(screen.getByText('Complete your first workout to see charts.')).toBeVisible();
});

test('an entry can be logged, edited and deleted', async () => {
  await pressButton('Log entry');
  await fillField('Weight (kg)', ' 65,5 kg');
  await pressButton('Save');
  expect(screen.getByRole('img', { name: 'Weight: from 65.5 to 65.5' })).toBeVisible();

  await pressButton('Entries');
  await pressButton(/Weight 65.5 kg/);
  await fillField('Waist (cm)', '80');
  await pressButton('Save');
  await flushOutbox();
  expect(listProgressEntries(server.member.progress)).toMatchObject([{ weightKg: 65.5, waistCm: 80 }]);

  await pressButton(/Waist 80 cm/);
  await pressButton('Delete entry');
  await pressButton('Delete');
  expect(screen.getByText('No entries yet')).toBeVisible();
});

test('she switches the chart between the measures that she has recorded', async () => {
  await pressButton('Log entry');
  await fillField('Weight (kg)', '65');
  await fillField('Waist (cm)', '80');
  await pressButton('Save');
  await pressControl('radio', 'Waist');

  expect(screen.getByRole('img', { name: 'Waist: from 80 to 80' })).toBeVisible();
});

test('leaving the form with typed text asks first', async () => {
  await pressButton('Log entry');
  await fillField('Note', 'Slept well');
  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Slept well');
});

test('the weight field shows its unit until she types one', async () => {
  const queryUnitSuffix = () => screen.queryByText('kg', { includeHiddenElements: true });
  await pressButton('Log entry');
  await fillField('Weight (kg)', '10');
  expect(queryUnitSuffix()).not.toBeNull();

  await fillField('Weight (kg)', '10 st 4');
  expect(queryUnitSuffix()).toBeNull();
});
