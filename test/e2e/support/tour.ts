import { expect } from '@playwright/test';

import { buildOnboardingAnswers } from '@/dev/backend/onboardingAnswers';
import { sendHistory, simulateHistory } from '@/dev/seed/simulateHistory';
import { backend } from '@/test/support/backend';
import { catalog } from '@/test/support/catalog';
import { connectMembers, createStaffFor, sendInvitation, sendMessage } from '@/test/support/community';
import { createMember, NOW, TEST_ZONE, TODAY, toInstant } from '@/test/support/members';

import { getButton, getSheet, getText } from './app';

const LONGEST_NAME = 'Wilhelmina Featherstonehaughes';

/** Connects `account` to a member who shares her week and invites her. Returns the id of their thread. */
async function addInvitingConnection(account) {
  const friend = await createMember({ displayName: 'Test Friend' });
  await friend.sendAction({ type: 'updateProfile', changes: { isWeekShared: true } });
  const threadId = await connectMembers(account, friend);
  await sendInvitation(friend, account);
  return threadId;
}

/** A member with a 30-character name and a coach. With `dayCount` days of history, she also has a connection. */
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
    goalKind: 'weightKg',
    seed: 1,
  });
  await sendHistory(backend, account, actions);
  await backend.setServerClock(account.userId, toInstant(NOW));
  const coach = await createStaffFor(account);
  if (dayCount > 0) await sendMessage(account, coach.threadId);
  const peerThreadId = dayCount > 0 ? await addInvitingConnection(account) : null;
  return {
    member: { ...account, peerThreadId, lastRating: actions.findLast(({ type }) => type === 'rateEffort') },
    coach,
  };
}

/**
 * A stop is a route, optionally a `radio` and a `button` to press on it, and the `heading` or `text` that shows
 * which screen is drawn.
 */
export function listMemberStops({ lastRating, peerThreadId }, coach) {
  const recipe = catalog.recipes.list()[0];
  // These routes lead to "Not found" for a member with no history.
  const historyStops = lastRating
    ? [
        {
          path: `/workouts/any/summary?date=${lastRating.date}&logId=${lastRating.logId}`,
          heading: 'Well done',
        },
        { path: '/badges/reveal?ids=first-workout', heading: 'Your new badge' },
        { path: `/sets?date=${lastRating.date}&logId=${lastRating.logId}`, heading: 'Your sets' },
        { path: '/reviews/2026-12-28', heading: 'One idea for this week' },
      ]
    : [];
  const connectionStops = peerThreadId
    ? [
        { path: '/community', radio: 'Connections', text: 'Share my week' },
        {
          path: '/community',
          radio: 'Connections',
          button: 'Test Friend Connected',
          text: 'No workouts yet this week',
        },
        { path: '/invite', radio: 'Pick a time', heading: 'Which workout?' },
        { path: `/messages/${peerThreadId}`, text: 'I’m in' },
      ]
    : [
        { path: '/community', radio: 'Connections', text: /^You have no connections yet/ },
        { path: '/invite', heading: 'Train together', text: 'No connections yet' },
      ];
  return [
    { path: '/', heading: 'Today', text: /^Hello, Wilhelmina$/ },
    { path: '/', button: 'Customise Today', heading: 'On Today' },
    { path: '/', button: 'Swap', text: /^Travel$/ },
    { path: '/', button: 'Change day', heading: 'Move to another day' },
    { path: '/', button: 'Log an activity', heading: 'Log an activity' },
    { path: '/', button: 'Adjust my week', heading: 'Adjust my week', text: 'January 2027' },
    { path: '/program', heading: 'Program', text: 'Ask my coach to adjust' },
    { path: '/program/choose', heading: 'Choose a program', text: 'Steady start' },
    { path: '/program/birth', heading: 'Baby’s here', text: 'Was it a caesarean?' },
    { path: '/points', heading: 'Your days' },
    { path: '/days/2027-01-04', heading: 'Monday 4 January' },
    { path: '/workouts', heading: 'Workouts', text: 'Ten minutes or less' },
    { path: '/shelves/deskBreak', heading: 'Desk break' },
    { path: '/gym-guide', heading: 'Your first gym visit' },
    { path: '/workouts', button: 'Filters', text: /^Show \d+ workouts$/ },
    { path: '/master-classes', heading: 'Master classes', text: 'How to squat' },
    { path: '/workouts/full-body-foundations', heading: 'Warm-up' },
    { path: '/meditations', heading: 'Meditations', text: 'A kinder voice' },
    { path: '/meditations/three-minute-reset', heading: 'Three-minute reset', text: '3:00 left' },
    { path: '/nutrition', heading: 'Nutrition', text: 'Today’s tip' },
    { path: '/nutrition', radio: 'Week', text: 'Food and allergies' },
    { path: '/nutrition', radio: 'Recipes', text: /^\d+ recipes$/ },
    { path: `/recipes/${recipe.id}`, heading: recipe.title, text: recipe.steps[0] },
    { path: '/shopping-list', heading: 'Shopping list' },
    { path: '/progress', heading: 'Progress', text: 'Log entry' },
    { path: '/goal', heading: 'What would you like to work towards?' },
    { path: '/goal/weightKg', heading: 'Weight goal', text: 'Your height' },
    { path: '/history', heading: 'Workout history' },
    { path: '/records', heading: 'Strength records' },
    { path: '/records/squat', heading: catalog.moves.find('squat').name },
    { path: '/entries', heading: 'Entries and photos' },
    { path: '/entries/edit', heading: 'Log entry', text: 'Weight (kg)' },
    { path: '/habits', text: /^Strength grows each day/ },
    { path: '/habits/add', heading: 'Add a habit', text: 'Stretch at your desk' },
    { path: '/habits/morning-water', heading: 'Drink a glass of water first thing' },
    { path: '/badges', heading: 'Within reach' },
    { path: '/badges/minutes-15000', heading: 'Standing tall' },
    { path: '/reviews', heading: 'Weekly reviews' },
    ...historyStops,
    { path: '/community', heading: 'Community', text: 'This week' },
    { path: '/community', radio: 'Peers', heading: 'Community' },
    ...connectionStops,
    { path: '/threads', heading: 'Messages', text: coach.name },
    { path: `/messages/${coach.threadId}`, heading: coach.name },
    { path: '/settings', heading: 'Your plan' },
    { path: '/settings', button: 'Reminders', text: 'Class reminder time' },
    { path: '/settings/profile', heading: 'Profile', text: 'Your name' },
    { path: '/settings/goals', heading: 'Goals', text: 'Build muscle' },
    { path: '/settings/level', heading: 'Level', text: 'Intermediate' },
    { path: '/settings/pregnancy', heading: 'Pregnancy' },
    { path: '/settings/days', heading: 'Your days', text: 'Wednesday' },
    { path: '/settings/body', heading: 'Your body', text: 'Pelvic girdle pain' },
    { path: '/settings/food', heading: 'Food and allergies', text: 'Just me' },
    { path: '/settings/routine', text: 'Where do you train?' },
    { path: '/settings/weights', heading: 'Your weights' },
    { path: '/your-data', heading: 'Who sees it' },
    { path: '/delete-account', heading: 'Delete account', text: 'This can’t be undone.' },
    // The players come last, since the workout player asks before she leaves it.
    { path: '/workouts/master-class-squat', button: 'Watch', heading: 'How to squat', text: 'Chapters' },
    { path: '/workouts/full-body-foundations', button: 'Start workout', text: /Move 1 of/ },
  ];
}

