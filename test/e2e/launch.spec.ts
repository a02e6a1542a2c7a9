import { createStaffFor } from '@/test/support/community';
import { createMember } from '@/test/support/members';

import { expectPointsToday, findItem, getButton, getTick, signIn } from './support/app';
import { expect, test } from './support/fixtures';

/** Runs in the page. It records the state of Today at the moment when its first checkbox is added. */
function recordFirstDraw() {
  const observer = new MutationObserver(() => {
    const tick = document.querySelector('[role="checkbox"]');
    if (!tick) return;
    observer.disconnect();
    window.firstDraw = {
      hasTabBar: document.querySelector('[role="tablist"]') !== null,
      tickCount: document.querySelectorAll('[role="checkbox"]').length,
    };
  });
  observer.observe(document, { childList: true, subtree: true });
}

test('the first draw of Today has every item and the tab bar', async ({ page }) => {
  const member = await createMember();
  await signIn(page, member);
  await page.addInitScript(recordFirstDraw);
  await page.reload();
  await expect(getTick(page, findItem(await member.readDay(), 'habit').title)).toBeVisible();

  expect(await page.evaluate(() => window.firstDraw)).toMatchObject({
    hasTabBar: true,
    tickCount: (await member.readDay()).items.length,
  });
});

test('Back leads to Today from a screen that a link launched', async ({ page }) => {
  await signIn(page, await createMember());
  await page.goto('/badges');
  await getButton(page, 'Back').click();

  await expectPointsToday(page, 0);
});

test('Back leads a coach to Needs you from a screen that a link launched', async ({ page }) => {
  const member = await createMember();
  await signIn(page, await createStaffFor(member));
  await page.goto(`/coach/members/${member.userId}`);
  await expect(getButton(page, 'Assign a program')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(page.getByRole('heading', { name: 'Needs you' })).toBeVisible();
});
