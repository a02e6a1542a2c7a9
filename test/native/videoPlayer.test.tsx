import { act, screen } from '@testing-library/react-native';

import { listExercises } from '@/domain/catalog/catalog';
import { buildTimeline } from '@/domain/player/timeline';
import { useCatalogStore } from '@/stores/catalog.store';
import { catalog, createTestCatalog } from '@/test/support/catalog';

import { advanceTime, launchAsMember, openRoute, pressElement, restartApp } from './support/app';
import { emitAppState, emitConnectivity } from './support/deviceEvents';
import { getFullScreenView, getLatestVideoPlayer } from './support/fakeVideo';
import {
  advanceTimeInSteps,
  dragSeekBar,
  fastForward,
  loadVideo,
  playToEnd,
  pressButton,
  readDay,
  runNative,
} from './support/players';
import { media } from './support/storedData';

const workout = catalog.workouts.find('dance-break');
const chapterStarts = buildTimeline(listExercises(catalog, workout.id))
  .filter(({ kind }) => kind === 'work')
  .map(({ startSeconds }) => startSeconds);

const getButton = (name) => screen.getByRole('button', { name });

async function openPlayer() {
  await launchAsMember();
  await openRoute(`/workouts/${workout.id}/play`);
  return getLatestVideoPlayer();
}

async function playVideo() {
  await openPlayer();
  return loadVideo(workout);
}

describe('controls', () => {
  test('the video plays once it has loaded, mixed with other audio', async () => {
    expect(await playVideo()).toMatchObject({ playing: true, audioMixingMode: 'mixWithOthers' });
  });

  test.each(['Pause', 'How to', 'Back'])('%s stops the video', async (name) => {
    const player = await playVideo();
    await pressButton(name);
    await advanceTimeInSteps(2_000);

    expect(player.currentTime).toBeCloseTo(0, 0);
  });

  test.each([
    ['Play', 'Pause'],
    ['Keep going', 'Back'],
  ])('%s resumes the video after %s', async (resumeName, pauseName) => {
    const player = await playVideo();
    await pressButton(pauseName);
    await pressButton(resumeName);
    await advanceTimeInSteps(2_000);

    expect(player.currentTime).toBeCloseTo(2, 0);
  });

  test('paused time is not logged', async () => {
    const player = await playVideo();
    await fastForward(player, 60);
    await pressButton('Back');
    await fastForward(player, 120);
    await pressButton('End and save 1 min');

    expect(readDay().workoutLogs).toMatchObject([{ minutes: 1 }]);
  });

  test.each([
    ['Next move', 3],
    ['Previous move', 1],
  ])('%s seeks from chapter index 2 to index %i', async (name, chapterIndex) => {
    const player = await playVideo();
    await dragSeekBar(chapterStarts[2] + 5);
    await pressButton(name);

    expect(player.currentTime).toBeCloseTo(chapterStarts[chapterIndex], 0);
  });

  test('a row in Chapters seeks to its chapter', async () => {
    const player = await playVideo();
    await pressButton('Chapters');
    await pressElement(screen.getAllByRole('button', { name: /\d:\d\d/ })[3]);

    expect(player.currentTime).toBe(chapterStarts[3]);
  });

  test('the video continues from the position of the seek bar', async () => {
    const player = await playVideo();
    await dragSeekBar(100);
    await advanceTimeInSteps(2_000);

    expect(player.currentTime).toBeCloseTo(102, 0);
  });

  test('the mute button toggles the audio of the video', async () => {
    const player = await playVideo();
    await pressButton('Mute cues');
    expect(player.muted).toBe(true);
    await pressButton('Unmute cues');
    expect(player.muted).toBe(false);
  });

  test('the end of the video opens the summary with its points', async () => {
    await playToEnd(await playVideo());

    expect(screen.getByLabelText(`+${workout.minutes} points`)).toBeVisible();
  });

  test('the video resumes at its position after a restart', async () => {
    await fastForward(await playVideo(), 90);
    await restartApp();
    await pressButton('Resume workout');

    expect((await loadVideo(workout)).currentTime).toBeCloseTo(90, 0);
  });
});

