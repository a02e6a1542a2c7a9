import type { WorkoutStyle } from '../catalog/vocabulary';
import { listUnique } from '../collections';
import { FORMAT_VERSION } from '../limits';
import type { Day, DayDigest, Member, Summary } from './types';
import type { ProgressYear } from '../progress/types';

/** `revision` grows with each server write for a member, so a device can ask for what changed since its own. */
interface StoredFields {
  formatVersion: number;
  revision: number;
}

export type StoredDay = Day & StoredFields;
export type StoredProgressYear = ProgressYear & StoredFields;

export interface StoredSummary extends Omit<Summary, 'history'>, StoredFields {
  /** JSON of `EncodedDigest[]`: about 25 bytes a day, where Firestore maps would take over 300. */
  history: string;
  /** The styles and habit ids that `history` refers to by index. */
  historyKeys: string[];
  /** The revision at which a progress year last changed. */
  progressRevision: number;
}

type FullDigest = [
  workoutCount: number,
  workoutMinutes: number,
  meditationCount: number,
  mealCount: number,
  plannedWorkoutCount: number,
  plannedWorkoutDoneCount: number,
  styleIndexes: number[],
  habitIndexes: number[],
  ...efforts: number[],
];

/** A day whose workout fields are all zero or empty. */
type RestDayDigest = [meditationCount: number, mealCount: number, habitIndexes: number[]];

type EncodedDigest = FullDigest | RestDayDigest;

function isRestDay(digest: DayDigest): boolean {
  return [
    digest.workoutCount,
    digest.workoutMinutes,
    digest.plannedWorkoutCount,
    digest.plannedWorkoutDoneCount,
    digest.styles.length,
    digest.efforts.length,
  ].every((count) => count === 0);
}

function encodeDigest(digest: DayDigest, keys: string[]): EncodedDigest {
  const habitIndexes = digest.habitIds.map((habitId) => keys.indexOf(habitId));
  if (isRestDay(digest)) return [digest.meditationCount, digest.mealCount, habitIndexes];
  return [
    digest.workoutCount,
    digest.workoutMinutes,
    digest.meditationCount,
    digest.mealCount,
    digest.plannedWorkoutCount,
    digest.plannedWorkoutDoneCount,
    digest.styles.map((style) => keys.indexOf(style)),
    habitIndexes,
    ...digest.efforts,
  ];
}

function isRestDayDigest(encoded: EncodedDigest): encoded is RestDayDigest {
  return encoded.length === 3;
}

function expandDigest(encoded: EncodedDigest): FullDigest {
  if (!isRestDayDigest(encoded)) return encoded;
  const [meditationCount, mealCount, habitIndexes] = encoded;
  return [0, 0, meditationCount, mealCount, 0, 0, [], habitIndexes];
}

function decodeDigest(encoded: FullDigest, keys: string[]): DayDigest {
  return {
    workoutCount: encoded[0],
    workoutMinutes: encoded[1],
    meditationCount: encoded[2],
    mealCount: encoded[3],
    plannedWorkoutCount: encoded[4],
    plannedWorkoutDoneCount: encoded[5],
    styles: encoded[6].map((index) => keys[index] as WorkoutStyle),
    habitIds: encoded[7].map((index) => keys[index] as string),
    efforts: encoded.slice(8) as number[],
  };
}

export function encodeSummary(summary: Summary, revision: number, progressRevision: number): StoredSummary {
  const historyKeys = listUnique(summary.history.flatMap((digest) => [...digest.styles, ...digest.habitIds]));
  const history = JSON.stringify(summary.history.map((digest) => encodeDigest(digest, historyKeys)));
  return encodeDocument({ ...summary, history, historyKeys, progressRevision }, revision);
}

export function decodeSummary(stored: StoredSummary): Summary {
  const { formatVersion, revision, progressRevision, history, historyKeys, ...fields } = stored;
  const digests: EncodedDigest[] = JSON.parse(history);
  return { ...fields, history: digests.map((digest) => decodeDigest(expandDigest(digest), historyKeys)) };
}

export function encodeDocument<Content>(content: Content, revision: number): Content & StoredFields {
  return { ...content, formatVersion: FORMAT_VERSION, revision };
}

export function decodeMember(summary: Summary, days: StoredDay[], progress: StoredProgressYear[]): Member {
  return {
    summary,
    days: Object.fromEntries(days.map(({ formatVersion, revision, ...day }) => [day.date, day])),
    progress: Object.fromEntries(
      progress.map(({ formatVersion, revision, ...content }) => [content.year, content]),
    ),
  };
}
