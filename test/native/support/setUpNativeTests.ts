import { format } from 'node:util';

// `TZDate` must extend the real `Date`, so it is loaded before the fake timers are installed.
import '@date-fns/tz';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
// The iOS picker is a view, which renders in Jest. The Android one is a dialog that a native module opens.
jest.mock('@react-native-community/datetimepicker', () =>
  jest.requireActual('react-native').Platform.OS === 'android'
    ? { DateTimePickerAndroid: { open: jest.fn() } }
    : jest.requireActual('@react-native-community/datetimepicker'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-audio', () => jest.requireActual('./fakeAudio'));
jest.mock('expo-crypto', () => jest.requireActual('@/test/support/fakeCrypto'));
jest.mock('expo-file-system', () => jest.requireActual('./fakeFileSystem'));
jest.mock('expo-speech', () => ({
  speak: jest.fn(),
  stop: jest.fn(),
  getAvailableVoicesAsync: jest.fn(async () => []),
}));
jest.mock('expo-video', () => jest.requireActual('./fakeVideo'));

// These three modules depend on Metro: its dev server, its CSS transformer and `require.context`.
jest.mock('@expo/metro-runtime', () => ({}));
jest.mock('@/global.css', () => ({}));
jest.mock('@/routes', () => ({
  // A new context per launch, since on Android the router restores its last state for the same context.
  get routeContext() {
    return jest.requireActual('expo-router/testing-library').getMockContext('./app');
  },
}));

// The catalogue's index also imports the media joiner, whose library needs Node's export conditions.
jest.mock('@/content/join/joinMedia', () => ({}));

// Each export of react-native is a getter that calls `require`, which is slow in Jest, so its result is memoised.
jest.mock('react-native', () => {
  const exportsByName = {};
  return new Proxy(jest.requireActual('react-native'), {
    get: (actualModule, name) => (exportsByName[name] ??= actualModule[name]),
  });
});

// React captures a stack trace for each element, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 10;
// The preset wraps this function in a mock, which records each of the scheduler's calls.
performance.now = Date.now;

// With an empty Jest cache, the first render also transforms the modules that load lazily.
jest.setTimeout(120_000);

let consoleMessages = [];

beforeEach(() => {
  consoleMessages = [];
  for (const level of ['error', 'warn']) {
    jest.spyOn(console, level).mockImplementation((...args) => consoleMessages.push(format(...args)));
  }
});

afterEach(() => expect(consoleMessages).toEqual([]));
