import { addDays, getWeekStart, type DateKey } from '../dates';
import { getDigest } from '../member/history';
import type { Summary } from '../member/types';
import { getAllTimePoints, getWeekPoints } from '../rewards/points';
import { getLatestOpenedDate } from '../schedule/horizon';

export const LEADERBOARD_SIZE = 50;

export interface Person {
  displayName: string;
  photoId: string | null;
}

/** Stored at `leaderboard/{userId}`. It names no program, since a program can reveal a pregnancy. */
export interface LeaderboardRow extends Person {
  allTimePoints: number;
  /** By week start. It has two weeks, since it is still Sunday for some members when it is Monday for her. */
  weekPoints: Record<DateKey, number>;
  /** Only on the copy at `programs/{programId}/peers/{userId}`, and only until that date has passed. */
  lastTrainedDate?: DateKey | null;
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

export function isVisibleToPeers({ profile }: Summary): boolean {
  return (
    profile.leaderboardVisible && (profile.pregnancyStatus === 'none' || profile.isVisibleToPregnancyPeers)
  );
}

/** Her rows by the path of their collection. Empty for a hidden member. */
export function getPublicRows(summary: Summary): Record<string, LeaderboardRow> {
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
  if (!isVisibleToPeers(summary)) return { [getBoardPath(null)]: row };

  const latestDate = getLatestOpenedDate(summary);
  const lastTrainedDate = getDigest(summary, latestDate).workoutCount > 0 ? latestDate : null;
  return {
    [getBoardPath(null)]: row,
    [getBoardPath(summary.enrollment.programId)]: { ...row, lastTrainedDate },
  };
}

/** Adds points and ranks to `rows`. Ties share a rank, and the next rank skips past them. */
export function rankRows<Row extends LeaderboardRow>(rows: Row[], weekStart: DateKey | null) {
  const scored = rows.map((row) => ({
    ...row,
    points: weekStart ? (row.weekPoints[weekStart] ?? 0) : row.allTimePoints,
  }));
  return scored.map((row) => ({
    ...row,
    rank: 1 + scored.filter((other) => other.points > row.points).length,
  }));
}

/** A peer east of the viewer can be a date ahead. */
export function hasTrainedToday(row: LeaderboardRow, today: DateKey): boolean {
  return (row.lastTrainedDate ?? '') >= today;
}
