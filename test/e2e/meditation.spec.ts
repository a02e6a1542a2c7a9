import { meditations } from '@/content/meditations';
import { createMember } from '@/test/support/members';

import { expectPointsToday, findItem, getButton, getText, signIn } from './support/app';
import { expect, test } from './support/fixtures';
import { goOffline, goOnline } from './support/network';

const { id, guidance } = meditations.find((meditation) => meditation.id === 'three-minute-reset');

// The audio element is not in the document, so the page keeps a reference to it as it starts.
test.beforeEach(({ page }) =>
  page.addInitScript(() => {
    const { play } = HTMLAudioElement.prototype;
    HTMLAudioElement.prototype.play = function () {
      window.playingAudio = this;
      return play.call(this);
    };
  }),
);

function readAudioSeconds(page) {
  return page.evaluate(() => window.playingAudio?.currentTime ?? 0);
}

async function playAudio(page) {
  await getButton(page, 'Play').click();
  await expect.poll(() => readAudioSeconds(page)).toBeGreaterThan(0.5);
}

/** Advances the audio and the wall clock together, with no status update between the two. */
function fastForwardTo(page, seconds) {
  return page.evaluate((targetSeconds) => {
    const { now } = Date;
    const offsetMs = Math.round((targetSeconds - window.playingAudio.currentTime) * 1000);
    Date.now = () => now() + offsetMs;
    window.playingAudio.currentTime = targetSeconds;
  }, seconds);
}

test('a meditation plays a full-length track with its guidance, and finishing earns 5 points once', async ({
  page,
}) => {
  await signIn(page, await createMember());
  await page.goto(`/meditations/${id}`);
  await playAudio(page);
  expect(await page.evaluate(() => Math.round(window.playingAudio.duration))).toBe(180);

  await fastForwardTo(page, guidance.at(-1).atSeconds);
  await expect(getText(page, guidance.at(-1).text)).toBeVisible();
  await fastForwardTo(page, 179);
  await getButton(page, 'Done').click();
  await expectPointsToday(page, 5);
});

test('today’s meditation plays offline after a restart', async ({ page }) => {
  const member = await createMember();
  const { refId } = findItem(await member.readDay(), 'meditation');
  const listCachedUrls = () =>
    page.evaluate(async () => (await (await caches.open('media')).keys()).map(({ url }) => url));
  await signIn(page, member);
  await expect.poll(listCachedUrls).toContainEqual(expect.stringContaining(refId));
  await goOffline(page);
  await page.goto(`/meditations/${refId}`);

  await playAudio(page);
});

test('a meditation opened offline loads on reconnection', async ({ page }) => {
  await page.route('**/*.m4a*', (route) => route.abort());
  await signIn(page, await createMember());
  await goOffline(page);
  await page.unroute('**/*.m4a*');
  await page.goto(`/meditations/${id}`);
  await expect(page.getByRole('alert')).toContainText('needs a connection');
  await goOnline(page);

  await playAudio(page);
});
