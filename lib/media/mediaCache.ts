import { Directory, File, Paths } from 'expo-file-system';

// The system may empty the cache directory at any time, and saved workouts must stay.
const mediaDirectory = new Directory(Paths.document, 'media');

/** Maps each cache key to its local URI. */
export async function listCachedFiles(): Promise<Record<string, string>> {
  mediaDirectory.create({ idempotent: true });
  return Object.fromEntries(mediaDirectory.list().map((file) => [file.name, file.uri]));
}

/** Returns the local URI. */
export async function downloadFile(url: string, cacheKey: string): Promise<string> {
  // Android leaves a partial file after a failed download, so a file is moved in only once it is whole.
  const download = new File(Paths.cache, cacheKey);
  await File.downloadFileAsync(url, download, { idempotent: true });
  download.move(mediaDirectory);
  return download.uri;
}

export async function removeCachedFile(cacheKey: string): Promise<void> {
  new File(mediaDirectory, cacheKey).delete();
}
