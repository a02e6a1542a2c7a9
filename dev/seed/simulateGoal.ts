import { addDays, type DateKey } from '@/domain/dates';
import { createSaveGoalAction, getGoalDraft, listGoalLifts } from '@/domain/goal/draft';
import type { GoalKind, GoalSettings } from '@/domain/goal/schema';

import { logProgressEntry, type Simulation } from './simulateDay';

const GOAL_DAYS = 16 * 7;
const TARGET_WORKOUT_COUNT = 50;
const LIFT_INCREASE_KG = 4;
/** In kg or cm. */
const MEASURE_DECREASE = 3;
const HEIGHT_CM = 165;

function createGoalSettings({ catalog, recorder }: Simulation, kind: GoalKind, date: DateKey): GoalSettings {
  const member = recorder.getMember();
  const targetDate = addDays(date, GOAL_DAYS);
  if (kind === 'lift') {
    const [move] = listGoalLifts(member, date, catalog);
    if (!move) throw new Error('goalKind "lift" needs answers whose equipment or places include weights.');
    const subject = { kind, moveId: move.id };
    const currentValue =
      getGoalDraft(member, subject, date).currentValue ?? move.progression?.startWeightKg ?? 0;
    return { ...subject, currentValue, targetValue: currentValue + LIFT_INCREASE_KG, targetDate };
  }

  const currentValue = getGoalDraft(member, { kind }, date).currentValue ?? 0;
  if (kind === 'workouts') return { kind, currentValue, targetValue: TARGET_WORKOUT_COUNT, targetDate };
  const fields = { currentValue, targetValue: Math.round(currentValue - MEASURE_DECREASE), targetDate };
  return kind === 'weightKg' ? { ...fields, kind, heightCm: HEIGHT_CM } : { ...fields, kind };
}

/** Logs her measures, then records a goal of `kind` that starts from them. */
export function simulateGoal(simulation: Simulation, kind: GoalKind, date: DateKey): void {
  const { recorder } = simulation;
  logProgressEntry(simulation, date);
  recorder.recordAction(
    createSaveGoalAction(recorder.getMember(), createGoalSettings(simulation, kind, date), date),
  );
}
