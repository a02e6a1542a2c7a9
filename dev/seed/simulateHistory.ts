import type { Action, ActionPayload } from '@/domain/actions/schema';
import type { Catalog } from '@/domain/catalog/catalog';
import { addDays, getWeekdayIndex, type DateKey } from '@/domain/dates';
import type { GoalKind } from '@/domain/goal/schema';
import { MAX_ACTIONS_PER_BATCH } from '@/domain/limits';
import type { OnboardingAnswers } from '@/domain/member/profile';
import type { Member } from '@/domain/member/types';

import { createActionRecorder } from './actionRecorder';
import { createSeededRandom } from './seededRandom';
import { logProgressEntry, simulateDay, type Simulation } from './simulateDay';
import { simulateGoal } from './simulateGoal';
import type { Credentials } from '../backend/authClient';
import type { Backend } from '../backend/createBackend';

const SATURDAY_INDEX = 5;
const WEEKEND_ADHERENCE = 0.55;

interface Absence {
  /** Where the absence starts, as a fraction of the history's length. */
  startFraction: number;
  dayCount: number;
}

const MISSED_DAYS: Absence = { startFraction: 0.3, dayCount: 4 };
const PAUSED_DAYS: Absence = { startFraction: 0.6, dayCount: 5 };
/** A shorter history has no room for both absences with active days around them. */
const MIN_DAYS_FOR_ABSENCES = 21;
const MAX_GOAL_AGE_DAYS = 56;

export interface HistoryOptions {
  catalog: Catalog;
  answers: OnboardingAnswers;
  /** She joins `dayCount` days before `today`, and her last action is on the day before `today`. */
  dayCount: number;
  today: DateKey;
  /** An IANA time zone. */
  zone: string;
  /** `daily` has an activity and a progress entry every day. `human` has weaker weekends and, from 21 days, missed days and a pause. */
  pattern: 'daily' | 'human';
  /** She sets a goal of this kind eight weeks before the history ends, or on her first day. */
  goalKind?: GoalKind;
  seed: number;
  /** Recorded right after onboarding. */
  setupActions?: ActionPayload[];
}

export type HistoryEnvironment = Pick<HistoryOptions, 'catalog' | 'today' | 'zone'>;

export interface History {
  actions: Action[];
  /** The result of `actions`. */
  member: Member;
}

function isAbsent(absence: Absence, dayIndex: number, { pattern, dayCount }: HistoryOptions): boolean {
  if (pattern === 'daily' || dayCount < MIN_DAYS_FOR_ABSENCES) return false;
  const startIndex = Math.floor(dayCount * absence.startFraction);
  return dayIndex >= startIndex && dayIndex < startIndex + absence.dayCount;
}

/** Records her onboarding and `setupActions`, `dayCount` days before `today`. */
export function startSimulation(options: Omit<HistoryOptions, 'pattern'>): Simulation {
  const { catalog, answers, dayCount, today, zone, seed, setupActions = [] } = options;
  const recorder = createActionRecorder(catalog, zone, `simulated-${seed}`);
  recorder.advanceClockTo(addDays(today, -dayCount), '06:30');
  recorder.recordAction({ type: 'completeOnboarding', answers });
  recorder.recordAction({ type: 'updateProfile', changes: { hasSeenSafetyAdvice: true } });
  for (const payload of setupActions) recorder.recordAction(payload);
  return { catalog, recorder, random: createSeededRandom(seed) };
}

/** Generates a member's actions from onboarding onwards. Equal `options` give equal actions. */
export function simulateHistory(options: HistoryOptions): History {
  const { dayCount, today, pattern } = options;
  const simulation = startSimulation(options);
  const { recorder } = simulation;
  const joinedDate = addDays(today, -dayCount);

  for (let dayIndex = 0; dayIndex < dayCount; dayIndex++) {
    const date = addDays(joinedDate, dayIndex);
    const isPaused = isAbsent(PAUSED_DAYS, dayIndex, options);
    if (isPaused !== isAbsent(PAUSED_DAYS, dayIndex - 1, options)) {
      recorder.advanceClockTo(date, '06:30');
      recorder.recordAction({ type: 'setPaused', isPaused });
    }
    if (options.goalKind && dayIndex === Math.max(0, dayCount - MAX_GOAL_AGE_DAYS)) {
      recorder.advanceClockTo(date, '06:45');
      simulateGoal(simulation, options.goalKind, date);
    }
    if (isPaused || isAbsent(MISSED_DAYS, dayIndex, options)) continue;

    const isWeekend = getWeekdayIndex(date) >= SATURDAY_INDEX;
    simulateDay(simulation, date, pattern === 'human' && isWeekend ? WEEKEND_ADHERENCE : 1);
    if (pattern === 'daily' || dayIndex % 7 === 0) logProgressEntry(simulation, date);
  }
  return { actions: recorder.actions, member: recorder.getMember() };
}

/**
 * Sends `actions` through `syncActions` with the caller's server clock at the time of each batch, then resets
 * that clock. The user must not have called the server before. Throws if an action is refused.
 */
export async function sendHistory(
  backend: Backend,
  credentials: Credentials,
  actions: Action[],
): Promise<void> {
  async function sendBatch(batch: Action[]): Promise<void> {
    await backend.setServerClock(credentials.userId, Math.max(...batch.map((action) => action.at)));
    const { refusals } = await backend.sendActions(credentials, batch);
    if (refusals.length > 0) {
      throw new Error(
        `syncActions refused the history of ${credentials.userId}: ${JSON.stringify(refusals)}`,
      );
    }
  }

  try {
    // The first call sets the account's `createdAt`, and the server refuses actions from before it.
    await sendBatch(actions.slice(0, 1));
    for (let index = 1; index < actions.length; index += MAX_ACTIONS_PER_BATCH) {
      await sendBatch(actions.slice(index, index + MAX_ACTIONS_PER_BATCH));
    }
  } finally {
    await backend.resetServerClock(credentials.userId);
  }
}
