import { expect } from '@playwright/test';

import { TEST_PORTS } from '@/test/support/testStack';

const isAppUrl = (url) => Number(url.port) === TEST_PORTS.web;
const isBackendUrl = (url) => url.protocol === 'http:' && !isAppUrl(url);

/** NetInfo listens for this event, which Chromium's network emulation does not always dispatch. */
async function setOffline(page, isOffline) {
  await page.context().setOffline(isOffline);
  await expect.poll(() => page.evaluate(() => navigator.onLine)).toBe(!isOffline);
  await page.evaluate(() => navigator.connection.dispatchEvent(new Event('change')));
}

/** Airplane mode. The app's own files still load, as they do from a phone's bundle. */
export async function goOffline(page) {
  await page.context().route(isAppUrl, async (route) => {
    const response = await fetch(route.request().url());
    const body = Buffer.from(await response.arrayBuffer());
    await route.fulfill({ status: response.status, contentType: response.headers.get('Content-Type'), body });
  });
  // Chromium treats a page served by the route above as remote, and asks before it may reach the emulators.
  await page.context().grantPermissions(['local-network-access']);
  await setOffline(page, true);
}

export async function goOnline(page) {
  await setOffline(page, false);
}

/** The device is online, but no new request reaches the backend. */
export async function blockBackend(page) {
  await page.context().route(isBackendUrl, (route) => route.abort());
}

export async function unblockBackend(page) {
  await page.context().unroute(isBackendUrl);
}
