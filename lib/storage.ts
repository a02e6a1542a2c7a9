import AsyncStorage from '@react-native-async-storage/async-storage';

import { isNewerFormat, migrateDeviceRecord } from '@/domain/format/migrate';
import { hashString } from '@/domain/hash';
import { FORMAT_VERSION } from '@/domain/limits';

import { newerDataStore } from './newerData';

// A record is `{format version}:{checksum}:{JSON}`. The checksum detects damage without a schema check.
const HEADER_PATTERN = /^(\d+):(\d+):/;
const USER_PREFIX_PATTERN = /^user\/[^/]+\//;

/** For a record whose key contains an id, which a step's `deviceRecords` cannot name. */
type RecordMigration<Value> = (value: Value, formatVersion: number) => Value;

function decodeRecord<Value>(
  key: string,
  text: string | null,
  migrateValue?: RecordMigration<Value>,
): Value | null {
  const header = text && HEADER_PATTERN.exec(text);
  if (!header) return null;
  const json = text.slice(header[0].length);
  if (Number(header[2]) !== hashString(json)) return null;

  const formatVersion = Number(header[1]);
  if (isNewerFormat(formatVersion)) newerDataStore.setState({ isOnDevice: true });
  const value = migrateDeviceRecord<Value>(
    key.replace(USER_PREFIX_PATTERN, ''),
    JSON.parse(json),
    formatVersion,
  );
  return migrateValue ? migrateValue(value, formatVersion) : value;
}

/** Every key of a user has this prefix, so that signing out can remove all of hers. */
export function getUserKey(userId: string, name: string): string {
  return `user/${userId}/${name}`;
}

/** The record in the current format, or null if it is missing or damaged. Throws `NewerFormatError` for a newer one. */
export async function readRecord<Value>(
  key: string,
  migrateValue?: RecordMigration<Value>,
): Promise<Value | null> {
  return decodeRecord(key, await AsyncStorage.getItem(key), migrateValue);
}

/** Storage is read-only once a newer record is found, so that the updated app finds it unchanged. */
function assertWritableStorage(): void {
  if (newerDataStore.getState().isOnDevice)
    throw new Error(`Storage is read-only: it has a record newer than FORMAT_VERSION ${FORMAT_VERSION}`);
}

export function encodeRecord(value: unknown): string {
  const json = JSON.stringify(value);
  return `${FORMAT_VERSION}:${hashString(json)}:${json}`;
}

export async function writeRecord(key: string, value: unknown): Promise<void> {
  assertWritableStorage();
  return AsyncStorage.setItem(key, encodeRecord(value));
}

export async function listKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** The intact records whose keys start with `prefix`, in no particular order. */
export async function readRecords<Value>(
  prefix: string,
  migrateValue?: RecordMigration<Value>,
): Promise<Value[]> {
  const pairs = await AsyncStorage.multiGet(await listKeys(prefix));
  return pairs.flatMap(([key, text]) => decodeRecord(key, text, migrateValue) ?? []);
}

export async function removeRecords(keys: string[]): Promise<void> {
  assertWritableStorage();
  // Android rejects an empty list of keys.
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
