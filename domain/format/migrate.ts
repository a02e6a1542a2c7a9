import type { CatalogSection } from '../catalog/published';
import { FORMAT_VERSION } from '../limits';
import type { MigrationStep } from './step';
import { STEP_TO_VERSION_2 } from './version2';

/** The step at index `n` converts format version `n + 1` to `n + 2`. */
export const MIGRATION_STEPS: MigrationStep[] = [STEP_TO_VERSION_2];

/** Thrown for data that a later release stored. The caller must neither use nor overwrite that data. */
export class NewerFormatError extends Error {
  constructor(formatVersion: number) {
    super(`Format version ${formatVersion} is newer than FORMAT_VERSION ${FORMAT_VERSION}`);
  }
}

export function isNewerFormat(formatVersion = 1): boolean {
  return formatVersion > FORMAT_VERSION;
}

export function assertReadableFormat(formatVersion: number): void {
  if (isNewerFormat(formatVersion)) throw new NewerFormatError(formatVersion);
}

/** Applies migration `name` of `table` from each step after `formatVersion`. */
function applySteps<Value>(
  table: keyof MigrationStep,
  name: string,
  value: Value,
  formatVersion: number,
): Value {
  assertReadableFormat(formatVersion);
  let migrated = value;
  for (const step of MIGRATION_STEPS.slice(formatVersion - 1)) {
    const migrations = step[table] as Record<string, (value: Value) => Value>;
    // `name` can come from a request, so it must not select an inherited property.
    const migrateValue = Object.hasOwn(migrations, name) ? migrations[name] : undefined;
    if (migrateValue) migrated = migrateValue(migrated);
  }
  return migrated;
}

export function migrateDocument<Data extends { formatVersion?: number }>(
  collectionId: string,
  data: Data,
): Data {
  if (data.formatVersion === FORMAT_VERSION) return data;
  const migrated = applySteps('documents', collectionId, data, data.formatVersion ?? 1);
  return data.formatVersion === undefined ? migrated : { ...migrated, formatVersion: FORMAT_VERSION };
}

/** `action` may be any JSON value. One that is not an action is returned unchanged, for validation to refuse. */
export function migrateAction<Input>(action: Input, formatVersion: number): Input {
  const type = (action as { type?: unknown } | null)?.type;
  return applySteps('actions', typeof type === 'string' ? type : '', action, formatVersion);
}

export function migrateDeviceRecord<Value>(name: string, value: Value, formatVersion: number): Value {
  return applySteps('deviceRecords', name, value, formatVersion);
}

export function migrateCatalogEntry<Entry>(
  section: CatalogSection,
  entry: Entry,
  formatVersion: number,
): Entry {
  return applySteps('catalogEntries', section, entry, formatVersion);
}
