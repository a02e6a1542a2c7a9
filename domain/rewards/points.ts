import { sumBy } from '../collections';
import { listWeekDates, type DateKey } from '../dates';
import { getDigest } from '../member/history';
import type { DayDigest, Summary } from '../member/types';

export const DAILY_POINTS_CAP = 200;
export const POINTS_PER_MEDITATION = 5;
export const POINTS_PER_HABIT = 2;

export function getPointsBreakdown(digest: DayDigest) {
  const workouts = digest.workoutMinutes;
  const meditations = digest.meditationCount * POINTS_PER_MEDITATION;
  const habits = digest.habitIds.length * POINTS_PER_HABIT;
  const uncapped = workouts + meditations + habits;
  return { workouts, meditations, habits, uncapped, total: Math.min(DAILY_POINTS_CAP, uncapped) };
}

export function getDayPoints(digest: DayDigest): number {
  return getPointsBreakdown(digest).total;
}

/** The part of the day's points that a log of `minutes` added, which is less than `minutes` at the cap. */
export function getPointsFromLog(digest: DayDigest, minutes: number): number {
  return getDayPoints(digest) - getDayPoints({ ...digest, workoutMinutes: digest.workoutMinutes - minutes });
}

/** The points of the Monday-to-Sunday week that contains `date`. */
export function getWeekPoints(summary: Summary, date: DateKey): number {
  return sumBy(listWeekDates(date), (weekDate) => getDayPoints(getDigest(summary, weekDate)));
}

export function getAllTimePoints(summary: Summary): number {
  return sumBy(summary.history, getDayPoints);
}
