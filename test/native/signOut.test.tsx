import { act, screen } from '@testing-library/react-native';

import { listSetLogs } from '@/domain/sets/history';
import { getUserKey, readRecord, writeRecord } from '@/lib/storage';
import { signIn, signOut, useAuthStore } from '@/stores/auth.store';
import { useMemberStore } from '@/stores/member.store';

import { launchAsMember, openRoute, restartApp } from './support/app';
import { pressButton } from './support/players';
import { connectServer } from './support/server';
import { backend } from './support/services';

let member;
let user;

beforeEach(async () => {
  member = await launchAsMember();
  user = useAuthStore.getState().user;
  Object.assign(backend.auth, { signOut: async () => {}, signIn: async () => user });
});

test('a set logged in an unfinished workout can be saved after signing out and in', async () => {
  await openRoute('/workouts/three-good-lifts/play');
  while (!screen.queryByText('Set done')) await pressButton('Next move');
  await pressButton('Set done');
  await restartApp();
  const { account } = useMemberStore.getState();

  await act(signOut);
  await act(() => signIn({}));
  await connectServer(member, account);
  await pressButton('Save 1 min');

  expect(listSetLogs(useMemberStore.getState().member.progress)).toHaveLength(1);
});

test('signing out keeps the unsaved result of a master class', async () => {
  const key = getUserKey(user.id, 'unsavedMasterClasses');
  await writeRecord(key, [{ id: 'log' }]);

  await act(signOut);

  expect(await readRecord(key)).toEqual([{ id: 'log' }]);
});
