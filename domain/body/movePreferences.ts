import type { DateKey } from '../dates';
import type { Summary } from '../member/types';
import { getDayProfile } from '../schedule/dayProfile';
import type { DayProfile } from '../schedule/types';

/** The id of the replacement that she chose, by the id of the move that it replaces. */
export type ChosenReplacements = Record<string, string>;

/** Everything about a member that decides which moves she does on one date. */
export interface MovePreferences {
  profile: DayProfile;
  chosenReplacements: ChosenReplacements;
}

/** The replacements that she chose for every workout. */
function getPermanentReplacements({ moveReplacements }: Summary): ChosenReplacements {
  return Object.fromEntries(
    moveReplacements.flatMap(({ id, replacementId }) => (replacementId ? [[id, replacementId]] : [])),
  );
}

export function getMovePreferences(
  summary: Summary,
  date: DateKey,
  sessionReplacements: ChosenReplacements = {},
): MovePreferences {
  return {
    profile: getDayProfile(summary, date),
    chosenReplacements: { ...getPermanentReplacements(summary), ...sessionReplacements },
  };
}
