import { test as base, expect } from '@playwright/test';

import { trackListenChannels } from '@/test/support/listenChannels';
import { TEST_ZONE } from '@/test/support/members';
import { installTapClock } from '@/test/support/tapClock';
import { USES_DEV_STACK } from '@/test/support/testStack';

// Chromium itself logs every failed request, which being offline and a refused sign-in both cause.
const NETWORK_LOG_PATTERN = /^Failed to load resource: (net::ERR_|.* status of (400|403|429) )/;

async function prepareContext(context, consoleErrors) {
  context.on('weberror', (webError) =>
    consoleErrors.push(webError.error().stack || webError.error().message),
  );
  context.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text())) {
      consoleErrors.push(`${message.text()} (${message.location().url})`);
    }
  });
  await installTapClock(context);
  // A saved source file would otherwise reload the page in the middle of a test.
  if (USES_DEV_STACK) await context.routeWebSocket(/\/(hot|message)/, () => {});
}

export const test = base.extend({
  timezoneId: TEST_ZONE,

  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern here.
  consoleErrors: async ({}, provide) => {
    const consoleErrors = [];
    await provide(consoleErrors);
    expect(consoleErrors).toEqual([]);
  },

  context: async ({ context, consoleErrors }, provide) => {
    await prepareContext(context, consoleErrors);
    const endListenChannels = trackListenChannels(context);
    await provide(context);
    await context.close();
    await endListenChannels();
  },

  /** Another device, with its own storage. */
  secondPage: async ({ browser, consoleErrors }, provide) => {
    const context = await browser.newContext();
    await prepareContext(context, consoleErrors);
    const endListenChannels = trackListenChannels(context);
    await provide(await context.newPage());
    await context.close();
    await endListenChannels();
  },
});

export { expect };
