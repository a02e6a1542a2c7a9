import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { MediaFile } from '@/types/mediaStorage';

const MAX_EDGE_PIXELS = 1_600;
const JPEG_QUALITY = 0.8;

/**
 * Encodes the pixels of the image at `uri` as a new JPEG, which has none of its metadata, such as its GPS position.
 * Decoding applies its EXIF orientation. Rejects if the file is not an image, or is corrupt.
 */
export async function reencodePhoto(uri: string): Promise<MediaFile> {
  const context = ImageManipulator.manipulate(uri);
  let original, resized;
  try {
    original = await context.renderAsync();
    const longerEdge = original.width >= original.height ? 'width' : 'height';
    if (original[longerEdge] > MAX_EDGE_PIXELS) context.resize({ [longerEdge]: MAX_EDGE_PIXELS });
    resized = await context.renderAsync();
    const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return { uri: saved.uri, mimeType: 'image/jpeg' };
  } finally {
    // A decoded photo takes tens of megabytes of native memory.
    [original, resized, context].forEach((nativeObject) => nativeObject?.release());
  }
}
