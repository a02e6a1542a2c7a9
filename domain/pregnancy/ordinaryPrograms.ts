import type { ActionContext } from '../actions/context';
import type { Catalog } from '../catalog/catalog';
import type { Program } from '../catalog/schema';
import type { DateKey } from '../dates';
import { getLifeStage } from './stage';
import type { Summary } from '../member/types';
import { ORDINARY_STATUS } from '../schedule/ordinaryEnrollment';
import { rankPrograms } from '../schedule/programRanking';

/** The ordinary programs, best first, that she may start on `date`. Empty unless she is in the last postnatal stage. */
export function listProgramsAfterRecovery(summary: Summary, date: DateKey, catalog: Catalog): Program[] {
  if (getLifeStage(summary, date)?.kind !== 'postnatalTransition') return [];
  return rankPrograms(catalog, { ...summary.profile, ...ORDINARY_STATUS });
}

/** True if starting `programId` ends her postnatal status, which only she may do. */
export function isReturnFromRecovery(
  summary: Summary,
  programId: string,
  { actor, catalog, today }: ActionContext,
): boolean {
  return (
    actor === 'member' &&
    listProgramsAfterRecovery(summary, today, catalog).some(({ id }) => id === programId)
  );
}
