import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { writeRecord } from '@/lib/storage';
import version1 from '@/test/storedData/version1.json';
import version2 from '@/test/storedData/version2.json';
import { readVersion1CatalogRecords } from '@/test/support/storedSamples';

import { expectStreak, fillField, launchApp, openRoute, pressControl, pressElement } from './support/app';
import { pressButton } from './support/players';
import { backend } from './support/services';
import { storeCatalog } from './support/storedData';

// The backend never answers, so every test is of an offline phone.

beforeEach(() => jest.setSystemTime(new Date('2027-01-06T20:00')));

describe('the version 1 sample with the catalogue that release 1.0 cached', () => {
  beforeEach(async () => {
    await AsyncStorage.multiSet(Object.entries({ ...version1.device, ...readVersion1CatalogRecords() }));
    await writeRecord('session', { id: version1.userIds.member, email: 'member@example.test' });
    await launchApp();
    await pressControl('checkbox', /18 or over/);
    await pressButton('Continue');
  });

  test('Today counts her outbox in her streak', () => {
    expectStreak(9);
  });

  test('the workout in progress resumes at its first exercise', async () => {
    await pressButton('Resume workout');
    expect(screen.getByText(/Move 1 of/)).toBeVisible();
  });

  test('an eaten meal has the portion that release 1.0 displayed', async () => {
    await openRoute('/days/2027-01-05');
    expect(screen.getByText(/^Breakfast.*1½ servings/)).toBeVisible();
  });

  test('the week of meals has the swap from her outbox', async () => {
    await pressControl('tab', 'Nutrition');
    await pressElement(screen.getByText('Week'));
    expect(screen.getByText('Sticky ginger tofu with broccoli')).toBeVisible();
  });

  test('the shopping list can be ticked', async () => {
    await openRoute('/shopping-list');
    await pressControl('checkbox', /firm tofu/i);
    expect(screen.getByRole('checkbox', { name: /firm tofu/i })).toBeChecked();
  });

  test('a weight goal can be set from her stored entries', async () => {
    await pressControl('tab', 'Progress');
    await pressButton(/^Set a goal/);
    await pressButton(/^Weight/);
    await fillField('Your height', '163');
    await fillField('Target (kg)', '66');
    await pressButton('Save goal');
    expect(screen.getByRole('heading', { name: 'Weight to 66 kg' })).toBeVisible();
  });
});

describe('the version 2 sample', () => {
  beforeEach(async () => {
    await AsyncStorage.multiSet(Object.entries(version2.device));
    await storeCatalog();
    await launchApp();
  });

  test('Today counts her outbox in her streak', () => {
    expectStreak(10);
  });

  test('the workout in progress resumes with its logged set', async () => {
    backend.together = { writeWorkoutPresence: () => new Promise(() => {}) };
    await openRoute('/workouts/three-good-lifts/play');
    expect(screen.getByRole('button', { name: /^Logged/ })).toHaveTextContent(/9 × 8 kg/);
  });

  test('Progress shows her goal', async () => {
    await pressControl('tab', 'Progress');
    expect(screen.getByRole('heading', { name: 'Weight to 65 kg' })).toBeVisible();
  });

  test('a thread shows its cached messages', async () => {
    await openRoute(`/messages/${version2.userIds.member}_trainer`);
    expect(screen.getByText('Try the easier version.')).toBeVisible();
  });
});
