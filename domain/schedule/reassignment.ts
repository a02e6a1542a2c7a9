import { rankPrograms } from './programRanking';
import { isProgramSafe } from './suitability';
import type { Catalog } from '../catalog/catalog';
import { isGymOnly } from '../catalog/places';
import type { Program } from '../catalog/schema';
import { WORKOUT_PLAN_FIELDS, type Profile } from '../member/profile';
import type { Summary } from '../member/types';
import { GENTLE_PROGRAM_ID, isOnGentlePlan } from '../pregnancy/gentlePlan';

/** A form of `value` that ignores the order of an array's elements and of an object's keys. */
function toCanonicalString(value: unknown): string {
  if (value === null || typeof value !== 'object') return String(value);
  return (Array.isArray(value) ? [...value] : Object.entries(value)).sort().join();
}

function hasChanged(before: Profile, after: Profile, field: keyof Profile): boolean {
  return toCanonicalString(before[field]) !== toCanonicalString(after[field]);
}

export function hasWorkoutFieldChanged(before: Profile, after: Profile): boolean {
  return WORKOUT_PLAN_FIELDS.some((field) => hasChanged(before, after, field));
}

/** False if her program has left the catalogue or is unsafe for her profile. */
export function canKeepProgram({ profile, enrollment }: Summary, catalog: Catalog): boolean {
  const program = catalog.programs.find(enrollment.programId);
  return program !== undefined && isProgramSafe(program, profile);
}

/** The program to move her to after a profile change, or undefined while her current one still fits. */
export function findReplacementProgram(
  before: Profile,
  summary: Summary,
  catalog: Catalog,
): Program | undefined {
  const { profile, enrollment } = summary;
  const current = catalog.programs.find(enrollment.programId);
  const [best] = rankPrograms(catalog, profile);
  if (before.pregnancyStatus === 'pregnant' && profile.pregnancyStatus === 'none')
    return catalog.programs.find(GENTLE_PROGRAM_ID) ?? best;
  if (!current || !canKeepProgram(summary, catalog)) return best;
  if (isOnGentlePlan(summary)) return undefined;
  if (enrollment.assignedByCoach || enrollment.state === 'completed' || best?.id === current.id)
    return undefined;

  const isWrongLevel = hasChanged(before, profile, 'level') && current.level !== best?.level;
  const isWrongGoal =
    hasChanged(before, profile, 'goals') && !profile.goals.some((goal) => goal === current.goals[0]);
  const isWrongPlace =
    before.places.includes('gym') !== profile.places.includes('gym') &&
    best !== undefined &&
    isGymOnly(current.places) !== isGymOnly(best.places);
  return isWrongLevel || isWrongGoal || isWrongPlace ? best : undefined;
}

export interface Replacement {
  program: Program;
  /** True if she may keep her current program instead. */
  isOptional: boolean;
}

/** The replacement that saving `changes` to her profile would cause, if any. */
export function previewReplacement(
  summary: Summary,
  changes: Partial<Profile>,
  catalog: Catalog,
): Replacement | undefined {
  const changed = { ...summary, profile: { ...summary.profile, ...changes } };
  const program = findReplacementProgram(summary.profile, changed, catalog);
  return program && { program, isOptional: canKeepProgram(changed, catalog) };
}
