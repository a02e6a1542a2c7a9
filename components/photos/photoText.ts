import { hasService } from '@/lib/services';

/** Options for `t` that select a text's `_withPhotos` variant in a build with media storage. */
export function getPhotoContext(): { context?: 'withPhotos' } {
  return hasService('mediaStorage') ? { context: 'withPhotos' } : {};
}
