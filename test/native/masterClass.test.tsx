import { screen } from '@testing-library/react-native';

import { listExercises } from '@/domain/catalog/catalog';
import { useMemberStore } from '@/stores/member.store';
import { playerStore } from '@/stores/player.store';
import { catalog } from '@/test/support/catalog';
import { createLocalMember } from '@/test/support/localMember';

import { launchAsMember, openRoute, restartApp } from './support/app';
import { dragSeekBar, fastForward, loadVideo, playToEnd, pressButton, readDay } from './support/players';

const masterClass = catalog.workouts.find('master-class-squat');

const readWatchedIds = () => useMemberStore.getState().member.summary.watchedMasterClassIds;

async function playMasterClass() {
  await openRoute(`/workouts/${masterClass.id}/watch`);
  return loadVideo(masterClass);
}

test('a master class opened from a workout returns to the unchanged, paused workout', async () => {
  const workoutId = 'full-body-foundations';
  const squatIndex = listExercises(catalog, workoutId).findIndex(({ moveId }) => moveId === 'squat');
  await launchAsMember();
  await openRoute(`/workouts/${workoutId}/play`);
  for (let index = 0; index <= squatIndex; index += 1) await pressButton('Next move');
  await pressButton('How to');
  const { logId, positionMs, trainedMs } = playerStore.getValue();

  await pressButton('Watch the master class');
  await playToEnd(await loadVideo(masterClass));

  expect(screen.getByRole('heading', { name: 'Squat' })).toBeVisible();
  expect(playerStore.getValue()).toMatchObject({ logId, positionMs, trainedMs, status: 'paused' });
});

test('a master class opened from the list returns to the list, marked as watched', async () => {
  await launchAsMember();
  await openRoute('/master-classes');
  await pressButton(new RegExp(`^${masterClass.title}`));
  await pressButton('Watch');
  await playToEnd(await loadVideo(masterClass));

  expect(screen.getByRole('heading', { name: 'Master classes' })).toBeVisible();
  expect(screen.getByText('Watched')).toBeVisible();
});

test('leaving early logs the minutes played and marks nothing', async () => {
  await launchAsMember();
  await fastForward(await playMasterClass(), 120);
  await pressButton('Back');

  expect(readDay().workoutLogs).toMatchObject([{ workoutId: masterClass.id, minutes: 2 }]);
  expect(readWatchedIds()).toEqual([]);
});

test('a seek to the end logs no minutes', async () => {
  await launchAsMember();
  const player = await playMasterClass();
  await dragSeekBar(player.duration - 2);
  await playToEnd(player);

  expect(player.isReleased).toBe(true);
  expect(readDay().workoutLogs).toEqual([]);
});

test('a master class resumed after a restart logs all its minutes once', async () => {
  await launchAsMember();
  await fastForward(await playMasterClass(), 120);
  await restartApp();
  const player = await playMasterClass();
  expect(player.currentTime).toBeGreaterThanOrEqual(119);

  await playToEnd(player);
  expect(readDay().workoutLogs).toMatchObject([{ minutes: masterClass.minutes }]);
});

test('a master class that is unsafe in pregnancy shows its warning before it plays', async () => {
  await launchAsMember(createLocalMember({ pregnancyStatus: 'pregnant' }));
  await openRoute('/workouts/core-basics');
  const { name } = listExercises(catalog, 'core-basics').find(
    ({ moveId }) => catalog.workouts.find(`master-class-${moveId}`)?.pregnancySafe === false,
  );
  await pressButton(new RegExp(`^${name}`));
  await pressButton('Watch the master class');

  expect(screen.getByText('Not for pregnancy')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Watch' })).toBeVisible();
});

test('a master class logged by version 1.0 is marked in her summary at launch', async () => {
  const member = createLocalMember();
  member.applyAction({
    type: 'finishWorkout',
    logId: 'log',
    workoutId: masterClass.id,
    minutes: masterClass.minutes,
  });
  await launchAsMember(member);

  expect(readWatchedIds()).toEqual([masterClass.id]);
});
