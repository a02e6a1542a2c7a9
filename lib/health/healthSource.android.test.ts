import { NativeModules } from 'react-native';
import { ExerciseSegmentType, ExerciseType, SdkAvailabilityStatus } from 'react-native-health-connect';

import { healthSource } from './healthSource.android';

jest.mock('react-native', () => ({
  Platform: { select: (options) => options.android ?? options.default },
  NativeModules: {
    HealthConnect: {
      getSdkStatus: jest.fn(),
      initialize: jest.fn(),
      requestPermission: jest.fn(),
      getGrantedPermissions: jest.fn(),
      readRecords: jest.fn(),
    },
  },
}));

const nativeModule = NativeModules.HealthConnect;
const SINCE = new Date('2026-03-01T00:00:00.000Z');
const READ_EXERCISE = { accessType: 'read', recordType: 'ExerciseSession' };

function createNativeError(code, message) {
  return Object.assign(new Error(message), { code });
}

/** The map that `ReactExerciseSessionRecord.parseRecord` builds. */
function createRecord({ id = 'record-1', ...overrides } = {}) {
  return {
    startTime: '2026-03-02T06:00:00Z',
    startZoneOffset: null,
    endTime: '2026-03-02T06:30:15.250Z',
    endZoneOffset: null,
    notes: null,
    title: null,
    exerciseType: ExerciseType.RUNNING,
    laps: [],
    segments: [],
    exerciseRoute: { type: 'NO_DATA', route: [] },
    metadata: {
      id,
      clientRecordId: null,
      clientRecordVersion: 0,
      dataOrigin: 'com.example.watch',
      lastModifiedTime: '2026-03-02T06:31:00Z',
      device: null,
      recordingMethod: 1,
      manufacturer: null,
      model: null,
    },
    ...overrides,
  };
}

function stubPage(records, pageToken = null) {
  nativeModule.readRecords.mockResolvedValueOnce({ records, pageToken });
}

beforeEach(() => {
  let isInitialized = false;
  async function resolveIfInitialized(result) {
    if (isInitialized) return result;
    throw createNativeError('CLIENT_NOT_INITIALIZED', 'Health Connect client is not initialized');
  }

  jest.resetAllMocks();
  nativeModule.getSdkStatus.mockResolvedValue(SdkAvailabilityStatus.SDK_AVAILABLE);
  nativeModule.initialize.mockImplementation(async () => {
    isInitialized = true;
    return true;
  });
  nativeModule.requestPermission.mockImplementation(() => resolveIfInitialized([READ_EXERCISE]));
  nativeModule.getGrantedPermissions.mockImplementation(() => resolveIfInitialized([READ_EXERCISE]));
  nativeModule.readRecords.mockImplementation(() => resolveIfInitialized({ records: [], pageToken: null }));
});

describe('requestPermission', () => {
  test('returns granted when exercise sessions are readable', async () => {
    expect(await healthSource.requestPermission()).toBe('granted');
  });

  test('requests read access to exercise sessions only', async () => {
    await healthSource.requestPermission();
    expect(nativeModule.requestPermission).toHaveBeenCalledWith([READ_EXERCISE]);
  });

  test('returns denied when no permission is granted', async () => {
    nativeModule.requestPermission.mockResolvedValue([]);
    expect(await healthSource.requestPermission()).toBe('denied');
  });

  test('returns denied when only other permissions are granted', async () => {
    nativeModule.requestPermission.mockResolvedValue([
      { accessType: 'write', recordType: 'ExerciseSession' },
      { accessType: 'read', recordType: 'Steps' },
    ]);
    expect(await healthSource.requestPermission()).toBe('denied');
  });

  test.each(['SDK_UNAVAILABLE', 'SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED'])(
    'returns unavailable for %s',
    async (statusName) => {
      nativeModule.getSdkStatus.mockResolvedValue(SdkAvailabilityStatus[statusName]);
      expect(await healthSource.requestPermission()).toBe('unavailable');
    },
  );

  test('rejects when initialization fails', async () => {
    const error = createNativeError('SERVICE_UNAVAILABLE', 'Service not available');
    nativeModule.initialize.mockRejectedValue(error);
    await expect(healthSource.requestPermission()).rejects.toBe(error);
  });
});

