export interface StoredPhoto {
  /** The id that the app's `upload` returned. */
  id: string;
  /** Downloads the photo without signing in, for at least 7 days. */
  url: string;
}

/** The server's half of a media storage provider. Each method rejects if it is refused or times out. */
export interface ServerMediaStorage {
  /** Every photo that `userId` has uploaded, for her data export. */
  listPhotos(userId: string): Promise<StoredPhoto[]>;
  /** Removes every photo that `userId` has uploaded. Succeeds if there is none. */
  removePhotos(userId: string): Promise<void>;
}
