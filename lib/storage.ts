import AsyncStorage from '@react-native-async-storage/async-storage';

import { hashString } from '@/domain/hash';
import { FORMAT_VERSION } from '@/domain/limits';

// A record is `{format version}:{checksum}:{JSON}`. The checksum detects damage without a schema check.
const HEADER_PATTERN = /^(\d+):(\d+):/;

function decodeRecord<Value>(text: string | null): Value | null {
  const header = text && HEADER_PATTERN.exec(text);
  if (!header) return null;
  const json = text.slice(header[0].length);
  return Number(header[2]) === hashString(json) ? JSON.parse(json) : null;
}

/** Every key of a user has this prefix, so that signing out can remove all of hers. */
export function getUserKey(userId: string, name: string): string {
  return `user/${userId}/${name}`;
}

/** Null when the record is missing or damaged. */
export async function readRecord<Value>(key: string): Promise<Value | null> {
  return decodeRecord(await AsyncStorage.getItem(key));
}

export function writeRecord(key: string, value: unknown): Promise<void> {
  const json = JSON.stringify(value);
  return AsyncStorage.setItem(key, `${FORMAT_VERSION}:${hashString(json)}:${json}`);
}

export async function listKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** The intact records whose keys start with `prefix`, in no particular order. */
export async function readRecords<Value>(prefix: string): Promise<Value[]> {
  const pairs = await AsyncStorage.multiGet(await listKeys(prefix));
  return pairs.flatMap(([, text]) => decodeRecord<Value>(text) ?? []);
}

export async function removeRecords(keys: string[]): Promise<void> {
  // Android rejects an empty list of keys.
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
