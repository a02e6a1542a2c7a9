import { NativeModules } from 'react-native';

import { healthSource } from './healthSource.ios';

jest.mock('react-native', () => ({
  NativeModules: {
    // On the New Architecture, a native module's methods are on its prototype.
    AppleHealthKit: Object.create({
      isAvailable: jest.fn(),
      initHealthKit: jest.fn(),
      getSamples: jest.fn(),
      getAnchoredWorkouts: jest.fn(),
    }),
  },
}));

const nativeModule = NativeModules.AppleHealthKit;
const SINCE = new Date('2026-03-01T00:00:00.000Z');

function stubCallback(method, ...callbackArguments) {
  method.mockImplementation((...methodArguments) => methodArguments.at(-1)(...callbackArguments));
}

/** The dictionary that `fetchSamplesOfType` builds for an HKWorkout. */
function createSample(overrides = {}) {
  return {
    activityId: 37,
    id: '6F1C2B9E-52A4-4D0B-9C31-7E8A5D40F213',
    activityName: 'Running',
    calories: 280.5,
    tracked: true,
    metadata: null,
    sourceName: 'Apple Watch',
    sourceId: 'com.apple.health.0A1B2C3D',
    device: 'Watch7,1',
    distance: 3.1,
    start: '2026-03-02T07:00:00.000+0100',
    end: '2026-03-02T07:30:15.250+0100',
    ...overrides,
  };
}

beforeEach(() => {
  jest.resetAllMocks();
  stubCallback(nativeModule.isAvailable, null, true);
  stubCallback(nativeModule.initHealthKit, null, true);
  stubCallback(nativeModule.getSamples, null, []);
  stubCallback(nativeModule.getAnchoredWorkouts, null, { anchor: 'anchor', data: [] });
});

describe('requestPermission', () => {
  test('returns granted when the authorization request completes', async () => {
    expect(await healthSource.requestPermission()).toBe('granted');
  });

  test('requests read access to workouts only', async () => {
    await healthSource.requestPermission();
    expect(nativeModule.initHealthKit).toHaveBeenCalledWith(
      { permissions: { read: ['Workout'], write: [] } },
      expect.any(Function),
    );
  });

  test('returns unavailable on a device without HealthKit', async () => {
    stubCallback(nativeModule.isAvailable, null, false);
    expect(await healthSource.requestPermission()).toBe('unavailable');
  });

  test('rejects when the authorization request fails', async () => {
    stubCallback(nativeModule.initHealthKit, { message: 'Error with HealthKit authorization: Code=4' });
    await expect(healthSource.requestPermission()).rejects.toThrow('Error with HealthKit authorization');
  });
});

test('getPermission returns granted without an authorization request', async () => {
  expect(await healthSource.getPermission()).toBe('granted');
  expect(nativeModule.initHealthKit).not.toHaveBeenCalled();
});

describe('readWorkouts', () => {
  test('queries workouts from the start date without a limit', async () => {
    await healthSource.readWorkouts(SINCE);
    expect(nativeModule.getSamples).toHaveBeenCalledWith(
      { type: 'Workout', startDate: '2026-03-01T00:00:00.000Z' },
      expect.any(Function),
    );
  });

  test('does not request authorization', async () => {
    await healthSource.readWorkouts(SINCE);
    expect(nativeModule.initHealthKit).not.toHaveBeenCalled();
  });

  test('converts a sample that getAnchoredWorkouts omits to a workout without pauses', async () => {
    stubCallback(nativeModule.getSamples, null, [createSample()]);
    expect(await healthSource.readWorkouts(SINCE)).toEqual([
      {
        id: '6F1C2B9E-52A4-4D0B-9C31-7E8A5D40F213',
        sourceId: 'com.apple.health.0A1B2C3D',
        title: 'Run',
        startedAt: Date.parse('2026-03-02T06:00:00.000Z'),
        endedAt: Date.parse('2026-03-02T06:30:15.250Z'),
        pausedSeconds: 0,
      },
    ]);
  });

  test.each([
    [1800, 3600],
    [5399.9996, 0],
    [5401, 0],
  ])('converts a 90-minute sample with duration %d to %d pausedSeconds', async (duration, expected) => {
    const sample = createSample({ end: '2026-03-02T08:30:00.000+0100', metadata: { HKIndoorWorkout: 0 } });
    stubCallback(nativeModule.getSamples, null, [sample]);
    stubCallback(nativeModule.getAnchoredWorkouts, null, {
      anchor: 'anchor',
      data: [{ ...sample, duration }],
    });
    const [workout] = await healthSource.readWorkouts(SINCE);
    expect(workout.pausedSeconds).toBe(expected);
  });

  test.each([
    ['2026-03-02T01:00:00.000+0000', '2026-03-02T01:00:00.000Z'],
    ['2026-03-02T01:00:00.000-0330', '2026-03-02T04:30:00.000Z'],
    ['2026-03-02T01:00:00.000+0545', '2026-03-01T19:15:00.000Z'],
  ])('parses the timestamp %s', async (start, expected) => {
    stubCallback(nativeModule.getSamples, null, [createSample({ start })]);
    const [workout] = await healthSource.readWorkouts(SINCE);
    expect(workout.startedAt).toBe(Date.parse(expected));
  });

  test.each([
    ['Walking', 'Walk'],
    ['TraditionalStrengthTraining', 'Strength'],
    ['Curling', 'Workout'],
  ])('maps activityName %s to the title %s', async (activityName, expected) => {
    stubCallback(nativeModule.getSamples, null, [createSample({ activityName })]);
    const [workout] = await healthSource.readWorkouts(SINCE);
    expect(workout.title).toBe(expected);
  });

  test('returns no workouts for the empty result of a denied read', async () => {
    stubCallback(nativeModule.getSamples, null, []);
    expect(await healthSource.readWorkouts(SINCE)).toEqual([]);
  });

  test('rejects when the query fails', async () => {
    stubCallback(nativeModule.getSamples, {
      message: 'error getting samples:Protected health data is inaccessible',
    });
    await expect(healthSource.readWorkouts(SINCE)).rejects.toThrow('Protected health data is inaccessible');
  });
});