export function listCoachStops({ userId }) {
  const memberPath = `/coach/members/${userId}`;
  return [
    { path: '/coach', heading: 'Needs you' },
    { path: '/coach/inbox', heading: 'Inbox' },
    { path: '/coach/members', heading: 'Members', text: LONGEST_NAME },
    { path: '/coach/settings', heading: 'Theme' },
    { path: '/coach/profile', heading: 'Your profile', text: 'About you' },
    { path: memberPath, heading: LONGEST_NAME, text: 'Assign a program' },
    { path: `${memberPath}/notes`, heading: 'Private notes', text: 'No notes yet' },
    { path: `${memberPath}/training`, heading: 'Level, minutes and days', text: 'Wednesday' },
    { path: `${memberPath}/program`, text: 'Steady start' },
    { path: `${memberPath}/records`, heading: 'Strength records' },
    { path: `${memberPath}/records/squat`, heading: catalog.moves.find('squat').name },
    { path: `${memberPath}/entries`, heading: 'Entries and photos' },
  ];
}

/** Navigates as the browser's history buttons do, which does not reload the page. */
function navigateTo(page, path) {
  return page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

/** Describes each text or control that crosses a side of the viewport, outside a horizontal scroll view. */
export function listOverflowingElements(page) {
  return page.evaluate(() => {
    const isInHorizontalScrollView = ({ parentElement: parent }) =>
      parent !== null &&
      (['auto', 'scroll'].includes(getComputedStyle(parent).overflowX) || isInHorizontalScrollView(parent));
    const crossesViewport = (element) => {
      const { left, right } = element.getBoundingClientRect();
      return Math.round(left) < 0 || Math.round(right) > document.documentElement.clientWidth;
    };
    return [...document.querySelectorAll('[dir="auto"], [role], input, textarea')]
      .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
      .filter((element) => crossesViewport(element) && !isInHorizontalScrollView(element))
      .map((element) => element.ariaLabel ?? element.textContent);
  });
}

export async function visitStop(page, { path, button, radio, heading, text }) {
  if (await getSheet(page).isVisible()) await getButton(getSheet(page), 'Close').click();
  await navigateTo(page, path);
  if (radio) await page.getByRole('radio', { name: radio }).click();
  if (button) await page.getByRole('button', { name: button }).click();
  if (heading) await expect(page.getByRole('heading', { name: heading, exact: true })).toBeVisible();
  if (text) await expect(getText(page, text).first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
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
