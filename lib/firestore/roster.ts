import { collection, getFirestore, limit, orderBy, query, where } from 'firebase/firestore';

import { STAFF_ID_FIELDS, type Specialty } from '@/domain/member/account';
import { ROSTER_ORDERINGS, type RosterSort } from '@/domain/roster/sorting';
import type { RosterEntry, RosterRow } from '@/domain/roster/types';
import type { Observer } from '@/types/observer';

import { watchDocument, watchQuery } from './listeners';

interface Staff {
  id: string;
  specialty: Specialty;
}

interface RosterQuery {
  sort: RosterSort;
  namePrefix: string | null;
  maxCount: number;
}

function queryAssignedEntries({ id, specialty }: Staff) {
  return query(collection(getFirestore(), 'roster'), where(STAFF_ID_FIELDS[specialty], '==', id));
}

export function watchEntries(
  staff: Staff,
  { sort, namePrefix, maxCount }: RosterQuery,
  observer: Observer<RosterRow[]>,
): () => void {
  const { field, direction } = ROSTER_ORDERINGS[sort];
  const nameFilters = namePrefix ? [where('namePrefixes', 'array-contains', namePrefix)] : [];
  const entries = query(
    queryAssignedEntries(staff),
    ...nameFilters,
    orderBy(field, direction),
    limit(maxCount),
  );
  return watchQuery<RosterEntry>(entries, observer);
}

/** By priority, and then from the most recently active. */
export function watchEntriesWithAlerts(
  staff: Staff,
  maxCount: number,
  observer: Observer<RosterRow[]>,
): () => void {
  const priorityField = `alertPriorities.${staff.specialty}`;
  const entries = query(
    queryAssignedEntries(staff),
    where(priorityField, '>=', 0),
    orderBy(priorityField),
    orderBy('lastActiveDate', 'desc'),
    limit(maxCount),
  );
  return watchQuery<RosterEntry>(entries, observer);
}

export function watchEntry(memberId: string, observer: Observer<RosterEntry | null>): () => void {
  return watchDocument(`roster/${memberId}`, observer);
}
