import { readdirSync, readFileSync } from 'node:fs';

import { STAFF_ID_FIELDS } from '@/domain/member/account';
import { ROSTER_ORDERINGS } from '@/domain/roster/sorting';
import { resolveFromRoot } from '@/scripts/support/paths';

// The emulator enforces no index, so these tests read each query's clauses from its statement in the source.

const { indexes, fieldOverrides } = JSON.parse(
  readFileSync(resolveFromRoot('firestore.indexes.json'), 'utf8'),
);

const statements = ['lib/firestore', 'functions/src', 'scripts'].flatMap((directory) =>
  readdirSync(resolveFromRoot(directory), { recursive: true })
    .filter((fileName) => fileName.endsWith('.ts'))
    .flatMap((fileName) => readFileSync(resolveFromRoot(directory, fileName), 'utf8').split(';')),
);

/** The index fields that a statement's query needs, or null if single-field indexes serve it. */
function getCompositeFields(statement) {
  const clauses = [...statement.matchAll(/(where|orderBy)\('([\w.]+)'(?:, '([^']+)')?/g)];
  const fieldsByPath = new Map(
    clauses.map(([, , fieldPath, operator]) => [
      fieldPath,
      operator === 'array-contains'
        ? { fieldPath, arrayConfig: 'CONTAINS' }
        : { fieldPath, order: operator === 'desc' ? 'DESCENDING' : 'ASCENDING' },
    ]),
  );
  const isOrdered = clauses.some(([, clause, , operator]) => clause === 'orderBy' || /[<>!]/.test(operator));
  return isOrdered && fieldsByPath.size > 1 ? [...fieldsByPath.values()] : null;
}

/** lib/firestore/roster.ts computes its field names, so its statements do not show them. */
function listRosterIndexFields() {
  const createField = (fieldPath, direction) => ({
    fieldPath,
    order: direction === 'desc' ? 'DESCENDING' : 'ASCENDING',
  });
  const nameField = { fieldPath: 'namePrefixes', arrayConfig: 'CONTAINS' };
  return Object.entries(STAFF_ID_FIELDS).flatMap(([specialty, staffIdField]) => [
    [
      createField(staffIdField),
      createField(`alertPriorities.${specialty}`),
      createField('lastActiveDate', 'desc'),
    ],
    ...Object.values(ROSTER_ORDERINGS).flatMap(({ field, direction }) => [
      [createField(staffIdField), createField(field, direction)],
      [createField(staffIdField), nameField, createField(field, direction)],
    ]),
  ]);
}

/** lib/firestore/inbox.ts builds each query from two statements. */
function listInboxIndexFields() {
  const orderFields = [
    { fieldPath: 'waitingSince', order: 'ASCENDING' },
    { fieldPath: 'lastMessageAt', order: 'DESCENDING' },
  ];
  return ['readerIds', 'coverGrant.staffIds'].flatMap((fieldPath) =>
    orderFields.map((orderField) => [{ fieldPath, arrayConfig: 'CONTAINS' }, orderField]),
  );
}

it('declares exactly the composite indexes that the queries need', () => {
  const requiredFields = [
    ...statements.map(getCompositeFields).filter(Boolean),
    ...listRosterIndexFields(),
    ...listInboxIndexFields(),
  ];
  const declaredFields = indexes.map((index) => index.fields);
  expect(declaredFields).toEqual(expect.arrayContaining(requiredFields));
  expect(requiredFields).toEqual(expect.arrayContaining(declaredFields));
});

it('declares an index for each collection group query', () => {
  const required = statements.flatMap(
    (statement) => /collectionGroup\('(\w+)'\)\s*\.where\('(\w+)'/.exec(statement)?.slice(1).join('.') ?? [],
  );
  const declared = fieldOverrides
    .filter((override) => override.indexes.some(({ queryScope }) => queryScope === 'COLLECTION_GROUP'))
    .map(({ collectionGroup, fieldPath }) => `${collectionGroup}.${fieldPath}`);
  expect(new Set(required)).toEqual(new Set(declared));
});
