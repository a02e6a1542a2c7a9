import { findById, upsertById } from '../../collections';
import { getFavouriteId } from '../../library/favourites';
import type { ActionHandler } from '../context';
import { refuseUnless } from '../refusal';
import { isNewerStamp } from '../stamp';

export const setFavourite: ActionHandler<'setFavourite'> = (
  member,
  { kind, contentId, isFavourite },
  { catalog, stamp },
) => {
  refuseUnless(catalog[`${kind}s`].find(contentId), 'unknownContent');
  const id = getFavouriteId(kind, contentId);
  if (!isNewerStamp(stamp, findById(member.summary.favourites, id)?.stamp)) return member;
  const favourites = upsertById(member.summary.favourites, { id, stamp, isOn: isFavourite });
  return { ...member, summary: { ...member.summary, favourites } };
};
