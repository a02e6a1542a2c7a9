import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

import { reloadOnZoneChange } from '@/lib/reloadOnZoneChange';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

test.each([
  ['active', 'America/Los_Angeles', 1],
  ['active', 'Europe/London', 0],
  ['background', 'America/Los_Angeles', 0],
])('an app launched in London that becomes %s in %s reloads %d times', (status, timeZone, expectedCount) => {
  reloadAppAsync.mockClear();
  getCalendars.mockReturnValue([{ timeZone: 'Europe/London' }]);
  reloadOnZoneChange();
  getCalendars.mockReturnValue([{ timeZone }]);
  const [, handleChange] = AppState.addEventListener.mock.lastCall;
  handleChange(status);

  expect(reloadAppAsync).toHaveBeenCalledTimes(expectedCount);
});
