import { backend } from '@/test/support/backend';
import { createMember, TODAY } from '@/test/support/members';

import {
  choosePhoto,
  expectPhoto,
  getButton,
  getField,
  getSwitch,
  getText,
  openDevPanel,
  openTab,
  signIn,
  toggleStandIn,
} from './support/app';
import { expect, test } from './support/fixtures';

const MAX_RETRY_DELAY_MS = 30_000;

async function openEntryForm(page) {
  await openTab(page, 'Progress');
  await getButton(page, 'Log entry').click();
}

async function readEntries({ userId }) {
  const year = await backend.firestore.doc(`members/${userId}/progress/2027`).get();
  return (year.data()?.versions ?? []).flatMap(({ entry }) => entry ?? []);
}

test(
  'with sync on, a watch workout is imported, and one that duplicates an app log is merged',
  { tag: '@acceptance-6' },
  async ({ page }) => {
    const member = await createMember();
    await member.sendAction(
      { type: 'finishWorkout', logId: 'log', workoutId: 'full-body-foundations', minutes: 20 },
      `${TODAY}T11:38`,
    );
    await signIn(page, member);
    await getButton(page, 'Settings').click();
    await getSwitch(page, 'Health Connect sync').click();
    await getButton(page, 'Back').click();
    await openDevPanel(page);
    await getButton(page, 'Record a watch workout').click();
    await page.getByRole('radio', { name: '180 min ago' }).click();
    await getButton(page, 'Record a watch workout').click();
    await getButton(page, 'Close').click();
    await openTab(page, 'Progress');

    await expect(getButton(page, /Wed 6 Jan/)).toHaveText([
      /Full-body foundations.*20 min · Merged with your watch/,
      /Watch workout.*20 min · From your watch/,
    ]);
    await expect
      .poll(() => member.readDay())
      .toMatchObject({ points: 40, workoutLogs: [{ source: 'watch' }, { source: 'app' }] });
  },
);

test(
  'a weight of 20 kg shows a validation error and saves nothing',
  { tag: '@acceptance-11' },
  async ({ page }) => {
    const member = await createMember();
    await signIn(page, member);
    await openEntryForm(page);
    await getField(page, 'Weight (kg)').fill('20');
    await getButton(page, 'Save').click();
    await expect(page.getByRole('alert')).toContainText('between 30 and 250 kg');

    await page.goto('/entries');
    await expect(getText(page, 'No entries yet')).toBeVisible();
    expect(await readEntries(member)).toEqual([]);
  },
);

test('a photo over 10 MB is refused, with the error in view on a small phone', async ({ page }) => {
  await signIn(page, await createMember());
  await openEntryForm(page);
  await page.setViewportSize({ width: 320, height: 568 });
  await choosePhoto(page, {
    name: 'large.png',
    mimeType: 'image/png',
    buffer: Buffer.alloc(10 * 1024 * 1024 + 1),
  });

  await expect(getText(page, 'over 10 MB')).toBeInViewport({ ratio: 1 });
});

test('an entry whose upload fails survives a restart, and then reaches the server with its photo', async ({
  page,
}) => {
  const member = await createMember();
  await signIn(page, member);
  await toggleStandIn(page, 'Fail uploads');
  await openEntryForm(page);
  await getField(page, 'Weight (kg)').fill('64');
  await choosePhoto(page);
  await expectPhoto(page);
  await getButton(page, 'Save').click();
  await expect(getText(page, 'hasn’t uploaded yet')).toBeVisible();

  await page.goto('/entries');
  await expectPhoto(page);
  await expect(getButton(page, 'Try again')).toBeVisible();
  expect(await readEntries(member)).toEqual([]);

  await toggleStandIn(page, 'Fail uploads');
  await page.clock.fastForward(MAX_RETRY_DELAY_MS);
  await expect
    .poll(() => readEntries(member))
    .toMatchObject([{ weightKg: 64, photoIds: [expect.any(String)] }]);
});

test('a dot on a chart’s x-axis is not clipped', async ({ page }) => {
  const member = await createMember({ joinedAt: '2027-01-05T06:00' });
  for (const [date, weightKg] of Object.entries({ '2027-01-05': 66, [TODAY]: 65 })) {
    const entry = { id: date, date, weightKg, waistCm: null, hipsCm: null, note: '', photoIds: [] };
    await member.sendAction({ type: 'saveProgressEntry', entry });
  }
  await signIn(page, member);
  await openTab(page, 'Progress');
  const chart = page.getByRole('img', { name: 'Weight: from 66 to 65' });
  await chart.evaluate((element) => element.scrollIntoView({ block: 'center' }));

  await expect(chart.locator('circle').last()).toBeInViewport({ ratio: 1 });
});
