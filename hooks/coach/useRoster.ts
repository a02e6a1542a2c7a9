import { useEffect } from 'react';

import { isAssignedStaff } from '@/domain/community/threadAccess';
import type { Thread } from '@/domain/community/threads';
import type { Specialty } from '@/domain/member/account';
import { findQueryPrefix, matchesSearchText } from '@/domain/roster/nameSearch';
import type { DismissalRequest } from '@/domain/roster/requests';
import type { RosterSort } from '@/domain/roster/sorting';
import type { RosterEntry, RosterRow } from '@/domain/roster/types';
import { getBackend } from '@/lib/services';
import { selectUserId, useAuthStore } from '@/stores/auth.store';
import { useMemberStore } from '@/stores/member.store';

import { useAsyncTask } from '../data/useAsyncTask';
import { usePagedSubscription, type PagedData } from '../data/usePagedSubscription';
import { useRemoteSubscription } from '../data/useRemoteData';

const PAGE_SIZE = 20;

export function useSpecialty(): Specialty {
  return useMemberStore(({ account }) => account?.staff?.specialty ?? 'trainer');
}

function useStaff() {
  return { id: useAuthStore(selectUserId), specialty: useSpecialty() };
}

export function useMembersWithAlerts(): PagedData<RosterRow> {
  const staff = useStaff();
  return usePagedSubscription<RosterRow>(
    ['rosterAlerts', staff],
    PAGE_SIZE,
    ({ roster }, maxCount, observer) => roster.watchEntriesWithAlerts(staff, maxCount, observer),
  );
}

/** The server matches one word of `searchText` and this hook the others, so it loads until it has a page of matches. */
export function useRoster(searchText: string, sort: RosterSort): PagedData<RosterRow> {
  const staff = useStaff();
  const namePrefix = findQueryPrefix(searchText);
  const entries = usePagedSubscription<RosterRow>(
    ['roster', staff, sort, namePrefix],
    PAGE_SIZE,
    ({ roster }, maxCount, observer) => roster.watchEntries(staff, { sort, namePrefix, maxCount }, observer),
  );
  const matches = entries.data?.filter(({ namePrefixes }) => matchesSearchText(namePrefixes, searchText));

  useEffect(() => {
    if (matches && matches.length < PAGE_SIZE) entries.loadMore();
  });

  return { ...entries, data: matches };
}

/** The entry of the thread's member. Undefined unless the user is that thread's assigned staff. */
export function useThreadRosterEntry(thread: Thread): RosterEntry | null | undefined {
  const userId = useAuthStore(selectUserId);
  const memberId = isAssignedStaff(thread, userId) ? thread.coaching?.memberId : undefined;
  return useRemoteSubscription<RosterEntry | null>(
    memberId ? ['rosterEntry', memberId] : null,
    ({ roster }, observer) => roster.watchEntry(memberId ?? '', observer),
  ).data;
}

export function useDismissAlerts() {
  return useAsyncTask(async (request: DismissalRequest) =>
    (await getBackend()).callables.dismissAlerts(request),
  );
}
