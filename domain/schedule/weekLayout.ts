import {
  BODY_REGIONS,
  type BodyArea,
  type BodyRegion,
  type Goal,
  type WorkoutPurpose,
} from '../catalog/vocabulary';
import { rankByScore, sumBy } from '../collections';
import { PURPOSE_BY_GOAL, type WeekGoals } from './goals';
import { countDaysUntil, type Weekday } from '../member/trainingDays';

// The layout treats the week as a cycle, so that its last day and the next week's first also leave time to recover.

export interface TrainingDay {
  weekday: Weekday;
  minutes: number;
}

export interface DayLayout extends TrainingDay {
  purpose: WorkoutPurpose;
  /** Set on strength days only. */
  bodyArea?: BodyArea;
  /** The regions that an adjacent day may load, and this one therefore must not. */
  restingRegions: readonly BodyRegion[];
}

/** A week of N days has the first N `purposes`. A second goal can replace one after the first `essentialCount`. */
const WEEK_BY_GOAL: Record<Goal, { purposes: WorkoutPurpose[]; essentialCount: number }> = {
  buildMuscle: {
    purposes: ['strength', 'strength', 'strength', 'strength', 'mobility', 'strength', 'recovery'],
    essentialCount: 4,
  },
  loseWeight: {
    purposes: ['strength', 'cardio', 'strength', 'cardio', 'mobility', 'cardio', 'recovery'],
    essentialCount: 3,
  },
  endurance: {
    purposes: ['cardio', 'strength', 'strength', 'cardio', 'cardio', 'mobility', 'recovery'],
    essentialCount: 3,
  },
  flexibility: {
    purposes: ['mobility', 'mobility', 'strength', 'mobility', 'cardio', 'recovery', 'strength'],
    essentialCount: 1,
  },
  stress: {
    purposes: ['mobility', 'recovery', 'cardio', 'strength', 'mobility', 'cardio', 'recovery'],
    essentialCount: 2,
  },
};

const SPLITS = {
  fullBody: { bodyArea: 'fullBody', restingRegions: [] },
  lower: { bodyArea: 'legs', restingRegions: ['upper', 'core'] },
  upper: { bodyArea: 'back', restingRegions: ['lower'] },
} as const;

/** Rest days between strength days come first, then the days' minutes, then an even spread. */
const SPACING_WEIGHTS = { perAdjacentPair: -1_000, perMinute: 1, perSquaredGap: -0.1 };

function listWeekPurposes({ lead, second }: WeekGoals, dayCount: number): WorkoutPurpose[] {
  const { purposes, essentialCount } = WEEK_BY_GOAL[lead];
  const weekPurposes = purposes.slice(0, dayCount);
  if (!second) return weekPurposes;
  const secondPurpose = PURPOSE_BY_GOAL[second];
  const spareIndex = weekPurposes.findIndex(
    (purpose, index) => index >= essentialCount && purpose !== 'strength' && purpose !== secondPurpose,
  );
  return weekPurposes.map((purpose, index) => (index === spareIndex ? secondPurpose : purpose));
}

/** True if a week of `dayCount` days has one to spare for the second goal. */
export function hasSecondGoalDay(goals: WeekGoals, dayCount: number): boolean {
  const leadPurposes = WEEK_BY_GOAL[goals.lead].purposes;
  return listWeekPurposes(goals, dayCount).some((purpose, index) => purpose !== leadPurposes[index]);
}

function isDayAfter(day: TrainingDay, other: TrainingDay): boolean {
  return countDaysUntil(other.weekday, day.weekday) === 1;
}

function hasAdjacentDay(day: TrainingDay, others: TrainingDay[]): boolean {
  return others.some((other) => isDayAfter(day, other) || isDayAfter(other, day));
}

function listCombinations(days: TrainingDay[], size: number): TrainingDay[][] {
  if (size === 0) return [[]];
  return days.flatMap((day, index) =>
    listCombinations(days.slice(index + 1), size - 1).map((others) => [day, ...others]),
  );
}

/** As the lead purpose, strength gets her longest and earliest days. Otherwise it leaves those to the others. */
function chooseStrengthDays(days: TrainingDay[], count: number, isLeadPurpose: boolean): TrainingDay[] {
  const combinations = listCombinations(days, count);
  const [best = []] = rankByScore(isLeadPurpose ? combinations : combinations.reverse(), (chosen) => {
    const gaps = chosen.map((day, index) =>
      countDaysUntil((chosen.at(index - 1) ?? day).weekday, day.weekday),
    );
    return (
      gaps.filter((gap) => gap === 1).length * SPACING_WEIGHTS.perAdjacentPair +
      sumBy(chosen, ({ minutes }) => (isLeadPurpose ? minutes : -minutes)) * SPACING_WEIGHTS.perMinute +
      sumBy(gaps, (gap) => gap ** 2) * SPACING_WEIGHTS.perSquaredGap
    );
  });
  return best;
}

/** Up to two separate days are full-body. More alternate lower and upper body, with one full-body day if odd. */
function layOutStrengthDays(days: TrainingDay[]): DayLayout[] {
  const separateDays = days.filter((day) => !hasAdjacentDay(day, days));
  const fullBodyDays = days.length <= 2 ? separateDays : separateDays.slice(0, days.length % 2);
  // The alternation starts after a rest, so that a run of days across the week's end alternates too.
  const startIndex = days.findIndex((day) => !days.some((other) => isDayAfter(day, other)));
  const splitDays = [...days.slice(startIndex), ...days.slice(0, startIndex)].filter(
    (day) => !fullBodyDays.includes(day),
  );

  return days.map((day) => {
    const half = splitDays.indexOf(day) % 2 === 0 ? 'lower' : 'upper';
    const { bodyArea, restingRegions } = SPLITS[fullBodyDays.includes(day) ? 'fullBody' : half];
    return {
      ...day,
      purpose: 'strength',
      bodyArea,
      restingRegions: separateDays.includes(day) ? [] : restingRegions,
    };
  });
}

/** The first `purposes` get the longest days. A day may be hard only if no adjacent day may. */
function layOutOtherDays(
  days: TrainingDay[],
  purposes: WorkoutPurpose[],
  strengthDays: TrainingDay[],
): DayLayout[] {
  const hardDays = [...strengthDays];
  for (const day of days) {
    if (!hasAdjacentDay(day, hardDays)) hardDays.push(day);
  }
  const rankedDays = rankByScore(days, (day) => day.minutes + Number(hardDays.includes(day)));
  return rankedDays.map((day, index) => ({
    ...day,
    purpose: purposes[index] as WorkoutPurpose,
    restingRegions: hardDays.includes(day) ? [] : BODY_REGIONS,
  }));
}

/** Gives each of her `days`, in their order, a purpose and the regions that it must rest. */
export function layOutWeek(days: TrainingDay[], goals: WeekGoals): DayLayout[] {
  const purposes = listWeekPurposes(goals, days.length);
  const otherPurposes = purposes.filter((purpose) => purpose !== 'strength');
  const strengthDays = chooseStrengthDays(
    days,
    purposes.length - otherPurposes.length,
    purposes[0] === 'strength',
  );
  const otherDays = days.filter((day) => !strengthDays.includes(day));
  const layouts = [
    ...layOutStrengthDays(strengthDays),
    ...layOutOtherDays(otherDays, otherPurposes, strengthDays),
  ];
  return days.flatMap((day) => layouts.filter(({ weekday }) => weekday === day.weekday));
}
