import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from '@/test/support/chromium';
import { TEST_PORTS } from '@/test/support/testStack';

// Workers load this file again, and inherit the run id from the main process.
process.env.TEST_RUN_ID ??= `${Date.now()}-${process.pid}`;

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  // Playwright empties this directory when it starts, so concurrent runs cannot share one.
  outputDir: `test-results/${process.env.TEST_RUN_ID}`,
  fullyParallel: true,
  workers: availableParallelism(),
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // A first sign-in downloads the whole catalogue from the emulator, which takes over 15 s on a busy machine.
  timeout: 240_000,
  expect: { timeout: 60_000 },
  use: {
    baseURL: `http://localhost:${TEST_PORTS.web}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 60_000,
    hasTouch: true,
    isMobile: true,
    // A toast that is still sliding can move from under the pointer between a click's press and release.
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
});
