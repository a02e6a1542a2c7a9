import { screen } from '@testing-library/react-native';
import * as Speech from 'expo-speech';

import { cacheMedia, useMediaCacheStore } from '@/stores/mediaCache.store';
import { catalog } from '@/test/support/catalog';
import { getDate } from '@/test/support/localMember';

import { advanceTime, launchAsMember, openRoute, restartApp } from './support/app';
import { emitAppState, emitConnectivity } from './support/deviceEvents';
import { getLatestAudioPlayer, onAudioPlay, setAudioModeAsync } from './support/fakeAudio';
import { contentsByUri, responsesByUrl } from './support/fakeFileSystem';
import {
  advanceTimeInSteps,
  dragSeekBar,
  fastForward,
  playToEnd,
  pressButton,
  readDay,
  runNative,
} from './support/players';

const meditation = catalog.meditations.find('three-minute-reset');
const DURATION_SECONDS = 180;
const AUDIO_URL = `https://media.test/${meditation.audioId}`;

beforeEach(() => {
  contentsByUri.clear();
  useMediaCacheStore.setState({}, true);
});

async function openMeditation() {
  await openRoute(`/meditations/${meditation.id}`);
  return getLatestAudioPlayer();
}

async function loadAudio() {
  const player = getLatestAudioPlayer();
  await runNative(() => player.finishLoading(DURATION_SECONDS));
  return player;
}

async function playMeditation() {
  await launchAsMember();
  await openMeditation();
  const player = await loadAudio();
  await pressButton('Play');
  return player;
}

function cacheAudio() {
  responsesByUrl.set(AUDIO_URL, 'audio');
  return runNative(() => cacheMedia([AUDIO_URL]));
}

describe('controls', () => {
  test('Pause stops the audio', async () => {
    const player = await playMeditation();
    await fastForward(player, 10);
    await pressButton('Pause');
    await fastForward(player, 10);

    expect(player.positionSeconds).toBeCloseTo(10, 0);
  });

  test('the seek bar moves the audio and the guidance', async () => {
    const { atSeconds, text } = meditation.guidance[3];
    const player = await playMeditation();
    await dragSeekBar(atSeconds);

    expect(player.positionSeconds).toBeCloseTo(atSeconds, 0);
    expect(Speech.speak).toHaveBeenLastCalledWith(text, expect.anything());
  });

  test('"Start again" seeks to the start', async () => {
    const player = await playMeditation();
    await fastForward(player, 30);
    await pressButton('Start again');

    expect(player.positionSeconds).toBeCloseTo(0, 0);
  });

  test('"Mute the voice" disables speech and not the music', async () => {
    const player = await playMeditation();
    await pressButton('Mute the voice');
    Speech.speak.mockClear();
    await fastForward(player, 60);

    expect(Speech.speak).not.toHaveBeenCalled();
    expect(player.isAdvancing).toBe(true);
  });

  test('a pause by the system shows Play', async () => {
    const player = await playMeditation();
    await runNative(() => player.pause());

    expect(screen.getByRole('button', { name: 'Play' })).toBeVisible();
  });

  test('the audio pauses when another screen gains focus', async () => {
    const player = await playMeditation();
    await openRoute('/points');

    expect(player.isAdvancing).toBe(false);
  });
});

describe('background playback', () => {
  test('is enabled before the audio starts', async () => {
    await playMeditation();

    expect(setAudioModeAsync).toHaveBeenCalledWith({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'doNotMix',
    });
    expect(setAudioModeAsync.mock.invocationCallOrder[0]).toBeLessThan(
      onAudioPlay.mock.invocationCallOrder[0],
    );
  });

  test('registers the lock-screen controls once', async () => {
    const player = await playMeditation();
    await pressButton('Pause');
    await pressButton('Play');

    expect(player.setActiveForLockScreen.mock.calls).toEqual([
      [true, { title: meditation.title, artist: 'Daylily' }],
    ]);
  });

  test('speaks the guidance', async () => {
    const { atSeconds, text } = meditation.guidance.at(-1);
    const player = await playMeditation();
    await runNative(() => emitAppState('background'));
    await fastForward(player, atSeconds + 1);

    expect(Speech.speak).toHaveBeenLastCalledWith(text, expect.anything());
  });
});

