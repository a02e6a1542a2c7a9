import * as ImagePicker from 'expo-image-picker';

import { MAX_PHOTO_BYTES } from '@/domain/limits';
import type { MediaFile } from '@/types/mediaStorage';

import { reencodePhoto } from './reencodePhoto';

const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: ['images'],
  quality: 0.8,
  // Without this, an iPhone returns the original HEIC file, which most browsers cannot show.
  preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

export type PhotoSource = 'camera' | 'gallery';

/** Returns a copy without metadata. Rejects if the picked file is not an image, or is corrupt. */
export async function pickPhotoFile(
  source: PhotoSource,
): Promise<MediaFile | 'cancelled' | 'cameraDenied' | 'tooLarge'> {
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted)
    return 'cameraDenied';
  const launchPicker =
    source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const asset = (await launchPicker(PICKER_OPTIONS)).assets?.[0];
  if (!asset) return 'cancelled';
  if ((asset.fileSize ?? 0) > MAX_PHOTO_BYTES) return 'tooLarge';
  return reencodePhoto(asset.uri);
}
