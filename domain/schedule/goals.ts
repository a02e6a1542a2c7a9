import type { Program } from '../catalog/schema';
import type { Goal, WorkoutPurpose } from '../catalog/vocabulary';
import { rankByScore } from '../collections';

/** The purpose of the workouts that serve each goal most directly. */
export const PURPOSE_BY_GOAL: Record<Goal, WorkoutPurpose> = {
  buildMuscle: 'strength',
  loseWeight: 'cardio',
  endurance: 'cardio',
  flexibility: 'mobility',
  stress: 'recovery',
};

/** The more strength sessions a goal needs, the less it can be served as a second goal. */
const LEAD_PRIORITY: Record<Goal, number> = {
  buildMuscle: 2,
  loseWeight: 1,
  endurance: 1,
  flexibility: 0,
  stress: 0,
};

export interface WeekGoals {
  lead: Goal;
  second: Goal | undefined;
}

/** `goals` in the order in which they lead a plan. Ties keep the order in which she chose them. */
export function rankGoals(goals: Goal[]): Goal[] {
  return rankByScore(goals, (goal) => LEAD_PRIORITY[goal]);
}

/** The first of her `goals` that `program` serves leads, or else its own main goal. Her others take turns by week. */
export function getWeekGoals(program: Program, goals: Goal[], week: number): WeekGoals {
  const ranked = rankGoals(goals);
  const lead = ranked.find((goal) => program.goals.includes(goal)) ?? (program.goals[0] as Goal);
  const others = ranked.filter((goal) => goal !== lead);
  // `buildMuscle` takes every week, since recovery across a week's end relies on constant strength days.
  return {
    lead,
    second: others.includes('buildMuscle') ? 'buildMuscle' : others[(week - 1) % others.length],
  };
}