test('a video with no chapters plays and finishes', async () => {
  await launchAsMember();
  const exercises = catalog.exercises.list().filter(({ workoutId }) => workoutId !== workout.id);
  await act(async () => useCatalogStore.setState({ catalog: createTestCatalog({ exercises, media }) }));
  await openRoute(`/workouts/${workout.id}/play`);
  const player = await loadVideo(workout);
  expect(screen.queryByRole('button', { name: 'Chapters' })).toBeNull();
  await playToEnd(player);

  expect(screen.getByText('Well done')).toBeVisible();
});

describe('system events', () => {
  test('a pause by the system pauses the session', async () => {
    const player = await playVideo();
    await runNative(() => player.pause());
    await advanceTimeInSteps(1_250);

    expect(getButton('Play')).toBeVisible();
  });

  test('a pause by the system during buffering pauses the session', async () => {
    const player = await playVideo();
    await runNative(() => player.startBuffering());
    await runNative(() => player.pause());
    await runNative(() => player.finishLoading());
    await advanceTimeInSteps(1_250);

    expect(getButton('Play')).toBeVisible();
  });

  test('a play command from a headset resumes the session', async () => {
    const player = await playVideo();
    await pressButton('Pause');
    await runNative(() => player.play());

    expect(getButton('Pause')).toBeVisible();
  });

  test('the video continues after buffering', async () => {
    const player = await playVideo();
    await runNative(() => player.startBuffering());
    await advanceTimeInSteps(2_000);
    await runNative(() => player.finishLoading());

    expect(player.playing).toBe(true);
  });

  test('the video pauses in the background', async () => {
    const player = await playVideo();
    await runNative(() => emitAppState('background'));

    expect(player.playing).toBe(false);
  });
});

describe('full screen', () => {
  async function playInFullScreen() {
    const player = await playVideo();
    await pressButton('Full screen');
    return player;
  }

  async function closeFullScreen() {
    // On iOS the app has already closed it if the video has ended.
    await runNative(() => getFullScreenView()?.closeFullScreen());
    await advanceTimeInSteps(2_000);
  }

  test('the video continues after full screen closes', async () => {
    const player = await playInFullScreen();
    await closeFullScreen();

    expect(player.playing).toBe(true);
  });

  test('a pause in full screen persists after it closes', async () => {
    const player = await playInFullScreen();
    await runNative(() => player.pause());
    await closeFullScreen();

    expect(getButton('Play')).toBeVisible();
  });

  test('a video that ends in full screen is released and logged only after it closes', async () => {
    const player = await playInFullScreen();
    await fastForward(player, player.duration);
    await advanceTimeInSteps(250);
    expect(player.isReleased).toBe(false);

    await closeFullScreen();
    expect(readDay().workoutLogs).toMatchObject([{ minutes: workout.minutes }]);
  });
});

describe('loading', () => {
  async function waitForTimeout() {
    const player = await openPlayer();
    await advanceTime(15_000);
    return player;
  }

  test('a request that hangs shows the notice after 15 seconds', async () => {
    await openPlayer();
    await advanceTime(14_000);
    expect(screen.queryByText('The video couldn’t be loaded.')).toBeNull();
    await advanceTime(1_000);
    expect(screen.getByText('The video couldn’t be loaded.')).toBeVisible();
  });

  test('a response after the timeout restores the controls', async () => {
    await waitForTimeout();
    await loadVideo(workout);

    expect(getButton('Pause')).toBeVisible();
  });

  test('"Do it with GIFs" replaces the video with the GIF player', async () => {
    const player = await waitForTimeout();
    await pressButton('Do it with GIFs');

    expect(player.isReleased).toBe(true);
    expect(getButton('Skip')).toBeVisible();
  });

  test('"Try again" reloads a stalled video at its position', async () => {
    const stalledPlayer = await playVideo();
    await fastForward(stalledPlayer, 60);
    await runNative(() => stalledPlayer.startBuffering());
    await advanceTime(15_000);
    await pressButton('Try again');

    expect(stalledPlayer.isReleased).toBe(true);
    expect((await loadVideo(workout)).currentTime).toBeCloseTo(60, 0);
  });

  test('a video that failed offline reloads on reconnection', async () => {
    const failedPlayer = await openPlayer();
    await runNative(() => emitConnectivity(false));
    await runNative(() => failedPlayer.failLoading());
    await runNative(() => emitConnectivity(true));

    expect(getLatestVideoPlayer().status).toBe('loading');
  });
});
