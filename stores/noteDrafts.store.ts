import { findById, removeById, upsertById } from '@/domain/collections';
import type { StaffNoteKey } from '@/domain/staff/notes';
import { getBackend } from '@/lib/services';

import { createUserStore } from './createUserStore';

/** The unsaved text of a new note, or of an edit of the note with this `id`. */
export interface NoteDraft extends StaffNoteKey {
  body: string;
}

export const noteDraftsStore = createUserStore<NoteDraft[]>('unsent/noteDrafts', []);

export function storeNoteDraft(draft: NoteDraft): void {
  noteDraftsStore.setValue(upsertById(noteDraftsStore.getValue(), draft)).catch(console.warn);
}

export function removeNoteDraft(id: string): void {
  noteDraftsStore.setValue(removeById(noteDraftsStore.getValue(), id)).catch(console.warn);
}

/** Saves `draft` on the server, then removes it from the device unless its `body` has changed meanwhile. */
export async function submitNoteDraft(draft: NoteDraft): Promise<void> {
  await (await getBackend()).callables.saveStaffNote(draft);
  if (findById(noteDraftsStore.getValue(), draft.id)?.body === draft.body) removeNoteDraft(draft.id);
}
