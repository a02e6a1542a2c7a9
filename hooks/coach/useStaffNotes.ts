import type { StaffNote, StaffNoteKey } from '@/domain/staff/notes';
import { getErrorCode } from '@/lib/errors';
import { getBackend } from '@/lib/services';
import { noteDraftsStore, type NoteDraft } from '@/stores/noteDrafts.store';

import { useAsyncTask } from '../data/useAsyncTask';
import { usePagedSubscription } from '../data/usePagedSubscription';
import { useRemoteSubscription } from '../data/useRemoteData';

const FIRST_PAGE_SIZE = 20;

export function useLatestStaffNote(memberId: string): StaffNote | undefined {
  return useRemoteSubscription<StaffNote[]>(['latestStaffNote', memberId], ({ staff }, observer) =>
    staff.watchStaffNotes(memberId, 1, observer),
  ).data?.[0];
}

/** Latest first. */
export function useStaffNotes(memberId: string) {
  const remote = usePagedSubscription<StaffNote>(
    ['staffNotes', memberId],
    FIRST_PAGE_SIZE,
    ({ staff }, maxCount, observer) => staff.watchStaffNotes(memberId, maxCount, observer),
  );
  return { ...remote, isAccessDenied: getErrorCode(remote.error) === 'permission-denied' };
}

export function useNoteDrafts(memberId: string): NoteDraft[] {
  return noteDraftsStore.useStore((state) => state.value).filter((draft) => draft.memberId === memberId);
}

export function useNoteDeletion(key: StaffNoteKey) {
  return useAsyncTask(async () => (await getBackend()).callables.deleteStaffNote(key));
}
