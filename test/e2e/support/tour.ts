import { expect } from '@playwright/test';

import { buildOnboardingAnswers } from '@/dev/backend/onboardingAnswers';
import { sendHistory, simulateHistory } from '@/dev/seed/simulateHistory';
import { backend } from '@/test/support/backend';
import { catalog } from '@/test/support/catalog';
import { createStaffFor, sendMessage } from '@/test/support/community';
import { NOW, TEST_ZONE, TODAY, toInstant } from '@/test/support/members';

const LONGEST_NAME = 'Wilhelmina Featherstonehaughes';

/** A member with a 30-character name, a coach, and `dayCount` days of history. */
export async function createTourMember(dayCount) {
  const account = await backend.createAccount({ name: LONGEST_NAME });
  const answers = buildOnboardingAnswers({ displayName: LONGEST_NAME });
  const { actions } = simulateHistory({
    catalog,
    answers,
    dayCount,
    today: TODAY,
    zone: TEST_ZONE,
    pattern: 'human',
    seed: 1,
  });
  await sendHistory(backend, account, actions);
  await backend.setServerClock(account.userId, toInstant(NOW));
  const coach = await createStaffFor(account);
  if (dayCount > 0) await sendMessage(account, coach.threadId);
  return { member: { ...account, lastRating: actions.findLast(({ type }) => type === 'rateEffort') }, coach };
}

/** A stop is a route, and optionally a button or radio to press on it. */
export function listMemberStops({ lastRating }, coach) {
  return [
    { path: '/' },
    { path: '/', button: 'Swap' },
    { path: '/', button: 'Log an activity' },
    { path: '/program' },
    { path: '/program/choose' },
    { path: '/points' },
    { path: '/days/2027-01-04' },
    { path: '/workouts' },
    { path: '/workouts', button: 'Filters' },
    { path: '/master-classes' },
    { path: '/workouts/full-body-foundations' },
    { path: '/workouts/master-class-squat', button: 'Watch' },
    { path: '/workouts/full-body-foundations', button: 'Start workout' },
    { path: `/workouts/any/summary?date=${lastRating?.date}&logId=${lastRating?.logId}&trainedMinutes=3` },
    { path: '/meditations' },
    { path: '/meditations/three-minute-reset' },
    { path: '/nutrition' },
    { path: '/nutrition', radio: 'Recipes' },
    { path: `/recipes/${catalog.recipes.list()[0].id}` },
    { path: '/progress' },
    { path: '/history' },
    { path: '/entries' },
    { path: '/entries/edit' },
    { path: '/habits' },
    { path: '/habits/add' },
    { path: '/habits/morning-water' },
    { path: '/badges' },
    { path: '/reviews' },
    { path: '/reviews/2026-12-28' },
    { path: '/community' },
    { path: '/community', radio: 'Connections' },
    { path: '/threads' },
    { path: `/messages/${coach.threadId}` },
    { path: '/settings' },
    { path: '/settings/profile' },
    { path: '/settings/routine' },
    { path: '/delete-account' },
  ];
}

export function listCoachStops({ userId }) {
  const memberPaths = ['', '/program', '/entries'].map((suffix) => `/members/${userId}${suffix}`);
  return ['', '/members', '/settings', ...memberPaths].map((suffix) => ({ path: `/coach${suffix}` }));
}

async function waitUntilDrawn(page) {
  await expect(page.locator('[role="main"]:visible').last()).toBeVisible();
  await expect(page.locator('[aria-label="Loading"]:visible')).toHaveCount(0);
}

export async function visitStop(page, { path, button, radio }) {
  await page.goto(path);
  if (button || radio) await page.getByRole(button ? 'button' : 'radio', { name: button ?? radio }).click();
  if (button === 'Start workout') await expect(page.getByRole('timer')).toBeVisible();
  await waitUntilDrawn(page);
  // axe would measure the contrast of a sheet that is still fading in.
  await page.evaluate(() =>
    Promise.allSettled(
      document
        .getAnimations()
        .filter(({ effect }) => effect.getTiming().iterations === 1)
        .map(({ finished }) => finished),
    ),
  );
}
