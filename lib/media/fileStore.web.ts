import type { FileStore } from './fileStore';

export function createFileStore(storeName: string): FileStore {
  async function storeBlob(url: string, fileName: string): Promise<Blob> {
    const response = await fetch(url);
    if (!response.ok) throw new Error(`GET ${url} returned ${response.status}`);
    const blob = await response.blob();
    await (await caches.open(storeName)).put(`/${fileName}`, new Response(blob));
    return blob;
  }

  return {
    async list() {
      const cache = await caches.open(storeName);
      const entries = (await cache.keys()).map(async (request) => {
        const blob = await (await cache.match(request))?.blob();
        return blob ? [[new URL(request.url).pathname.slice(1), URL.createObjectURL(blob)]] : [];
      });
      return Object.fromEntries((await Promise.all(entries)).flat());
    },

    download: async (url, fileName) => URL.createObjectURL(await storeBlob(url, fileName)),

    async copy(uri, fileName) {
      await storeBlob(uri, fileName);
    },

    async remove(fileName) {
      await (await caches.open(storeName)).delete(`/${fileName}`);
    },
  };
}
