import { listExercises, type Catalog } from '../catalog/catalog';
import type { Move } from '../catalog/schema';
import { REGIONS_BY_AREA } from '../catalog/vocabulary';
import { rankByScore, sumBy } from '../collections';
import { countDaysBetween, type DateKey } from '../dates';
import type { ProgressionContext } from './context';
import { isWeightedLoadKind } from './load';
import type { ProgressiveMove } from './types';
import { isLimitedToOwnedWeights } from './weightScale';
import { findBirthDate } from '../pregnancy/stage';
import { findSessionEffort, listMoveSessions, listSetLogs } from '../sets/history';
import type { LoggedSet, MoveSession } from '../sets/types';

export const RESTART_AFTER_DAYS = 56;

/** One session of a move. `weightKg` is its working weight, and `amount` the mean at that weight, rounded down. */
export interface SessionResult extends LoggedSet {
  date: DateKey;
  /** The lowest amount of any set. */
  lowestAmount: number;
}

/** All that the progression rules read of her sessions of one move. */
export interface MoveHistory {
  last: SessionResult;
  previous: SessionResult | undefined;
  hasSkippedSets: boolean;
  lastEffort: number | null;
  daysSinceLast: number;
  /** The longest interval since `last` without a session that maintains the move. */
  longestBreakDays: number;
  hasGivenBirthSince: boolean;
}

/** The most frequent weight of `sets`. Of two equally frequent weights, the later one. */
function getWorkingWeight(sets: LoggedSet[]): number | null {
  const weightsKg = sets.map(({ weightKg }) => weightKg).reverse();
  return (
    rankByScore(weightsKg, (weightKg) => weightsKg.filter((otherKg) => otherKg === weightKg).length)[0] ??
    null
  );
}

function summarizeSession({ date, sets }: MoveSession): SessionResult {
  const weightKg = getWorkingWeight(sets);
  const workingSets = sets.filter((set) => set.weightKg === weightKg);
  return {
    date,
    weightKg,
    amount: Math.floor(sumBy(workingSets, ({ amount }) => amount) / workingSets.length),
    lowestAmount: Math.min(...sets.map(({ amount }) => amount)),
  };
}

/** For a move that replaced another, this is the lowest set count among the workout's own moves. */
function countPlannedSets({ workoutId, moveId }: MoveSession, catalog: Catalog): number {
  const setMoveIds = listExercises(catalog, workoutId)
    .filter(({ section, side }) => section === 'main' && side !== 'left')
    .map((exercise) => exercise.moveId);
  const countSets = (id: string) => setMoveIds.filter((otherId) => otherId === id).length;
  const isReplacement = setMoveIds.length > 0 && !setMoveIds.includes(moveId);
  return isReplacement ? Math.min(...setMoveIds.map(countSets)) : countSets(moveId);
}

/** True if `other` trains a body region of `move`, with a weight if `move` has one. */
function isMaintainedBy(move: Move, other: Move | undefined): boolean {
  if (!other) return false;
  const listRegions = ({ bodyAreas }: Move) => bodyAreas.flatMap((area) => REGIONS_BY_AREA[area]);
  const hasWeight = ({ progression }: Move) => isWeightedLoadKind(progression?.loadKind);
  const sharesRegion = listRegions(other).some((region) => listRegions(move).includes(region));
  return sharesRegion && (hasWeight(other) || !hasWeight(move));
}

function getLongestBreakDays(move: Move, lastDate: DateKey, context: ProgressionContext): number {
  const { member, catalog, date } = context;
  const trainingDates = listSetLogs(member.progress)
    .filter((log) => log.date > lastDate && log.date <= date)
    .filter((log) => log.moves.some(({ moveId }) => isMaintainedBy(move, catalog.moves.find(moveId))))
    .map((log) => log.date);
  const intervals = [lastDate, ...trainingDates].map((startDate, index) =>
    countDaysBetween(startDate, trainingDates[index] ?? date),
  );
  return Math.max(...intervals);
}

export function isSelfPacedSession({ workoutId }: MoveSession, catalog: Catalog): boolean {
  return catalog.workouts.find(workoutId)?.pacing === 'selfPaced';
}

/** Her sessions of `move` up to the context's date, oldest first. A circuit fixes a hold's length, so it is left out. */
export function listPastSessions(move: ProgressiveMove, context: ProgressionContext): MoveSession[] {
  return listMoveSessions(context.member.progress, move.id)
    .filter(({ date, measure }) => date <= context.date && measure === move.progression.measure)
    .filter((session) => session.measure === 'reps' || isSelfPacedSession(session, context.catalog));
}

/** Home and gym progress separately while she uses both, so that her own weights do not cap those at the gym. */
function listComparableSessions(move: ProgressiveMove, context: ProgressionContext): MoveSession[] {
  const isLimitedIn = (workoutId: string) =>
    isLimitedToOwnedWeights(move.progression.loadKind, { ...context, workoutId });
  const sessions = listPastSessions(move, context);
  const samePlaceSessions = sessions
    .filter(({ date }) => countDaysBetween(date, context.date) < RESTART_AFTER_DAYS)
    .filter(({ workoutId }) => isLimitedIn(workoutId) === isLimitedIn(context.workoutId));
  return samePlaceSessions.length > 0 ? samePlaceSessions : sessions;
}

/** Undefined before her first session of `move`. */
export function findMoveHistory(move: ProgressiveMove, context: ProgressionContext): MoveHistory | undefined {
  const { member, catalog, date } = context;
  const sessions = listComparableSessions(move, context);
  const [last, previous] = [sessions.at(-1), sessions.at(-2)];
  if (!last) return undefined;
  const birthDate = findBirthDate(member.summary);
  return {
    last: summarizeSession(last),
    previous: previous && summarizeSession(previous),
    hasSkippedSets: last.sets.length < countPlannedSets(last, catalog),
    lastEffort: findSessionEffort(member, last),
    daysSinceLast: countDaysBetween(last.date, date),
    longestBreakDays: getLongestBreakDays(move, last.date, context),
    hasGivenBirthSince: birthDate !== null && last.date <= birthDate,
  };
}
