import { useCatalogStore } from '@/stores/catalog.store';

export function useMediaUrl(mediaId: string | undefined): string | undefined {
  return useCatalogStore(({ catalog }) => (mediaId ? catalog?.media.find(mediaId)?.url : undefined));
}
