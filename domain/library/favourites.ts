import { findById } from '../collections';
import type { Summary } from '../member/types';

export type FavouriteKind = 'workout' | 'recipe';

export function getFavouriteId(kind: FavouriteKind, contentId: string): string {
  return `${kind}:${contentId}`;
}

export function isFavourite(
  favourites: Summary['favourites'],
  kind: FavouriteKind,
  contentId: string,
): boolean {
  return findById(favourites, getFavouriteId(kind, contentId))?.isOn ?? false;
}

export function filterFavourites<Entry extends { id: string }>(
  entries: Entry[],
  favourites: Summary['favourites'],
  kind: FavouriteKind,
): Entry[] {
  return entries.filter(({ id }) => isFavourite(favourites, kind, id));
}
