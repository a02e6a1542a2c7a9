import type { Catalog } from '../catalog/catalog';
import type { DateKey } from '../dates';
import type { Stamp } from './stamp';

export type Actor = 'member' | 'coach';

export interface ActionContext {
  catalog: Catalog;
  actor: Actor;
  /** The local date on which the action was made. */
  today: DateKey;
  stamp: Stamp;
}
