import { z } from 'zod/v3';

import { defineAction } from '../actions/definition';
import { refuseUnless } from '../actions/refusal';
import { isNewerStamp } from '../actions/stamp';
import { findById, listUnique, upsertById } from '../collections';
import { idSchema } from '../validation';
import { getFavouriteId } from './favourites';

export const setFavourite = defineAction({
  type: 'setFavourite',
  fields: { kind: z.enum(['workout', 'recipe']), contentId: idSchema, isFavourite: z.boolean() },
  handleAction(member, { kind, contentId, isFavourite }, { catalog, stamp }) {
    refuseUnless(catalog[`${kind}s`].find(contentId), 'unknownContent');
    const id = getFavouriteId(kind, contentId);
    if (!isNewerStamp(stamp, findById(member.summary.favourites, id)?.stamp)) return member;
    const favourites = upsertById(member.summary.favourites, { id, stamp, isOn: isFavourite });
    return { ...member, summary: { ...member.summary, favourites } };
  },
});

export const markMasterClassWatched = defineAction({
  type: 'markMasterClassWatched',
  fields: { workoutId: idSchema },
  isBookkeeping: true,
  handleAction(member, { workoutId }, { catalog }) {
    refuseUnless(catalog.workouts.find(workoutId)?.isMasterClass, 'unknownContent');
    // Sorted, so that the result does not depend on the order of arrival.
    const watchedMasterClassIds = listUnique([...member.summary.watchedMasterClassIds, workoutId]).sort();
    return { ...member, summary: { ...member.summary, watchedMasterClassIds } };
  },
});
