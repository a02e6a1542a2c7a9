import { rankGoals } from './goals';
import type { Catalog } from '../catalog/catalog';
import { getLevelIndex, isWithinLevel } from '../catalog/levels';
import { isGymOnly } from '../catalog/places';
import type { Program } from '../catalog/schema';
import { MIN_GYM_MINUTES } from '../limits';
import { hasSharedPlace, isProgramSafe } from './suitability';
import type { PlanProfile } from '../member/profile';
import { GENTLE_PROGRAM_ID } from '../pregnancy/gentlePlan';

/** True if the gym is one of her places, and one of her days is long enough for a gym workout. */
function canTrainAtGym({ places, trainingDays, minutesPerDay }: PlanProfile): boolean {
  const dayMinutes = trainingDays
    ? Object.values(trainingDays).map((minutes) => minutes ?? minutesPerDay)
    : [minutesPerDay];
  return places.includes('gym') && Math.max(...dayMinutes) >= MIN_GYM_MINUTES;
}

/** True for a gym program that would plan no gym workout for her. */
export function lacksGymForProgram(program: Program, profile: PlanProfile): boolean {
  return isGymOnly(program.places) && !canTrainAtGym(profile);
}

/** Criteria in order of priority. A higher value is better. */
function getRankingKey(program: Program, profile: PlanProfile, pastProgramIds: string[]): number[] {
  const [leadGoal] = rankGoals(profile.goals);
  return [
    Number(isWithinLevel(program, profile)),
    Number(!lacksGymForProgram(program, profile)),
    -Math.abs(getLevelIndex(program.level) - getLevelIndex(profile.level)),
    Number(program.goals.some((goal) => goal === leadGoal)),
    -pastProgramIds.lastIndexOf(program.id),
    Number(isGymOnly(program.places)),
    program.goals.filter((goal) => profile.goals.includes(goal)).length,
    Number(program.goals[0] === leadGoal),
    Number(hasSharedPlace(program, profile)),
    -Math.abs(program.typicalMinutes - profile.minutesPerDay),
  ];
}

function compareKeysDescending(first: number[], second: number[]): number {
  const differences = first.map((value, index) => (second[index] ?? 0) - value);
  return differences.find((difference) => difference !== 0) ?? 0;
}

/** The programs that are safe for her, best first. Among those of her level and goal, `pastProgramIds` come last, in order. */
export function rankPrograms(
  catalog: Catalog,
  profile: PlanProfile,
  pastProgramIds: string[] = [],
): Program[] {
  return catalog.programs
    .list()
    .filter((program) => program.id !== GENTLE_PROGRAM_ID && isProgramSafe(program, profile))
    .map((program) => ({ program, key: getRankingKey(program, profile, pastProgramIds) }))
    .sort((first, second) => compareKeysDescending(first.key, second.key))
    .map(({ program }) => program);
}
