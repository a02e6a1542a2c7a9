import { defineAction } from '../actions/definition';
import { refuseUnless } from '../actions/refusal';
import { isNewerStamp } from '../actions/stamp';
import { compareStrings, findById, upsertById } from '../collections';
import { idSchema } from '../validation';

/** Replaces a move in all her GIF workouts. A null `replacementId` restores it. */
export const setMoveReplacement = defineAction({
  type: 'setMoveReplacement',
  fields: { moveId: idSchema, replacementId: idSchema.nullable() },
  handleAction(member, { moveId, replacementId }, { catalog, stamp }) {
    // Suitability depends on her profile, which another action can change, so it is checked on each use.
    refuseUnless(catalog.moves.find(moveId), 'unknownContent');
    refuseUnless(replacementId === null || catalog.moves.find(replacementId), 'unknownContent');
    const { summary } = member;
    if (!isNewerStamp(stamp, findById(summary.moveReplacements, moveId)?.stamp)) return member;
    // Sorted, so that the result does not depend on the order of arrival.
    const moveReplacements = upsertById(summary.moveReplacements, { id: moveId, stamp, replacementId }).sort(
      (first, second) => compareStrings(first.id, second.id),
    );
    return { ...member, summary: { ...summary, moveReplacements } };
  },
});
