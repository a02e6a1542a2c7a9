import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

function getExportFile(): File {
  return new File(Paths.cache, 'daylily-data.json');
}

/**
 * Offers `json` as a file in the share sheet. The file outlives this call, since on Android the receiving app can
 * read it later. On iOS the promise stays pending if she chooses a destination and then cancels.
 */
export async function shareExportFile(json: string): Promise<void> {
  const file = getExportFile();
  file.write(json);
  await shareAsync(file.uri, { mimeType: 'application/json' });
}

export function removeExportFile(): void {
  const file = getExportFile();
  if (file.exists) file.delete();
}
