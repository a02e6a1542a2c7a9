import type { WorkoutLog } from '../activity/types';
import type { Catalog } from '../catalog/catalog';
import type { Workout } from '../catalog/schema';
import { listUnique } from '../collections';
import type { Member } from '../member/types';
import { getTrainedMinutes, hasSkippedMuch, type PlayerSession } from '../player/session';

/** The master class that `log` records, or undefined for any other log. */
export function findLoggedMasterClass(log: WorkoutLog, catalog: Catalog): Workout | undefined {
  const workout = log.workoutId === null ? undefined : catalog.workouts.find(log.workoutId);
  return workout?.isMasterClass ? workout : undefined;
}

/** The master classes that her loaded logs show as watched and her summary lacks. Version 1.0 stores only logs. */
export function listUnmarkedMasterClassIds({ summary, days }: Member, catalog: Catalog): string[] {
  const loggedIds = Object.values(days)
    .flatMap((day) => day.workoutLogs)
    .flatMap((log) => {
      const masterClass = findLoggedMasterClass(log, catalog);
      return masterClass && !hasSkippedMuch(log.minutes, masterClass.minutes) ? [masterClass.id] : [];
    });
  return listUnique(loggedIds).filter((id) => !summary.watchedMasterClassIds.includes(id));
}

export function listWatchedMasterClassIds(member: Member, catalog: Catalog): string[] {
  return [...member.summary.watchedMasterClassIds, ...listUnmarkedMasterClassIds(member, catalog)];
}

/** The minutes that `session` played, and whether it reached the end or played most of `masterClass`. */
export function getMasterClassResult(session: PlayerSession, masterClass: Workout) {
  const minutes = getTrainedMinutes(session, masterClass);
  return {
    minutes,
    isWatched: session.status === 'finished' || !hasSkippedMuch(minutes, masterClass.minutes),
  };
}
