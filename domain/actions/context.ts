import type { Catalog } from '../catalog/catalog';
import { getLocalDate, type DateKey, type Moment } from '../dates';
import { createStamp, type Stamp, type StampedAction } from './stamp';

export type Actor = 'member' | 'coach';

export interface ActionContext {
  catalog: Catalog;
  actor: Actor;
  /** The local date on which the action was made. */
  today: DateKey;
  stamp: Stamp;
}

export function createActionContext(
  action: StampedAction & Moment,
  { catalog, actor }: Pick<ActionContext, 'catalog' | 'actor'>,
): ActionContext {
  return { catalog, actor, today: getLocalDate(action), stamp: createStamp(action) };
}
