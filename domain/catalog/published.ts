import type { CatalogContent } from './schema';

/** The catalogue as published: its content plus the address of every media id. */
export interface PublishedContent extends CatalogContent {
  media: { id: string; url: string }[];
}

export type CatalogSection = keyof PublishedContent;

/** Keeps a chunk below Firestore's 1 MiB document limit and Android's 2 MB storage entry limit. */
export const MAX_CHUNK_BYTES = 500_000;

/** Stored at `catalog/manifest`, and written after all of its chunks. */
export interface CatalogManifest {
  version: string;
  chunkIds: string[];
}

/** Stored at `catalogChunks/{section}-{content hash}`, and never changed. */
export interface CatalogChunk {
  section: CatalogSection;
  /** A JSON array of consecutive entries of `section`. */
  json: string;
}
