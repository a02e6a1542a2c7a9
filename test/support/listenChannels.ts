import type { BrowserContext, Request } from '@playwright/test';

const REQUEST_TIMEOUT_MS = 2_000;

interface ListenRequest {
  database: string;
  addTarget?: { targetId: number };
  removeTarget?: number;
}

function readForm(post: Request): URLSearchParams {
  return new URLSearchParams(post.postData() ?? '');
}

function parseListenRequests(post: Request): ListenRequest[] {
  return [...readForm(post)].filter(([key]) => key.startsWith('req')).map(([, json]) => JSON.parse(json));
}

function listRemovals(requests: ListenRequest[]): ListenRequest[] {
  return requests.flatMap(({ database, addTarget }) =>
    addTarget && !requests.some(({ removeTarget }) => removeTarget === addTarget.targetId)
      ? [{ database, removeTarget: addTarget.targetId }]
      : [],
  );
}

/** Sends the WebChannel request that follows `posts`, with a removal for each target that they left open. */
async function removeTargets(sessionId: string, posts: Request[]): Promise<void> {
  const lastPost = posts.at(-1);
  if (!lastPost) return;
  const url = new URL(lastPost.url());
  url.searchParams.set('SID', sessionId);
  url.searchParams.set('RID', String(Number(url.searchParams.get('RID')) + 1));
  url.searchParams.set('AID', '0');

  const lastForm = readForm(lastPost);
  const offset = Number(lastForm.get('ofs')) + Number(lastForm.get('count'));
  const removals = listRemovals(posts.flatMap(parseListenRequests));
  const body = new URLSearchParams({ count: String(removals.length), ofs: String(offset) });
  removals.forEach((removal, index) => body.set(`req${index}___data__`, JSON.stringify(removal)));
  await fetch(url, { method: 'POST', body, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
}

/**
 * Returns a function that removes the Firestore listen targets of `context`. The emulator keeps those of a closed
 * channel and evaluates their queries on every write, so it slows down with each page.
 */
export function trackListenChannels(context: BrowserContext): () => Promise<void> {
  const postsBySessionId = new Map<string, Request[]>();
  let openingPosts: Request[] = [];

  context.on('request', (request) => {
    const { pathname, searchParams } = new URL(request.url());
    if (!pathname.endsWith('/Listen/channel')) return;
    const newPosts = request.method() === 'POST' ? [request] : [];
    const sessionId = searchParams.get('SID');
    // The request that opens a channel has no session id yet.
    if (!sessionId) openingPosts = newPosts;
    else postsBySessionId.set(sessionId, [...(postsBySessionId.get(sessionId) ?? openingPosts), ...newPosts]);
  });

  return async () => {
    // The emulator refuses a request for a channel that the page has closed itself.
    await Promise.allSettled(
      [...postsBySessionId].map(([sessionId, posts]) => removeTargets(sessionId, posts)),
    );
  };
}
