import { createFileStore, type FileStore } from './fileStore';

/** Holds the photos of her unsent messages by message id, since the system can delete the picker's own file. */
export function openUnsentPhotoStore(userId: string): FileStore {
  return createFileStore(`unsent-photos-${userId}`);
}
