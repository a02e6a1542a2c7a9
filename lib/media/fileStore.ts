import { Directory, File, Paths } from 'expo-file-system';

export interface FileStore {
  /** Maps each file name to its local URI. */
  list(): Promise<Record<string, string>>;
  /** Returns the local URI. */
  download(url: string, fileName: string): Promise<string>;
  /** Copies the local file at `uri` into the store. */
  copy(uri: string, fileName: string): Promise<void>;
  remove(fileName: string): Promise<void>;
}

export function createFileStore(storeName: string): FileStore {
  // The system may empty the cache directory at any time, and saved workouts must stay.
  const directory = new Directory(Paths.document, storeName);
  directory.create({ idempotent: true });

  return {
    list: async () => Object.fromEntries(directory.list().map((file) => [file.name, file.uri])),

    async download(url, fileName) {
      // Android leaves a partial file after a failed download, so a file is moved in only once it is whole.
      const file = new File(Paths.cache, fileName);
      await File.downloadFileAsync(url, file, { idempotent: true });
      file.move(directory);
      return file.uri;
    },

    copy: async (uri, fileName) => new File(uri).copy(new File(directory, fileName)),

    remove: async (fileName) => new File(directory, fileName).delete(),
  };
}
