import type { CatalogContent } from './schema';

/** The catalogue as published: its content plus the address of every media id. */
export interface PublishedContent extends CatalogContent {
  media: { id: string; url: string }[];
}

export type CatalogSection = keyof PublishedContent;

/** Keeps a chunk below Firestore's 1 MiB document limit and Android's 2 MB storage entry limit. */
export const MAX_CHUNK_BYTES = 500_000;

export const MANIFEST_PATH = 'catalog/current';

/** Never written again: a version 1 app downloads what it names, and throws on an entry that it does not know. */
export const VERSION_1_MANIFEST_PATH = 'catalog/manifest';

/** Stored at `MANIFEST_PATH`, and written after all of its chunks. */
export interface CatalogManifest {
  version: string;
  /** The format version of the chunks' entries. */
  chunkFormatVersion: number;
  chunkIds: string[];
}

/** Stored at `catalogChunks/{section}-{content hash}`, and never changed. */
export interface CatalogChunk {
  section: CatalogSection;
  /** A JSON array of consecutive entries of `section`. */
  json: string;
}
