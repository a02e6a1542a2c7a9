import type { FileStore } from './fileStore';

/** Removes the files of `store` whose names satisfy `isRemoved`, or all of them without it. */
export async function removeFiles(
  store: FileStore,
  isRemoved: (fileName: string) => boolean = () => true,
): Promise<void> {
  const fileNames = Object.keys(await store.list()).filter(isRemoved);
  await Promise.all(fileNames.map(store.remove));
}
