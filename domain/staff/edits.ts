import { STAFF_EDIT_FIELDS, type StaffEdit, type StaffEditField } from './types';
import type { ActionContext } from '../actions/context';
import { isNewerStamp } from '../actions/stamp';
import type { Summary } from '../member/types';

/** Attributes `fields` to the action's `staffAuthor`, if it has one. For each field, the higher stamp wins. */
export function recordStaffEdits(
  summary: Summary,
  fields: StaffEditField[],
  { staffAuthor: author, stamp }: ActionContext,
): Summary {
  if (!author) return summary;
  const staffEdits = STAFF_EDIT_FIELDS.flatMap((field) => {
    const storedEdit = summary.staffEdits.find((edit) => edit.field === field);
    const isReplaced = fields.includes(field) && isNewerStamp(stamp, storedEdit?.stamp);
    return isReplaced ? { field, stamp, author } : (storedEdit ?? []);
  });
  return { ...summary, staffEdits };
}

function isEditInEffect({ enrollment, profileStamps }: Summary, { field, stamp }: StaffEdit): boolean {
  return stamp === (field === 'program' ? enrollment.stamp : profileStamps[field]);
}

/** The edits that she has neither marked as seen nor overwritten. */
export function listUnseenStaffEdits(summary: Summary): StaffEdit[] {
  return summary.staffEdits.filter(
    (edit) => isNewerStamp(edit.stamp, summary.seenStaffEditStamp) && isEditInEffect(summary, edit),
  );
}
