import { AxeBuilder } from '@axe-core/playwright';

import { createSignedUpAccount } from '@/test/support/members';
import { submitSignIn } from '@/test/support/signInForm';

import { getButton, getText, signIn } from './support/app';
import { expect, test } from './support/fixtures';
import {
  createTourMember,
  listCoachStops,
  listMemberStops,
  listOverflowingElements,
  visitStop,
} from './support/tour';

const APPEARANCES = [
  { colorScheme: 'light', historyDayCount: 30 },
  { colorScheme: 'dark', historyDayCount: 0 },
];

async function checkScreen(page, name) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  const findings = violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
  expect.soft(findings, name).toEqual([]);
  expect.soft(await listOverflowingElements(page), `overflow in ${name}`).toEqual([]);
}

async function checkStops(page, stops) {
  for (const stop of stops) {
    await visitStop(page, stop);
    await checkScreen(page, JSON.stringify(stop));
  }
}

for (const { colorScheme, historyDayCount } of APPEARANCES) {
  test.describe(`${colorScheme}, 320 px wide, with ${historyDayCount} days of history`, () => {
    test.use({ colorScheme, viewport: { width: 320, height: 844 } });
    test.slow();

    for (const half of [0, 1]) {
      test(`a member’s screens, part ${half + 1}, have no console error, overflow or serious axe finding`, async ({
        page,
      }) => {
        const { member, coach } = await createTourMember(historyDayCount);
        await signIn(page, member);
        await checkStops(
          page,
          listMemberStops(member, coach).filter((_, index) => index % 2 === half),
        );
      });
    }

    test('a coach’s screens have no console error, overflow or serious axe finding', async ({ page }) => {
      const { member, coach } = await createTourMember(historyDayCount);
      await signIn(page, coach);
      await checkStops(page, listCoachStops(member));
    });

    test('the screens before Today have no console error, overflow or serious axe finding', async ({
      page,
    }) => {
      await page.goto('/');
      await expect(getButton(page, 'Get started')).toBeVisible();
      await checkStops(page, [
        { path: '/welcome', heading: 'Daylily' },
        { path: '/sign-up', heading: 'Create your account' },
        { path: '/reset-password', heading: 'Reset your password' },
        { path: '/sign-in', heading: 'Welcome back' },
      ]);
      await submitSignIn(page, await createSignedUpAccount());
      await page.getByRole('checkbox', { name: /Endurance/ }).click();
      for (const step of [1, 2, 3, 4]) {
        await expect(getText(page, `Step ${step} of 4`)).toBeVisible();
        await checkScreen(page, `onboarding step ${step}`);
        await getButton(page, step < 4 ? 'Continue' : 'Finish later').click();
      }
      await checkStops(page, [{ path: '/start', text: 'Your plan is four questions away' }]);
    });
  });
}