describe('getPermission', () => {
  test('returns granted without a permission request', async () => {
    expect(await healthSource.getPermission()).toBe('granted');
    expect(nativeModule.requestPermission).not.toHaveBeenCalled();
  });

  test('returns denied after the permission was revoked', async () => {
    nativeModule.getGrantedPermissions.mockResolvedValue([]);
    expect(await healthSource.getPermission()).toBe('denied');
  });
});

describe('readWorkouts', () => {
  test('reads after a restart without a permission request', async () => {
    expect(await healthSource.readWorkouts(SINCE)).toEqual([]);
    expect(nativeModule.requestPermission).not.toHaveBeenCalled();
  });

  test('converts a record to a workout', async () => {
    stubPage([createRecord()]);
    expect(await healthSource.readWorkouts(SINCE)).toEqual([
      {
        id: 'record-1',
        sourceId: 'com.example.watch',
        title: 'Run',
        startedAt: Date.parse('2026-03-02T06:00:00.000Z'),
        endedAt: Date.parse('2026-03-02T06:30:15.250Z'),
        pausedSeconds: 0,
      },
    ]);
  });

  test.each([
    ['PAUSE', 900],
    ['REST', 0],
  ])('converts 15 minutes of %s segments to %d pausedSeconds', async (typeName, expected) => {
    const segmentType = ExerciseSegmentType[typeName];
    const segments = [
      { startTime: '2026-03-02T06:05:00Z', endTime: '2026-03-02T06:15:00Z', repetitions: 0, segmentType },
      { startTime: '2026-03-02T06:20:00Z', endTime: '2026-03-02T06:25:00Z', repetitions: 0, segmentType },
    ];
    stubPage([createRecord({ segments })]);
    const [workout] = await healthSource.readWorkouts(SINCE);
    expect(workout.pausedSeconds).toBe(expected);
  });

  test('truncates nanoseconds to milliseconds', async () => {
    stubPage([createRecord({ startTime: '2026-03-02T06:00:00.123456789Z' })]);
    const [workout] = await healthSource.readWorkouts(SINCE);
    expect(workout.startedAt).toBe(Date.parse('2026-03-02T06:00:00.123Z'));
  });

  test.each([
    ['YOGA', 'Yoga'],
    ['RUNNING_TREADMILL', 'Run'],
    ['FENCING', 'Workout'],
  ])('maps exerciseType %s to the title %s', async (typeName, expected) => {
    stubPage([createRecord({ exerciseType: ExerciseType[typeName] })]);
    const [workout] = await healthSource.readWorkouts(SINCE);
    expect(workout.title).toBe(expected);
  });

  test('returns the records of every page', async () => {
    stubPage([createRecord({ id: 'a' }), createRecord({ id: 'b' })], 'token-2');
    stubPage([createRecord({ id: 'c' })], 'token-3');
    stubPage([createRecord({ id: 'd' })]);
    const workouts = await healthSource.readWorkouts(SINCE);
    expect(workouts.map(({ id }) => id)).toEqual(['a', 'b', 'c', 'd']);
  });

  test('requests each page with the start time and the previous pageToken', async () => {
    stubPage([createRecord()], 'token-2');
    await healthSource.readWorkouts(SINCE);
    const timeRangeFilter = { operator: 'after', startTime: '2026-03-01T00:00:00.000Z' };
    expect(nativeModule.readRecords.mock.calls).toEqual([
      ['ExerciseSession', { timeRangeFilter }],
      ['ExerciseSession', { timeRangeFilter, pageToken: 'token-2' }],
    ]);
  });

  test('stops at an empty pageToken', async () => {
    stubPage([createRecord()], '');
    await healthSource.readWorkouts(SINCE);
    expect(nativeModule.readRecords).toHaveBeenCalledTimes(1);
  });

  test('rejects when the permission was revoked', async () => {
    const error = createNativeError('PERMISSION_ERROR', 'Caller lacks READ_EXERCISE');
    nativeModule.readRecords.mockRejectedValue(error);
    await expect(healthSource.readWorkouts(SINCE)).rejects.toBe(error);
  });

  test('rejects when a later page fails', async () => {
    const error = createNativeError('UNDERLYING_ERROR', 'Binder transaction failed');
    stubPage([createRecord()], 'token-2');
    nativeModule.readRecords.mockRejectedValueOnce(error);
    await expect(healthSource.readWorkouts(SINCE)).rejects.toBe(error);
  });

  test('rejects a record without metadata', async () => {
    stubPage([createRecord({ metadata: undefined })]);
    await expect(healthSource.readWorkouts(SINCE)).rejects.toThrow('metadata.id');
  });
});
