const CACHE_NAME = 'media';

export async function listCachedFiles(): Promise<Record<string, string>> {
  const cache = await caches.open(CACHE_NAME);
  const entries = (await cache.keys()).map(async (request) => {
    const blob = await (await cache.match(request))?.blob();
    return blob ? [[new URL(request.url).pathname.slice(1), URL.createObjectURL(blob)]] : [];
  });
  return Object.fromEntries((await Promise.all(entries)).flat());
}

export async function downloadFile(url: string, cacheKey: string): Promise<string> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`GET ${url} returned ${response.status}`);
  const blob = await response.blob();
  await (await caches.open(CACHE_NAME)).put(`/${cacheKey}`, new Response(blob));
  return URL.createObjectURL(blob);
}

export async function removeCachedFile(cacheKey: string): Promise<void> {
  await (await caches.open(CACHE_NAME)).delete(`/${cacheKey}`);
}
