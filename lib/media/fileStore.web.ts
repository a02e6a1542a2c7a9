import type { FileStore } from './fileStore';

export function createFileStore(storeName: string): FileStore {
  return {
    async list() {
      const cache = await caches.open(storeName);
      const entries = (await cache.keys()).map(async (request) => {
        const blob = await (await cache.match(request))?.blob();
        return blob ? [[new URL(request.url).pathname.slice(1), URL.createObjectURL(blob)]] : [];
      });
      return Object.fromEntries((await Promise.all(entries)).flat());
    },

    async download(url, fileName) {
      const response = await fetch(url);
      if (!response.ok) throw new Error(`GET ${url} returned ${response.status}`);
      const blob = await response.blob();
      await (await caches.open(storeName)).put(`/${fileName}`, new Response(blob));
      return URL.createObjectURL(blob);
    },

    async remove(fileName) {
      await (await caches.open(storeName)).delete(`/${fileName}`);
    },
  };
}
