import { useState } from 'react';

import { pickPhotoFile, type PhotoSource } from '@/lib/media/pickPhoto';
import { t } from '@/locales';
import type { MediaFile } from '@/types/mediaStorage';

export type PhotoPicker = ReturnType<typeof usePhotoPicker>;

/** `isPicking` lasts until the photo is re-encoded. A form must not submit before then, or it would omit the photo. */
export function usePhotoPicker(onPick: (file: MediaFile) => void) {
  const [isPicking, setIsPicking] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const clearError = () => setErrorMessage(undefined);

  async function pickPhoto(source: PhotoSource): Promise<void> {
    clearError();
    setIsPicking(true);
    const result = await pickPhotoFile(source).catch(() => 'unreadable' as const);
    setIsPicking(false);
    if (typeof result !== 'string') onPick(result);
    else if (result !== 'cancelled') setErrorMessage(t(`photos.${result}`));
  }

  return { pickPhoto, isPicking, errorMessage, clearError };
}
