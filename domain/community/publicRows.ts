import { addDays, getDateEndInstant, getWeekStart, MINUTE_MS, type DateKey } from '../dates';
import { createSharedWeek } from './sharedWeek';
import { getDigest } from '../member/history';
import type { Summary } from '../member/types';
import { GENTLE_PROGRAM_ID } from '../pregnancy/gentlePlan';
import { getAllTimePoints, getWeekPoints } from '../rewards/points';
import { getLatestOpenedDate } from '../schedule/horizon';

export const LEADERBOARD_SIZE = 50;

/** Firestore has no listener for a count, so a rank or a number of peers on screen is counted again this often. */
export const RECOUNT_INTERVAL_MS = MINUTE_MS;

export interface Person {
  displayName: string;
  photoId: string | null;
}

/** Stored at `leaderboard/{userId}`. It names no program, since a program can reveal a pregnancy. */
export interface LeaderboardRow extends Person {
  allTimePoints: number;
  /** By week start. It has two weeks, since it is still Sunday for some members when it is Monday for her. */
  weekPoints: Record<DateKey, number>;
}

/** Stored at `programs/{programId}/peers/{userId}`. Both fields are null unless she has trained on her own today. */
export interface PeerRow extends LeaderboardRow {
  /** Orders the list, in a version 1 app too. */
  lastTrainedDate: DateKey | null;
  /** The instant at which `lastTrainedDate` ends in her zone. */
  trainedUntil: number | null;
}

/** `programId` is null for the global board, and `weekStart` for all time. */
export interface Board {
  programId: string | null;
  weekStart: DateKey | null;
}

export function getBoardPath(programId: string | null): string {
  return programId ? `programs/${programId}/peers` : 'leaderboard';
}

export function toPerson({ displayName, photoId }: Person): Person {
  return { displayName, photoId };
}

/** The program whose peer list holds her row: her ordinary one, until she chooses to show her own. The gentle plan has no list. */
export function findPeerProgramId({ profile, enrollment, ordinaryEnrollment }: Summary): string | undefined {
  const showsOwnProgram = profile.isVisibleToPregnancyPeers && enrollment.programId !== GENTLE_PROGRAM_ID;
  return showsOwnProgram ? enrollment.programId : ordinaryEnrollment?.programId;
}

function toPeerRow(row: LeaderboardRow, summary: Summary): PeerRow {
  const date = getLatestOpenedDate(summary);
  if (getDigest(summary, date).workoutCount === 0)
    return { ...row, lastTrainedDate: null, trainedUntil: null };
  return {
    ...row,
    lastTrainedDate: date,
    trainedUntil: getDateEndInstant(date, summary.profile.utcOffsetMinutes),
  };
}

/** Her rows by the path of their collection. Empty for a hidden member. */
export function getPublicRows(summary: Summary): Record<string, LeaderboardRow | PeerRow> {
  if (!summary.profile.leaderboardVisible) return {};
  const latestWeekStart = getWeekStart(getLatestOpenedDate(summary));
  const weeks = [addDays(latestWeekStart, -7), latestWeekStart].map(
    (weekStart) => [weekStart, getWeekPoints(summary, weekStart)] as const,
  );
  const row = {
    ...toPerson(summary.profile),
    allTimePoints: getAllTimePoints(summary),
    weekPoints: Object.fromEntries(weeks.filter(([, points]) => points > 0)),
  };
  const peerProgramId = findPeerProgramId(summary);
  if (!peerProgramId) return { [getBoardPath(null)]: row };
  return { [getBoardPath(null)]: row, [getBoardPath(peerProgramId)]: toPeerRow(row, summary) };
}

/** Every document that is derived from her summary for other members to read, by the path of its collection. */
export function getPublicDocuments(summary: Summary): Record<string, object> {
  const rows = getPublicRows(summary);
  return summary.profile.isWeekShared ? { ...rows, sharedWeeks: createSharedWeek(summary) } : rows;
}

export function getRowPoints(row: LeaderboardRow, weekStart: DateKey | null): number {
  return weekStart ? (row.weekPoints[weekStart] ?? 0) : row.allTimePoints;
}

/** Adds points and ranks to `rows`. Ties share a rank, and the next rank skips past them. */
export function rankRows<Row extends LeaderboardRow>(rows: Row[], weekStart: DateKey | null) {
  const scored = rows.map((row) => ({ ...row, points: getRowPoints(row, weekStart) }));
  return scored.map((row) => ({
    ...row,
    rank: 1 + scored.filter((other) => other.points > row.points).length,
  }));
}

/** Goes by the peer's own day, wherever the viewer is. */
export function hasTrainedToday({ trainedUntil }: PeerRow, now: number): boolean {
  return trainedUntil !== null && trainedUntil > now;
}
