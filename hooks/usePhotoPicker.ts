import * as ImagePicker from 'expo-image-picker';
import { useState } from 'react';

import { MAX_PHOTO_BYTES } from '@/domain/limits';
import { t } from '@/locales';
import type { MediaFile } from '@/types/mediaStorage';

const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: ['images'],
  quality: 0.8,
  // Without this, an iPhone returns the original HEIC file, which most browsers cannot show.
  preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

type PhotoSource = 'camera' | 'gallery';
type PickResult = MediaFile | 'cancelled' | 'cameraDenied' | 'tooLarge' | 'unreadable';

async function pickFile(source: PhotoSource): Promise<PickResult> {
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted)
    return 'cameraDenied';
  const launchPicker =
    source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const asset = (await launchPicker(PICKER_OPTIONS)).assets?.[0];
  if (!asset) return 'cancelled';

  const { uri, mimeType = 'image/jpeg', fileSize: byteCount = 0 } = asset;
  if (byteCount > MAX_PHOTO_BYTES) return 'tooLarge';
  return mimeType.startsWith('image/') ? { uri, mimeType, byteCount } : 'unreadable';
}

export function usePhotoPicker(onPick: (file: MediaFile) => void) {
  const [errorMessage, setErrorMessage] = useState<string>();

  async function pickPhoto(source: PhotoSource): Promise<void> {
    setErrorMessage(undefined);
    const result = await pickFile(source).catch(() => 'unreadable' as const);
    if (typeof result !== 'string') onPick(result);
    else if (result !== 'cancelled') setErrorMessage(t(`photos.${result}`));
  }

  return { pickPhoto, errorMessage };
}
