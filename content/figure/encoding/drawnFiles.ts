import { readdirSync } from 'node:fs';
import path from 'node:path';

export const MEDIA_DIRECTORY = path.join(__dirname, '..', '..', 'media');

const DRAWN_FILE_PATTERN = /^(gifs|posters|loops)\/.+\.(gif|webp|mp4)$/;

/** Returns the media ids of the GIFs, posters and loops in `MEDIA_DIRECTORY`. */
export function listDrawnMediaIds(): string[] {
  return readdirSync(MEDIA_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .map((filePath) => filePath.replaceAll(path.sep, '/'))
    .filter((mediaId) => DRAWN_FILE_PATTERN.test(mediaId));
}
