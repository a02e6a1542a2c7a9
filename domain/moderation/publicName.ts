import { isOffensiveName } from './nameFilter';
import { displayNameSchema } from '../member/profile';
import type { Summary } from '../member/types';

/** Replaces a name that the filter rejects or that an operator resets. */
export const PLACEHOLDER_NAME = 'Member';

/** For forms. An action's schema has no filter, since rejecting an action would lose its other fields. */
export const publicNameSchema = displayNameSchema.refine((name) => !isOffensiveName(name), 'nameOffensive');

/**
 * Replaces an offensive name with `previousName`, or with the placeholder if that is absent or offensive too. The
 * name's stamp is kept, so a repeated delivery of its action does not restore it.
 */
export function replaceOffensiveName(summary: Summary, previousName = PLACEHOLDER_NAME): Summary {
  if (!isOffensiveName(summary.profile.displayName)) return summary;
  const displayName = isOffensiveName(previousName) ? PLACEHOLDER_NAME : previousName;
  return { ...summary, profile: { ...summary.profile, displayName } };
}
