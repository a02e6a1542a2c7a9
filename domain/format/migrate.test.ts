import { FORMAT_VERSION } from '../limits';
import { migrateAction, migrateDocument, MIGRATION_STEPS, NewerFormatError } from './migrate';
import { createCatalogFromChunks } from '../catalog/chunks';

jest.mock('./version2', () => {
  const markMigrated = (value) => ({ ...value, isMigrated: true });
  return {
    STEP_TO_VERSION_2: {
      documents: { days: markMigrated, threads: markMigrated },
      actions: { openDay: markMigrated },
      catalogEntries: { tips: markMigrated },
    },
  };
});

it('has a step to every format version after the first', () => {
  expect(MIGRATION_STEPS).toHaveLength(FORMAT_VERSION - 1);
});

it('migrates an older document and raises its formatVersion', () => {
  expect(migrateDocument('days', { formatVersion: 1 })).toEqual({
    formatVersion: FORMAT_VERSION,
    isMigrated: true,
  });
});

it('returns a current document unchanged', () => {
  const day = { formatVersion: FORMAT_VERSION };
  expect(migrateDocument('days', day)).toBe(day);
});

it('migrates a document that has no formatVersion, and adds none', () => {
  expect(migrateDocument('threads', {})).toStrictEqual({ isMigrated: true });
});

it('throws for a newer document', () => {
  expect(() => migrateDocument('days', { formatVersion: FORMAT_VERSION + 1 })).toThrow(NewerFormatError);
});

it('migrates an action by its type', () => {
  expect(migrateAction({ type: 'openDay' }, 1)).toEqual({ type: 'openDay', isMigrated: true });
});

it.each([null, 7, {}, { type: '__proto__' }, { type: 'toString' }])(
  'returns the malformed action %j unchanged',
  (input) => {
    expect(migrateAction(input, 1)).toBe(input);
  },
);

it('migrates the entries of an older catalogue', () => {
  const chunks = [{ section: 'tips', json: '[{"id":"tip"}]' }];
  const catalog = createCatalogFromChunks({ version: 'old', chunkFormatVersion: 1 }, chunks);
  expect(catalog.tips.list()).toEqual([{ id: 'tip', isMigrated: true }]);
});
