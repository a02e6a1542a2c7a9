import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { MINUTE_MS } from '@/domain/dates';

/** On Android the receiving app can read the file after the share sheet has closed. */
const RETENTION_MS = 10 * MINUTE_MS;

let removalTimer: ReturnType<typeof setTimeout> | undefined;

function getExportFile(): File {
  return new File(Paths.cache, 'daylily-data.json');
}

/**
 * Offers `json` as a file in the share sheet, and removes it after `RETENTION_MS`. On iOS the promise stays
 * pending if she chooses a destination and then cancels.
 */
export async function shareExportFile(json: string): Promise<void> {
  const file = getExportFile();
  file.write(json);
  clearTimeout(removalTimer);
  removalTimer = setTimeout(removeExportFile, RETENTION_MS);
  await shareAsync(file.uri, { mimeType: 'application/json' });
}

export function removeExportFile(): void {
  const file = getExportFile();
  if (file.exists) file.delete();
}
