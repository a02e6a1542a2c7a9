import type { ActionContext } from '../actions/context';
import { isNewerStamp } from '../actions/stamp';
import type { Catalog } from '../catalog/catalog';
import { addDays } from '../dates';
import { getEnrollmentState } from './enrollment';
import { getLatestOpenedDate } from './horizon';
import { rankPrograms } from './programRanking';
import type { PlanProfile } from '../member/profile';
import type { Summary } from '../member/types';
import { GENTLE_PROGRAM_ID } from '../pregnancy/gentlePlan';

// Her ordinary enrollment is the one that the same actions would have given her with no pregnancy status. Her
// public peer row follows it, so an enrollment that a change of status causes must never be recorded here.

/** The plan fields that describe a pregnancy or a birth, with their values for a member who reports neither. */
export const ORDINARY_STATUS = {
  pregnancyStatus: 'none',
  hasHadPostnatalCheck: false,
  dueDate: null,
  birthDate: null,
  hadCaesarean: null,
} satisfies Partial<PlanProfile>;

export interface ProgramStart {
  programId: string;
  startsTomorrow: boolean;
}

/** The later stamp wins. A pregnancy, postnatal or gentle program is ignored. */
export function recordOrdinaryEnrollment(
  summary: Summary,
  { programId, startsTomorrow }: ProgramStart,
  { actor, catalog, stamp, today }: ActionContext,
): Summary {
  const isOrdinaryProgram =
    programId !== GENTLE_PROGRAM_ID && catalog.programs.find(programId)?.pregnancyStatus === 'none';
  if (!isOrdinaryProgram || !isNewerStamp(stamp, summary.ordinaryEnrollment?.stamp)) return summary;
  const startDate = startsTomorrow ? addDays(today, 1) : today;
  return {
    ...summary,
    ordinaryEnrollment: { stamp, programId, startDate, assignedByCoach: actor === 'coach' },
  };
}

/** Completes the version 2 step for a pregnant or postnatal member, since a migration has no catalogue to rank. */
export function addMissingOrdinaryEnrollment(summary: Summary, catalog: Catalog): Summary {
  if (summary.ordinaryEnrollment) return summary;
  const [program] = rankPrograms(catalog, { ...summary.profile, ...ORDINARY_STATUS });
  if (!program) return summary;
  const { stamp, startDate } = summary.enrollment;
  return {
    ...summary,
    ordinaryEnrollment: { stamp, programId: program.id, startDate, assignedByCoach: false },
  };
}

/** `summary` with the profile and enrollment that she would have with no pregnancy status. */
export function toOrdinarySummary(summary: Summary, catalog: Catalog): Summary {
  const { enrollment: current, ordinaryEnrollment: ordinary } = addMissingOrdinaryEnrollment(
    summary,
    catalog,
  );
  const profile = { ...summary.profile, ...ORDINARY_STATUS };
  if (!ordinary || (ordinary.stamp === current.stamp && ordinary.programId === current.programId))
    return { ...summary, profile };

  const weeks = catalog.programs.find(ordinary.programId)?.weeks ?? 0;
  const enrollment = { ...current, ...ordinary, weeks };
  const state = getEnrollmentState({ ...summary, enrollment }, getLatestOpenedDate(summary));
  return { ...summary, profile, enrollment: { ...enrollment, state } };
}
