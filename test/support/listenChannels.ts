import type { BrowserContext } from '@playwright/test';

/**
 * Returns a function that ends the Firestore listen channels of `context`. The emulator keeps those of a closed
 * page and evaluates their queries on every write, so it slows down with each page.
 */
export function trackListenChannels(context: BrowserContext): () => Promise<void> {
  const urlsBySessionId = new Map<string, URL>();
  context.on('request', (request) => {
    const url = new URL(request.url());
    const sessionId = url.searchParams.get('SID');
    if (sessionId && request.method() === 'POST' && url.pathname.endsWith('/Listen/channel')) {
      url.searchParams.set('TYPE', 'terminate');
      url.searchParams.set('RID', String(Number(url.searchParams.get('RID')) + 1));
      urlsBySessionId.set(sessionId, url);
    }
  });

  return async () => {
    await Promise.allSettled(
      [...urlsBySessionId.values()].map((url) =>
        fetch(url, { method: 'POST', signal: AbortSignal.timeout(1_000) }),
      ),
    );
  };
}
