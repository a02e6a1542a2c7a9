import { isGymOnly } from '../catalog/places';
import type { Program, WorkoutTemplate } from '../catalog/schema';
import {
  BODY_REGIONS,
  PURPOSE_BY_STYLE,
  type WorkoutPurpose,
  type WorkoutStyle,
} from '../catalog/vocabulary';
import { listUnique } from '../collections';
import { MIN_GYM_MINUTES, MIN_MINUTES_PER_DAY } from '../limits';
import { listProgramWorkouts } from './enrollment';
import { getWeekGoals, PURPOSE_BY_GOAL, type WeekGoals } from './goals';
import type { DayProfile, SessionTemplate } from './types';
import { hasSecondGoalDay, layOutWeek, type DayLayout, type TrainingDay } from './weekLayout';

/** In order of preference, after the styles that her program names. */
const STYLES_BY_PURPOSE: Record<WorkoutPurpose, WorkoutStyle[]> = {
  strength: ['strength', 'dumbbell', 'toning', 'sculpting'],
  cardio: ['danceCardio', 'kickboxing', 'walking'],
  mobility: ['stretching', 'yoga'],
  recovery: ['meditation'],
};

const BEGINNER_MINUTES = { firstWeek: 30, weeklyIncrease: 5, max: 45 };

/** Above beginner, a long day uses at least `minRatio` of her minutes from week `fromWeek`. */
const LONG_DAY = { minMinutes: 45, fromWeek: 3, minRatio: 0.9 };

export const SHORTEST_SESSION_MINUTES = 5;
const MAX_SECOND_GOAL_MINUTES = 15;

/** One of her training `days`, at `index`, in week `week` of `program`. */
export interface ProgramDayPosition {
  program: Program;
  week: number;
  days: TrainingDay[];
  index: number;
}

/** The workouts of week `week`. A week after the program's last repeats the last. */
export function listProgramWeekWorkouts(program: Program, week: number) {
  const programWeek = Math.min(week, program.weeks);
  return listProgramWorkouts({ days: program.days.filter((day) => day.week === programWeek) });
}

/** The most that an ordinary program plans on one day of week `week`. */
export function getMaxDayMinutes({ level, minutesPerDay }: DayProfile, week: number): number {
  const { firstWeek, weeklyIncrease, max } = BEGINNER_MINUTES;
  if (level !== 'beginner') return minutesPerDay;
  return Math.min(minutesPerDay, firstWeek + (week - 1) * weeklyIncrease, max);
}

function getTargetMinutes(profile: DayProfile, week: number, programRatio: number): number {
  const { level, minutesPerDay } = profile;
  const isFullLongDay =
    level !== 'beginner' && week >= LONG_DAY.fromWeek && minutesPerDay >= LONG_DAY.minMinutes;
  const ratio = isFullLongDay ? Math.max(programRatio, LONG_DAY.minRatio) : programRatio;
  const minutes = Math.max(MIN_MINUTES_PER_DAY, Math.round(minutesPerDay * ratio));
  return Math.min(minutes, getMaxDayMinutes(profile, week));
}

/** A session that loads no region, and so can be planned on any day. */
export function createLightSession(purpose: WorkoutPurpose, minutes: number): SessionTemplate {
  return {
    purpose,
    styles: STYLES_BY_PURPOSE[purpose],
    bodyArea: 'fullBody',
    minutes,
    restingRegions: BODY_REGIONS,
  };
}

/** The days of one purpose take in turn the styles of the program week's `templates` of that purpose. */
function createMainSession(
  layout: DayLayout,
  layouts: DayLayout[],
  templates: WorkoutTemplate[],
  minutes: number,
): SessionTemplate {
  const { purpose, bodyArea, restingRegions } = layout;
  const turn = layouts.filter((other) => other.purpose === purpose).indexOf(layout);
  const matches = templates.filter(({ styles: [style] }) => style && PURPOSE_BY_STYLE[style] === purpose);
  const template = matches[turn % matches.length];
  return {
    purpose,
    styles: listUnique([...(template?.styles ?? []), ...STYLES_BY_PURPOSE[purpose]]),
    bodyArea: bodyArea ?? template?.bodyArea ?? 'fullBody',
    minutes,
    restingRegions,
  };
}

/** The purpose of a second goal that has no day of its own. Strength cannot share a day, as it needs recovery. */
function findSharedPurpose(goals: WeekGoals, dayCount: number): WorkoutPurpose | undefined {
  const purpose = goals.second && PURPOSE_BY_GOAL[goals.second];
  return purpose === 'strength' || hasSecondGoalDay(goals, dayCount) ? undefined : purpose;
}

/** About a quarter of `dayMinutes`, in steps of the shortest session. */
function getSecondGoalMinutes(dayMinutes: number): number {
  const stepCount = Math.max(1, Math.round(dayMinutes / 4 / SHORTEST_SESSION_MINUTES));
  return Math.min(stepCount * SHORTEST_SESSION_MINUTES, MAX_SECOND_GOAL_MINUTES);
}

/**
 * The sessions that an ordinary program plans on one of her days. A second goal without a day of its own gets a
 * short session on up to two days. If her days are too short for that, it gets a day in every second week.
 */
export function listProgramSessions(
  { program, week, days, index }: ProgramDayPosition,
  profile: DayProfile,
): SessionTemplate[] {
  const goals = getWeekGoals(program, profile.goals, week);
  const layouts = layOutWeek(days, goals);
  const layout = layouts[index] as DayLayout;
  const templates = listProgramWeekWorkouts(program, week).map(({ template }) => template);
  const minutes = getTargetMinutes(profile, week, templates[0]?.minutesRatio ?? 1);
  const usesMainLifts = [...program.goals, ...profile.goals].includes('buildMuscle');
  const main = { ...createMainSession(layout, layouts, templates, minutes), usesMainLifts };

  const sharedPurpose = findSharedPurpose(goals, days.length);
  if (!sharedPurpose) return [main];

  const minMainMinutes = isGymOnly(program.places) ? MIN_GYM_MINUTES : MIN_MINUTES_PER_DAY;
  const sharedDays = layouts
    .filter(
      (day) => day.purpose !== sharedPurpose && day.minutes >= minMainMinutes + SHORTEST_SESSION_MINUTES,
    )
    .slice(-2);
  if (sharedDays.includes(layout)) {
    const secondMinutes = getSecondGoalMinutes(minutes);
    const mainMinutes = Math.max(minMainMinutes, minutes - secondMinutes);
    return [{ ...main, minutes: mainMinutes }, createLightSession(sharedPurpose, secondMinutes)];
  }

  const alternatingDay = layouts.findLast(({ purpose }) => purpose !== 'strength') ?? layouts.at(-1);
  const isSecondGoalDay = sharedDays.length === 0 && week % 2 === 0 && layout === alternatingDay;
  return [isSecondGoalDay ? createLightSession(sharedPurpose, minutes) : main];
}
