import { screen } from '@testing-library/react-native';
import { getCalendars, useLocales } from 'expo-localization';

import { formatTimeOfDay } from '@/locales/timeFormat';
import { ownMemberStateStore } from '@/stores/memberState.store';

import { launchAsMember, launchBeforeOnboarding, pressControl } from './support/app';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(),
  useLocales: jest.fn(),
}));

const getUnits = () => ownMemberStateStore.getState().profile.units;

function setClockPreference(uses24hourClock) {
  getCalendars.mockReturnValue([{ timeZone: 'America/New_York', uses24hourClock }]);
}

beforeEach(() => setClockPreference(true));

test.each([
  ['US', 'us', 'imperial'],
  ['US', 'metric', 'metric'],
  ['GB', 'uk', 'metric'],
  ['US', null, 'imperial'],
])(
  'onboarding in region %s with measurement system %s sets %s units',
  async (regionCode, measurementSystem, expected) => {
    useLocales.mockReturnValue([{ regionCode, measurementSystem }]);
    await launchBeforeOnboarding();
    await pressControl('checkbox', /Build muscle/);
    for (const label of ['Continue', 'Continue', 'Continue', 'Build my plan'])
      await pressControl('button', label);

    expect(getUnits()).toBe(expected);
  },
);

test('an existing member keeps metric units on a US device', async () => {
  useLocales.mockReturnValue([{ regionCode: 'US', measurementSystem: 'us' }]);
  await launchAsMember();

  expect(getUnits()).toBe('metric');
});

test.each([
  ['19:30', true, '19:30'],
  ['19:30', false, '7:30\u00A0PM'],
  ['00:05', false, '12:05\u00A0AM'],
])('%s with uses24hourClock %s is formatted as %s', (timeOfDay, uses24hourClock, expected) => {
  setClockPreference(uses24hourClock);

  expect(formatTimeOfDay(timeOfDay)).toBe(expected);
});

test('Settings formats reminderTime with a day period when uses24hourClock is false', async () => {
  setClockPreference(false);
  await launchAsMember();
  await pressControl('button', 'Settings');

  expect(screen.getByText(/^Classes at 8:00\sAM/)).toBeOnTheScreen();
});
