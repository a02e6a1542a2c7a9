import { meditations } from '@/content/meditations';
import { createMember } from '@/test/support/members';

import { expectPointsToday, getButton, getText, signIn } from './support/app';
import { expect, test } from './support/fixtures';

test('a meditation plays a full-length track with its guidance, and finishing earns 5 points once', async ({
  page,
}) => {
  const { id, guidance } = meditations.find((meditation) => meditation.id === 'three-minute-reset');
  // The audio element is not in the document, so the test keeps a reference to it as it starts.
  await page.addInitScript(() => {
    const { play } = HTMLAudioElement.prototype;
    HTMLAudioElement.prototype.play = function () {
      window.playingAudio = this;
      return play.call(this);
    };
  });
  const seekTo = (seconds) => page.evaluate((time) => (window.playingAudio.currentTime = time), seconds);
  await signIn(page, await createMember());
  await page.goto(`/meditations/${id}`);
  await getButton(page, 'Play').click();
  await expect.poll(() => page.evaluate(() => Math.round(window.playingAudio?.duration))).toBe(180);

  await seekTo(guidance[3].atSeconds);
  await expect(getText(page, guidance[3].text)).toBeVisible();
  await seekTo(179);
  await getButton(page, 'Done').click();
  await expectPointsToday(page, 5);
});
