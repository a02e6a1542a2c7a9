import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { createCatalogFromChunks } from '@/domain/catalog/chunks';
import { migrateDocument } from '@/domain/format/migrate';
import { decodeMember, decodeSummary } from '@/domain/member/storedFormat';

/** The JSON of an AsyncStorage record, with no migration. */
export function parseRecord(text) {
  return JSON.parse(text.replace(/^\d+:\d+:/, ''));
}

/** The AsyncStorage records in which release 1.0 cached its whole catalogue. */
export function readVersion1CatalogRecords() {
  const archive = readFileSync(path.join(__dirname, '../storedData/version1Catalog.json.gz'));
  return JSON.parse(gunzipSync(archive).toString());
}

export function createVersion1Catalog() {
  const records = readVersion1CatalogRecords();
  const { version, chunks } = parseRecord(records['catalog/index']);
  return createCatalogFromChunks(
    { version, chunkFormatVersion: 1 },
    chunks.map(({ id, section }) => ({ section, json: records[`catalog/chunk/${id}`] })),
  );
}

/** The migrated summary and days of the member in the Firestore documents of `sample`. */
export function decodeSampleMember({ userIds, firestore }) {
  const summaryPath = `members/${userIds.member}`;
  const days = Object.entries(firestore)
    .filter(([documentPath]) => documentPath.startsWith(`${summaryPath}/days/`))
    .map(([, day]) => migrateDocument('days', day));
  return decodeMember(decodeSummary(migrateDocument('members', firestore[summaryPath])), days, []);
}

/** The outbox of `sample` in dispatch order, as its own release would send it. */
export function listSampleActions({ device }) {
  return Object.entries(device)
    .filter(([key]) => key.includes('/outbox/'))
    .map(([, text]) => parseRecord(text))
    .sort((first, second) => first.sequence - second.sequence)
    .map(({ action }) => action);
}
