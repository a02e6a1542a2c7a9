import type { BrowserContext, Page } from '@playwright/test';

import { DOUBLE_TAP_WINDOW_MS } from '@/components/ui/controls/pressGuard';

declare global {
  interface Window {
    nextTapIntervalMs?: number;
  }
}

/**
 * Playwright clicks faster than a user does, so the press guard would reject consecutive clicks at one point.
 * This replaces the timestamps of press events, spacing them `DOUBLE_TAP_WINDOW_MS` apart with no real delay.
 */
export async function installTapClock(context: BrowserContext): Promise<void> {
  await context.addInitScript((defaultIntervalMs) => {
    let timeStamp = 0;
    const advanceClock = () => {
      timeStamp += window.nextTapIntervalMs ?? defaultIntervalMs;
      window.nextTapIntervalMs = undefined;
    };
    const stampEvent = (event: Event) => Object.defineProperty(event, 'timeStamp', { value: timeStamp });

    for (const type of ['pointerdown', 'keydown']) {
      window.addEventListener(type, advanceClock, { capture: true });
    }
    for (const type of ['mousedown', 'touchstart', 'click', 'keyup']) {
      window.addEventListener(type, stampEvent, { capture: true });
    }
  }, DOUBLE_TAP_WINDOW_MS);
}

/** Stamps the next tap or key press `intervalMs` after the previous one, whatever the machine's load. */
export async function setNextTapInterval(page: Page, intervalMs: number): Promise<void> {
  await page.evaluate((value) => (window.nextTapIntervalMs = value), intervalMs);
}
