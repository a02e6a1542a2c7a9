import { NativeModules } from 'react-native';
import type { HKErrorResponse, HKWorkoutQueriedSampleType } from 'react-native-health';

export type WorkoutSample = Pick<
  HKWorkoutQueriedSampleType,
  'id' | 'sourceId' | 'activityName' | 'start' | 'end'
>;

/** `duration` is in seconds, and excludes the time between pause and resume events. */
type WorkoutDuration = Pick<HKWorkoutQueriedSampleType, 'id' | 'duration'>;

type NativeCallback<Result> = (error: HKErrorResponse | null, result: Result) => void;

/** Follows the Objective-C source. The package's typings declare errors as strings, but they are objects. */
interface HealthKitModule {
  isAvailable(callback: NativeCallback<boolean>): void;
  initHealthKit(
    options: { permissions: { read: ['Workout']; write: [] } },
    callback: NativeCallback<true>,
  ): void;
  getSamples(
    options: { type: 'Workout'; startDate: string },
    callback: NativeCallback<WorkoutSample[]>,
  ): void;
  getAnchoredWorkouts(
    options: { startDate: string },
    callback: NativeCallback<{ data: WorkoutDuration[] }>,
  ): void;
}

/** The package's default export is an `Object.assign` copy, which has no methods on the New Architecture. */
function getNativeModule(): HealthKitModule {
  return NativeModules.AppleHealthKit;
}

function callNativeMethod<Result>(invokeMethod: (callback: NativeCallback<Result>) => void): Promise<Result> {
  return new Promise((resolve, reject) => {
    invokeMethod((error, result) => (error ? reject(new Error(error.message)) : resolve(result)));
  });
}

export function isHealthKitAvailable(): Promise<boolean> {
  return callNativeMethod((callback) => getNativeModule().isAvailable(callback));
}

/** Resolves whether read access is granted or denied: HealthKit does not disclose which. */
export async function requestWorkoutAuthorization(): Promise<void> {
  await callNativeMethod((callback) =>
    getNativeModule().initHealthKit({ permissions: { read: ['Workout'], write: [] } }, callback),
  );
}

/** Returns all matches in one response, since no `limit` is set, and needs no prior `initHealthKit` call. */
export function queryWorkoutSamples(since: Date): Promise<WorkoutSample[]> {
  return callNativeMethod((callback) =>
    getNativeModule().getSamples({ type: 'Workout', startDate: since.toISOString() }, callback),
  );
}

/** Only `getAnchoredWorkouts` reports `duration`, and it omits every workout whose `metadata` is nil. */
export async function queryWorkoutDurations(since: Date): Promise<WorkoutDuration[]> {
  const { data } = await callNativeMethod<{ data: WorkoutDuration[] }>((callback) =>
    getNativeModule().getAnchoredWorkouts({ startDate: since.toISOString() }, callback),
  );
  return data;
}
