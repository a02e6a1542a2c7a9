let fileUrl: string | undefined;

/** Downloads the file, since the Web Share API accepts no JSON. */
export async function shareExportFile(json: string): Promise<void> {
  removeExportFile();
  fileUrl = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href: fileUrl, download: 'daylily-data.json' }).click();
}

export function removeExportFile(): void {
  if (fileUrl) URL.revokeObjectURL(fileUrl);
}
