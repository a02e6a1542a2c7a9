import { createCatalog, type Catalog } from './catalog';
import { skipUnknownEntries } from './knownEntries';
import type { CatalogChunk, CatalogManifest, CatalogSection, PublishedContent } from './published';
import { assertReadableFormat, migrateCatalogEntry } from '../format/migrate';

/** The entries of `section` in `chunks`, migrated from `formatVersion`. */
export function parseSection(
  chunks: CatalogChunk[],
  section: CatalogSection,
  formatVersion: number,
): { id: string }[] {
  return chunks
    .filter((chunk) => chunk.section === section)
    .flatMap((chunk) => JSON.parse(chunk.json))
    .map((entry) => migrateCatalogEntry(section, entry, formatVersion));
}

/** Throws `NewerFormatError` if `chunkFormatVersion` is newer than this release's. */
export function createCatalogFromChunks(
  { version, chunkFormatVersion }: Omit<CatalogManifest, 'chunkIds'>,
  chunks: CatalogChunk[],
): Catalog {
  assertReadableFormat(chunkFormatVersion);
  return createCatalog(
    version,
    (section) =>
      skipUnknownEntries(
        section,
        parseSection(chunks, section, chunkFormatVersion),
      ) as PublishedContent[typeof section],
  );
}
