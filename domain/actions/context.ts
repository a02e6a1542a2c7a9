import type { Catalog } from '../catalog/catalog';
import { getLocalDate, MINUTE_MS, type DateKey, type Moment } from '../dates';
import { createStamp, type Stamp, type StampedAction } from './stamp';
import type { StaffAuthor } from '../staff/author';

export type Actor = 'member' | 'coach';

export interface ActionContext {
  catalog: Catalog;
  actor: Actor;
  /** Undefined for her own action. */
  staffAuthor: StaffAuthor | undefined;
  /** The local date on which the action was made. */
  today: DateKey;
  /** The hour, from 0 to 23, on her clock when the action was made. */
  localHour: number;
  stamp: Stamp;
}

export function createActionContext(
  action: StampedAction & Moment & { staffAuthor?: StaffAuthor },
  { catalog, actor }: Pick<ActionContext, 'catalog' | 'actor'>,
): ActionContext {
  const localHour = new Date(action.at + action.utcOffsetMinutes * MINUTE_MS).getUTCHours();
  const staffAuthor = actor === 'coach' ? action.staffAuthor : undefined;
  return { catalog, actor, staffAuthor, today: getLocalDate(action), localHour, stamp: createStamp(action) };
}
