import { getContentHash } from '@/content/join/contentHash';
import {
  MAX_CHUNK_BYTES,
  type CatalogChunk,
  type CatalogSection,
  type PublishedContent,
} from '@/domain/catalog/published';

import { ScriptError } from '../support/runScript';

const OPENING_BRACKET_BYTES = 1;

/** One non-ASCII character makes a JavaScript engine use two bytes for every character of a chunk, at each launch. */
function toAsciiJson(value: unknown): string {
  return JSON.stringify(value).replace(
    /[\u0080-\uffff]/g,
    (codeUnit) => `\\u${codeUnit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** Serialises `entries` as consecutive JSON arrays of at most MAX_CHUNK_BYTES each. */
function splitSection(section: CatalogSection, entries: { id: string }[]): string[] {
  const jsonArrays: string[] = [];
  let chunkEntries: { id: string }[] = [];
  let chunkBytes = OPENING_BRACKET_BYTES;

  for (const entry of entries) {
    // A comma or the closing bracket follows each entry.
    const entryBytes = toAsciiJson(entry).length + 1;
    if (OPENING_BRACKET_BYTES + entryBytes > MAX_CHUNK_BYTES) {
      throw new ScriptError(`${section} "${entry.id}" does not fit in a chunk of ${MAX_CHUNK_BYTES} bytes.`);
    }
    if (chunkBytes + entryBytes > MAX_CHUNK_BYTES) {
      jsonArrays.push(toAsciiJson(chunkEntries));
      chunkEntries = [];
      chunkBytes = OPENING_BRACKET_BYTES;
    }
    chunkEntries.push(entry);
    chunkBytes += entryBytes;
  }
  return [...jsonArrays, toAsciiJson(chunkEntries)];
}

/** Returns the chunks of `content` by document id, in manifest order. */
export function buildChunks(content: PublishedContent): Map<string, CatalogChunk> {
  const chunksById = new Map<string, CatalogChunk>();
  for (const section of Object.keys(content) as CatalogSection[]) {
    for (const json of splitSection(section, content[section])) {
      chunksById.set(`${section}-${getContentHash(json)}`, { section, json });
    }
  }
  return chunksById;
}
