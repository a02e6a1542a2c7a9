import type { Catalog } from '../catalog/catalog';
import type { DateKey } from '../dates';
import type { Member } from '../member/types';

/** The session that a suggestion is made for. */
export interface ProgressionContext {
  member: Member;
  catalog: Catalog;
  workoutId: string;
  date: DateKey;
}
