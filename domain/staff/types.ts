import type { StaffAuthor } from './author';
import { TRAINING_FIELDS } from './trainingSettings';
import type { Stamp } from '../actions/stamp';

export const STAFF_EDIT_FIELDS = [...TRAINING_FIELDS, 'program'] as const;

export type StaffEditField = (typeof STAFF_EDIT_FIELDS)[number];

/** The latest change of one `field` of her plan by her staff. */
export interface StaffEdit {
  field: StaffEditField;
  stamp: Stamp;
  author: StaffAuthor;
}
