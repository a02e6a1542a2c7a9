export interface MediaFile {
  uri: string;
  mimeType: string;
}

/** Who may see a file besides its owner: her current coach, whoever can read its message, or every member. */
export type MediaAudience = { kind: 'coach' } | { kind: 'thread'; threadId: string } | { kind: 'members' };

/** Stores the signed-in user's own photos. Each method rejects if it is refused or times out. */
export interface MediaStorage {
  /**
   * Returns the file's id, which must match `idSchema` and not start with `LOCAL_PHOTO_ID_PREFIX`. One user's calls
   * with the same `idempotencyKey` must store one file and return the same id, since a lost reply causes a retry.
   */
  upload(file: MediaFile, audience: MediaAudience, idempotencyKey: string): Promise<string>;
  getUrl(id: string): Promise<string>;
  /** Succeeds if the file is gone already. */
  remove(id: string): Promise<void>;
  /** Removes any copies of `userId`'s files from this device, without the network. Called when she signs out. */
  clearCache?(userId: string): Promise<void>;
}
