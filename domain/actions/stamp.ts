/** Orders actions by instant, then by id. Stamps compare as strings. */
export type Stamp = string;

export function createStamp(action: { at: number; id: string }): Stamp {
  return `${new Date(action.at).toISOString()}/${action.id}`;
}

export function getStampInstant(stamp: Stamp): number {
  return Date.parse(stamp.slice(0, stamp.indexOf('/')));
}

/** True when `stamp` wins over the stored one. A repeated delivery has an equal stamp and loses. */
export function isNewerStamp(stamp: Stamp, storedStamp: Stamp | undefined): boolean {
  return storedStamp === undefined || stamp > storedStamp;
}
