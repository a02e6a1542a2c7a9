import type { Catalog } from '../catalog/catalog';
import type { DateKey } from '../dates';
import type { ActionOf, ActionType } from './schema';
import type { Stamp } from './stamp';
import type { Member } from '../member/types';

export type Actor = 'member' | 'coach';

export interface ActionContext {
  catalog: Catalog;
  actor: Actor;
  /** The local date on which the action was made. */
  today: DateKey;
  stamp: Stamp;
}

export type ActionHandler<Type extends ActionType> = (
  member: Member,
  action: ActionOf<Type>,
  context: ActionContext,
) => Member;
