import { act, screen } from '@testing-library/react-native';

import { advanceTime, fillField, launchAsMember, openRoute, pressControl } from './support/app';
import { services } from './support/services';

const THREAD_PATH = '/messages/thread';

beforeEach(() => launchAsMember());

async function openCommunityNotification() {
  const [handleNotification] = services.push.onReceive.mock.lastCall;
  await act(async () => handleNotification({ title: 'Title', body: 'Body', path: '/community' }, true));
  await advanceTime(0);
}

function expectOnlyCommunityTab() {
  expect(screen.getAllByRole('tab', { name: 'Community', includeHiddenElements: true })).toHaveLength(1);
  expect(screen.getByRole('tab', { name: 'Community' })).toBeSelected();
}

describe('a notification for a tab', () => {
  test.each([
    ['another tab', []],
    ['a screen above the tabs', ['/settings']],
    ['a thread opened from the thread list', ['/threads', THREAD_PATH]],
    ['a screen opened from a thread', ['/threads', THREAD_PATH, '/settings']],
  ])('returns to the mounted tabs from %s', async (_, paths) => {
    for (const path of paths) await openRoute(path);
    await openCommunityNotification();

    expectOnlyCommunityTab();
  });

  test.each([
    ['above a thread', [THREAD_PATH], []],
    ['beneath a thread', [], [THREAD_PATH]],
  ])('asks before it discards an edited form %s', async (_, pathsBeneath, pathsAbove) => {
    for (const path of pathsBeneath) await openRoute(path);
    await openRoute('/settings/profile');
    await fillField('Your name', 'Edited');
    for (const path of pathsAbove) await openRoute(path);
    await openCommunityNotification();
    await pressControl('button', 'Discard');

    expectOnlyCommunityTab();
  });
});
