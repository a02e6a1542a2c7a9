import { getCacheKey } from '@/lib/media/cacheKey';
import { useCatalogStore } from '@/stores/catalog.store';
import { useMediaCacheStore } from '@/stores/mediaCache.store';

/** The cached file of a published media id, or else its address. */
export function useMediaUrl(mediaId: string | undefined): string | undefined {
  const url = useCatalogStore(({ catalog }) => (mediaId ? catalog?.media.find(mediaId)?.url : undefined));
  return useMediaCacheStore((urisByKey) => (url ? urisByKey[getCacheKey(url)] : undefined)) ?? url;
}
