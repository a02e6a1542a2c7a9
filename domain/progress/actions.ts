import { defineAction } from '../actions/definition';
import { dateKeySchema, idSchema } from '../validation';
import { getYear } from './entries';
import { progressEntrySchema } from './schema';
import { createVersion, saveVersion } from './versions';

/** The photos that she removed from an entry. A format version 1 action lacks this field. */
const removedPhotoIdsSchema = idSchema.array().max(100).optional();

export const saveProgressEntry = defineAction({
  type: 'saveProgressEntry',
  fields: {
    entry: progressEntrySchema,
    previousDate: dateKeySchema.optional(),
    removedPhotoIds: removedPhotoIdsSchema,
  },
  listReadYears: ({ entry, previousDate }) => [entry.date, previousDate ?? entry.date].map(getYear),
  listPhotoIds: ({ entry, removedPhotoIds = [] }) => ({
    keptIds: entry.photoIds,
    removedIds: removedPhotoIds,
  }),
  mapPhotoIds: ({ entry, removedPhotoIds }, mapIds) => ({
    entry: { ...entry, photoIds: mapIds(entry.photoIds) },
    removedPhotoIds: removedPhotoIds && mapIds(removedPhotoIds),
  }),
  handleAction(member, { entry, previousDate, removedPhotoIds }, { stamp, today }) {
    const { id, date } = entry;
    const hasChangedYear = previousDate !== undefined && getYear(previousDate) !== getYear(date);
    const base = hasChangedYear
      ? saveVersion(member, previousDate, { id, stamp, entry: null }, today)
      : member;
    return saveVersion(base, date, createVersion({ id, stamp, entry }, removedPhotoIds), today);
  },
});

export const removeProgressEntry = defineAction({
  type: 'removeProgressEntry',
  fields: { date: dateKeySchema, entryId: idSchema, removedPhotoIds: removedPhotoIdsSchema },
  listReadYears: ({ date }) => [getYear(date)],
  listPhotoIds: ({ removedPhotoIds = [] }) => ({ keptIds: [], removedIds: removedPhotoIds }),
  mapPhotoIds: ({ removedPhotoIds }, mapIds) => ({
    removedPhotoIds: removedPhotoIds && mapIds(removedPhotoIds),
  }),
  handleAction: (member, { entryId, date, removedPhotoIds }, { stamp, today }) =>
    saveVersion(member, date, createVersion({ id: entryId, stamp, entry: null }, removedPhotoIds), today),
});
