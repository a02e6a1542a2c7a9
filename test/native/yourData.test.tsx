import { act, screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';

import { restoreAuthUser, signOut } from '@/stores/auth.store';

import { fillField, launchAsMember, openRoute, pressControl } from './support/app';
import { contentsByUri } from './support/fakeFileSystem';
import { backend, services } from './support/services';

// As on iOS when she chooses a destination and cancels, the promise never settles.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(() => new Promise(() => {})) }));

const SERVER_DATA = { documents: { 'users/member': { email: 'member@example.test' } } };

let member;

beforeEach(async () => {
  backend.callables.exportData = jest.fn(async () => SERVER_DATA);
  member = await launchAsMember();
});

describe('the export', () => {
  const readSharedFile = () => contentsByUri.get(shareAsync.mock.lastCall[0]);

  async function exportData() {
    await openRoute('/settings');
    await pressControl('button', /^Your data/);
    await pressControl('button', 'Export my data');
  }

  it('shares the server’s data as one JSON file', async () => {
    await exportData();

    expect(JSON.parse(readSharedFile())).toMatchObject(SERVER_DATA);
  });

  it('includes an action that is not sent yet', async () => {
    await pressControl('checkbox', member.listItems(0, 'habit')[0].title);
    await exportData();

    expect(JSON.parse(readSharedFile()).unsent.map(({ action }) => action?.type)).toContain('tickHabit');
  });

  it('can be repeated while the earlier share is pending', async () => {
    await exportData();
    await pressControl('button', 'Export my data');

    expect(shareAsync).toHaveBeenCalledTimes(2);
  });

  it('says when it needs a connection', async () => {
    backend.callables.exportData.mockRejectedValue(
      Object.assign(new Error(), { code: 'functions/internal' }),
    );
    await exportData();

    expect(screen.getByText(/Check your connection/)).toBeVisible();
  });

  it('leaves no file after the next launch', async () => {
    await exportData();
    await act(restoreAuthUser);

    expect(readSharedFile()).toBeUndefined();
  });

  it('leaves no file after a sign-out', async () => {
    backend.auth.signOut = async () => {};
    await exportData();
    await act(signOut);

    expect(readSharedFile()).toBeUndefined();
  });
});

it.each([
  ['/your-data', 'Privacy policy', 'https://daylily.test/privacy'],
  ['/your-data', 'Terms of use', 'https://daylily.test/terms'],
  ['/settings', /^Contact support/, 'mailto:support@daylily.test'],
])('on %s, %s opens %s', async (path, name, url) => {
  jest.spyOn(Linking, 'openURL').mockResolvedValueOnce(true);
  await openRoute(path);
  await pressControl('button', name);

  expect(Linking.openURL).toHaveBeenCalledWith(url);
});

it('shows the support address when the phone has no mail app', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('Unable to open URL'));
  await openRoute('/settings');
  await pressControl('button', /^Contact support/);

  expect(screen.getByText('The address is support@daylily.test')).toBeOnTheScreen();
});

it.each([
  '/progress',
  '/entries',
  '/entries/edit',
  '/settings',
  '/settings/profile',
  '/your-data',
  '/delete-account',
])('mentions no photo on %s in a build without media storage', async (path) => {
  await openRoute(path);

  expect(screen.queryAllByText(/photo/i).map(({ props }) => props.children)).toEqual([]);
});

describe('account deletion', () => {
  async function submitDeletion(deleteAccount) {
    backend.callables.deleteAccount = deleteAccount;
    await openRoute('/delete-account');
    await fillField('Password', 'a long password');
    await pressControl('button', 'Delete my account');
  }

  beforeEach(() => {
    Object.assign(backend.auth, { confirmPassword: async () => {}, signOut: async () => {} });
    // It has no method that needs the network, so a call of one would fail the deletion.
    services.mediaStorage = { clearCache: jest.fn(async () => {}) };
  });

  afterEach(() => {
    delete services.mediaStorage;
  });

  it('clears this device’s copies of her photos', async () => {
    await submitDeletion(async () => null);

    expect(services.mediaStorage.clearCache).toHaveBeenCalled();
  });

  it('keeps them if the server cannot be reached', async () => {
    await submitDeletion(() => Promise.reject(Object.assign(new Error(), { code: 'functions/internal' })));

    expect(screen.getByText(/Check your connection/)).toBeVisible();
    expect(services.mediaStorage.clearCache).not.toHaveBeenCalled();
  });
});
