import { getCacheKey } from '@/lib/media/cacheKey';
import { useCatalogStore } from '@/stores/catalog.store';
import { useMediaCacheStore } from '@/stores/mediaCache.store';

export function useMediaLocations(mediaId: string | undefined) {
  const remoteUrl = useCatalogStore(({ catalog }) =>
    mediaId ? catalog?.media.find(mediaId)?.url : undefined,
  );
  const cachedUri = useMediaCacheStore((urisByKey) =>
    remoteUrl ? urisByKey[getCacheKey(remoteUrl)] : undefined,
  );
  return { remoteUrl, cachedUri };
}

/** The cached file of a published media id, or else its address. */
export function useMediaUrl(mediaId: string | undefined): string | undefined {
  const { remoteUrl, cachedUri } = useMediaLocations(mediaId);
  return cachedUri ?? remoteUrl;
}
