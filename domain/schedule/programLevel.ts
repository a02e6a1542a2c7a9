import { isWithinLevel } from '../catalog/levels';
import type { Program } from '../catalog/schema';
import type { Profile } from '../member/profile';

/** Why her workouts in `program` would not have the program's level. Null if they would. */
export function findLevelMismatch(
  program: Program,
  profile: Profile,
): 'postnatalCheck' | 'profileLevel' | null {
  const isAwaitingCheck = profile.pregnancyStatus === 'postnatal' && !profile.hasHadPostnatalCheck;
  if (isAwaitingCheck) return program.level === 'beginner' ? null : 'postnatalCheck';
  // Pregnancy and postnatal programs do not exist at every level, so a lower one is her own.
  const isMatch =
    profile.pregnancyStatus === 'none' ? program.level === profile.level : isWithinLevel(program, profile);
  return isMatch ? null : 'profileLevel';
}
