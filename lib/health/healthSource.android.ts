import { parseISO } from 'date-fns/parseISO';
import * as HealthConnect from 'react-native-health-connect';

import { sumBy } from '@/domain/collections';
import { SECOND_MS } from '@/domain/dates';
import type { HealthWorkout } from '@/domain/health/imports';
import type { HealthPermission, HealthSource } from '@/types/health';

import { getActivityTitle, type WatchActivity } from './activityTitle';

const { ExerciseSegmentType, ExerciseType, SdkAvailabilityStatus } = HealthConnect;

const RECORD_TYPE = 'ExerciseSession';

const ACTIVITY_BY_EXERCISE_TYPE: Record<number, WatchActivity> = {
  [ExerciseType.BIKING]: 'cycling',
  [ExerciseType.BIKING_STATIONARY]: 'cycling',
  [ExerciseType.BOXING]: 'boxing',
  [ExerciseType.CALISTHENICS]: 'strength',
  [ExerciseType.DANCING]: 'dance',
  [ExerciseType.ELLIPTICAL]: 'elliptical',
  [ExerciseType.HIGH_INTENSITY_INTERVAL_TRAINING]: 'hiit',
  [ExerciseType.HIKING]: 'hike',
  [ExerciseType.PILATES]: 'pilates',
  [ExerciseType.ROWING]: 'rowing',
  [ExerciseType.ROWING_MACHINE]: 'rowing',
  [ExerciseType.RUNNING]: 'run',
  [ExerciseType.RUNNING_TREADMILL]: 'run',
  [ExerciseType.STAIR_CLIMBING]: 'stairs',
  [ExerciseType.STAIR_CLIMBING_MACHINE]: 'stairs',
  [ExerciseType.STRENGTH_TRAINING]: 'strength',
  [ExerciseType.STRETCHING]: 'stretch',
  [ExerciseType.SWIMMING_OPEN_WATER]: 'swim',
  [ExerciseType.SWIMMING_POOL]: 'swim',
  [ExerciseType.TENNIS]: 'tennis',
  [ExerciseType.WALKING]: 'walk',
  [ExerciseType.WEIGHTLIFTING]: 'strength',
  [ExerciseType.YOGA]: 'yoga',
};

type SessionRecord = HealthConnect.RecordResult<typeof RECORD_TYPE>;

/** `Instant.toString` emits up to 9 fractional digits, and `Date.parse` is specified only for 3. */
function parseInstant(text: string): number {
  return parseISO(text).getTime();
}

/** A `REST` segment is part of the workout, as a rest in the app's own player is. */
function sumPausedSeconds({ segments = [] }: SessionRecord): number {
  const pauses = segments.filter(({ segmentType }) => segmentType === ExerciseSegmentType.PAUSE);
  return Math.round(
    sumBy(pauses, (pause) => parseInstant(pause.endTime) - parseInstant(pause.startTime)) / SECOND_MS,
  );
}

function convertRecord(record: SessionRecord): HealthWorkout {
  const { id, dataOrigin } = record.metadata ?? {};
  if (id === undefined || dataOrigin === undefined) {
    throw new Error(`${RECORD_TYPE} record is missing metadata.id or metadata.dataOrigin`);
  }
  return {
    id,
    sourceId: dataOrigin,
    title: getActivityTitle(ACTIVITY_BY_EXERCISE_TYPE[record.exerciseType]),
    startedAt: parseInstant(record.startTime),
    endedAt: parseInstant(record.endTime),
    pausedSeconds: sumPausedSeconds(record),
  };
}

async function resolvePermission(
  listGrantedPermissions: () => Promise<{ accessType: string; recordType: string }[]>,
): Promise<HealthPermission> {
  if ((await HealthConnect.getSdkStatus()) !== SdkAvailabilityStatus.SDK_AVAILABLE) return 'unavailable';
  await HealthConnect.initialize();
  const isGranted = (await listGrantedPermissions()).some(
    ({ accessType, recordType }) => accessType === 'read' && recordType === RECORD_TYPE,
  );
  return isGranted ? 'granted' : 'denied';
}

export const healthSource: HealthSource = {
  requestPermission: () =>
    resolvePermission(() =>
      HealthConnect.requestPermission([{ accessType: 'read', recordType: RECORD_TYPE }]),
    ),

  getPermission: () => resolvePermission(HealthConnect.getGrantedPermissions),

  async readWorkouts(since) {
    // The permission persists across process restarts, but the native client does not.
    await HealthConnect.initialize();
    const workouts: HealthWorkout[] = [];
    let pageToken: string | undefined;
    do {
      const page = await HealthConnect.readRecords(RECORD_TYPE, {
        timeRangeFilter: { operator: 'after', startTime: since.toISOString() },
        pageToken,
      });
      workouts.push(...page.records.map(convertRecord));
      pageToken = page.pageToken;
    } while (pageToken);
    return workouts;
  },
};
