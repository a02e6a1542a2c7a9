import type { Action, ActionType } from '../actions/schema';
import type { CatalogSection, PublishedContent } from '../catalog/published';
import type { Connection } from '../community/connections';
import type { LeaderboardRow, PeerRow } from '../community/publicRows';
import type { Message, Thread } from '../community/threads';
import type { Account } from '../member/account';
import type { StoredDay, StoredProgressYear, StoredSummary } from '../member/storedFormat';

interface DocumentsByCollection {
  users: Account;
  members: StoredSummary;
  days: StoredDay;
  progress: StoredProgressYear;
  // These have no `formatVersion`, so every step runs on each read of one and may only add defaults.
  leaderboard: LeaderboardRow;
  peers: PeerRow;
  connections: Connection;
  threads: Thread;
  messages: Message;
}

/** A migration's argument is typed as the current format, but has the previous version's fields. */
type Migrations<Values> = { [Name in keyof Values]?: (value: Values[Name]) => Values[Name] };

/** Converts everything that is stored from one format version to the next. What it omits is unchanged. */
export interface MigrationStep {
  /** By Firestore collection id. These also migrate the documents in the phone's mirror. */
  documents: Migrations<DocumentsByCollection>;
  /** By action type. On the server they run before validation, so any field can be missing. */
  actions: Migrations<{ [Type in ActionType]: Extract<Action, { type: Type }> }>;
  /** By AsyncStorage key, without its `user/{id}/` prefix. */
  deviceRecords: Record<string, (value: never) => unknown>;
  /** By catalogue section. */
  catalogEntries: Migrations<{ [Section in CatalogSection]: PublishedContent[Section][number] }>;
}

/** Adds the fields of `defaults` that `stored` lacks. */
export function addDefaults<Value extends object>(stored: Value, defaults: Partial<NoInfer<Value>>): Value {
  return { ...defaults, ...stored };
}
