import { isLoggableDate } from '@/domain/actions/dateRules';
import type { ActionPayload } from '@/domain/actions/schema';
import type { Workout } from '@/domain/catalog/schema';
import { removeById, upsertById } from '@/domain/collections';
import { getLocalDate, type DateKey, type Moment } from '@/domain/dates';
import type { Summary } from '@/domain/member/types';
import { listMasterClassActions } from '@/domain/player/masterClassLog';
import type { PlayerSession } from '@/domain/player/session';

import { createUserStore } from './createUserStore';
import { dispatchAction } from './member.store';

interface UnsavedResult {
  id: string;
  start: Moment;
  actions: ActionPayload[];
}

/** The results of master classes that could not be written to the outbox. */
const store = createUserStore<UnsavedResult[]>('unsavedMasterClasses', []);

/** If the write fails too, `results` stay in memory for the next retry. */
function setUnsavedResults(results: UnsavedResult[]): Promise<void> {
  return store.setValue(results).catch(console.error);
}

async function dispatchResult({ actions, start }: UnsavedResult): Promise<boolean> {
  return (await Promise.all(actions.map((action) => dispatchAction(action, start)))).every(Boolean);
}

/** Returns false if the save fails, and keeps the result for `retryMasterClassSaves`. */
export async function saveMasterClassSession(session: PlayerSession, masterClass: Workout): Promise<boolean> {
  const result = {
    id: session.logId,
    start: session.start,
    actions: listMasterClassActions(session, masterClass),
  };
  const isSaved = await dispatchResult(result);
  if (!isSaved) await setUnsavedResults(upsertById(store.getValue(), result));
  return isSaved;
}

/** Dispatches each unsaved result, and keeps one that fails for as long as its date is loggable. */
export async function retryMasterClassSaves(summary: Summary, today: DateKey): Promise<void> {
  await store.waitUntilLoaded();
  for (const result of store.getValue()) {
    const isSaved = await dispatchResult(result);
    if (isSaved || !isLoggableDate(summary, getLocalDate(result.start), today))
      await setUnsavedResults(removeById(store.getValue(), result.id));
  }
}
