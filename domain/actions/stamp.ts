import { compareStrings } from '../collections';

/** Orders actions by logical time, then by id. Stamps compare as strings. */
export type Stamp = string;

export interface StampedAction {
  id: string;
  at: number;
  logicalTime?: number;
}

/** The action's hybrid logical clock value, in epoch milliseconds. Version 1.0 of the app sends only `at`. */
export function getLogicalTime({ at, logicalTime }: StampedAction): number {
  return logicalTime ?? at;
}

export function createStamp(action: StampedAction): Stamp {
  return `${new Date(getLogicalTime(action)).toISOString()}/${action.id}`;
}

export function getStampLogicalTime(stamp: Stamp): number {
  return Date.parse(stamp.slice(0, stamp.indexOf('/')));
}

/** True when `stamp` wins over the stored one. A repeated delivery has an equal stamp and loses. */
export function isNewerStamp(stamp: Stamp, storedStamp: Stamp | null | undefined): boolean {
  return !storedStamp || stamp > storedStamp;
}

/** Sorts a copy, oldest first. Entries with equal stamps keep their order. */
export function sortByStamp<Entry extends { stamp: Stamp }>(entries: readonly Entry[]): Entry[] {
  return [...entries].sort((first, second) => compareStrings(first.stamp, second.stamp));
}