describe('resuming', () => {
  test.each([
    ['Back', () => pressButton('Back')],
    ['a restart', restartApp],
  ])('the audio opens at its last position after %s', async (_name, leaveScreen) => {
    await fastForward(await playMeditation(), 60);
    await leaveScreen();
    await openMeditation();

    expect((await loadAudio()).positionSeconds).toBeCloseTo(60, 0);
  });

  test('a meditation resumed the next day is logged on that day', async () => {
    await fastForward(await playMeditation(), 90);
    await pressButton('Back');
    jest.setSystemTime(new Date(`${getDate(1)}T21:00`));
    await restartApp();
    await openMeditation();
    await loadAudio();
    await pressButton('Play');
    await playToEnd(getLatestAudioPlayer());

    expect([readDay(0).points, readDay(1).points]).toEqual([0, 5]);
  });

  test('a logged meditation opens at the start', async () => {
    await playToEnd(await playMeditation());
    await pressButton('Done');
    await openMeditation();

    expect((await loadAudio()).positionSeconds).toBe(0);
  });
});

describe('logging', () => {
  test('an end that is reported twice earns points once', async () => {
    const player = await playMeditation();
    await playToEnd(player);
    await runNative(() => player.handleEnd());
    await pressButton('Done');

    expect(screen.getByLabelText('5 points today')).toBeVisible();
  });

  test('a seek to the end logs nothing, and says so', async () => {
    await playMeditation();
    await dragSeekBar(DURATION_SECONDS);
    await advanceTimeInSteps(500);

    expect(readDay().meditationLogs).toEqual([]);
    expect(screen.getByText(/isn’t logged yet/)).toBeVisible();
  });

  test('a seek to the end leaves the audio paused at the start', async () => {
    const player = await playMeditation();
    await dragSeekBar(DURATION_SECONDS);
    await advanceTimeInSteps(500);

    expect(player.currentStatus).toMatchObject({ playing: false, currentTime: 0 });
  });

  test('time listened before a seek to the end still counts', async () => {
    await fastForward(await playMeditation(), 90);
    await dragSeekBar(DURATION_SECONDS);
    await dragSeekBar(90);
    await pressButton('Play');
    await playToEnd(getLatestAudioPlayer());

    expect(readDay().meditationLogs).toHaveLength(1);
  });
});

describe('connectivity', () => {
  async function openOffline() {
    await launchAsMember();
    await runNative(() => emitConnectivity(false));
    const player = await openMeditation();
    await runNative(() => player.failLoading());
  }

  test('an uncached meditation shows the offline notice', async () => {
    await openOffline();
    await advanceTime(1_000);

    expect(screen.getByText(/needs a connection/)).toBeVisible();
  });

  test('the audio reloads on reconnection', async () => {
    await openOffline();
    await runNative(() => emitConnectivity(true));

    expect(getLatestAudioPlayer().mediaState).toBe('loading');
  });

  test('the audio reloads from a cached file that is found while offline', async () => {
    await openOffline();
    await cacheAudio();

    expect(getLatestAudioPlayer().source).toMatch(/^file:/);
  });

  test('a download that completes during playback does not interrupt it', async () => {
    const player = await playMeditation();
    await cacheAudio();

    expect(player.isAdvancing).toBe(true);
  });

  test('"Try again" reloads stalled audio at its position', async () => {
    const stalledPlayer = await playMeditation();
    await fastForward(stalledPlayer, 60);
    await runNative(() => stalledPlayer.startBuffering());
    await advanceTime(15_000);
    await pressButton('Try again');

    expect(stalledPlayer.isReleased).toBe(true);
    expect((await loadAudio()).positionSeconds).toBeCloseTo(60, 0);
  });
});
