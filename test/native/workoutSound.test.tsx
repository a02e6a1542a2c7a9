import { screen } from '@testing-library/react-native';
import * as Speech from 'expo-speech';

import { listExercises } from '@/domain/catalog/catalog';
import { listMusicUrls } from '@/domain/library/offlineMedia';
import { buildTimeline, getTimelineSeconds } from '@/domain/player/timeline';
import { cacheMedia, useMediaCacheStore } from '@/stores/mediaCache.store';
import { workoutControls } from '@/stores/workoutControls';
import { catalog, createTestCatalog } from '@/test/support/catalog';

import { launchAsMember, openRoute } from './support/app';
import { emitConnectivity } from './support/deviceEvents';
import { getLatestAudioPlayer, onAudioPlay } from './support/fakeAudio';
import { responsesByUrl } from './support/fakeFileSystem';
import { advanceTimeInSteps, loadVideo, pressButton, runNative } from './support/players';
import { media } from './support/storedData';

const gifWorkout = catalog.workouts.find('full-body-foundations');
const videoWorkout = catalog.workouts.find('dance-break');

async function openPlayer(workout) {
  await launchAsMember();
  await openRoute(`/workouts/${workout.id}/play`);
}

async function playWithMusic() {
  await openPlayer(gifWorkout);
  await pressButton('Turn music on');
  return getLatestAudioPlayer();
}

describe('music in a GIF workout', () => {
  beforeEach(() => useMediaCacheStore.setState({}, true));

  test('is off by default', async () => {
    await openPlayer(gifWorkout);

    expect(onAudioPlay).not.toHaveBeenCalledWith(expect.stringContaining('.m4a'));
  });

  test('loops once it is turned on', async () => {
    const { source, playWhenReady, loop, volume } = await playWithMusic();

    expect({ source, playWhenReady, loop, volume }).toEqual({
      source: expect.stringContaining(gifWorkout.musicId),
      playWhenReady: true,
      loop: true,
      volume: 1,
    });
  });

  test('pauses with the workout', async () => {
    const player = await playWithMusic();
    await pressButton('Pause');

    expect(player.playWhenReady).toBe(false);
  });

  test('releases its player when it is turned off', async () => {
    const player = await playWithMusic();
    await pressButton('Turn music off');

    expect(player.isReleased).toBe(true);
  });

  test('is at a quarter of its volume 3 seconds before the end', async () => {
    const totalSeconds = getTimelineSeconds(buildTimeline(listExercises(catalog, gifWorkout.id)));
    const player = await playWithMusic();
    await runNative(() =>
      workoutControls.update((session) => ({ ...session, positionMs: (totalSeconds - 3) * 1000 })),
    );

    expect(player.volume).toBeCloseTo(0.25);
  });

  test('plays offline from the cache', async () => {
    for (const { url } of media) responsesByUrl.set(url, 'content');
    await playWithMusic();
    await runNative(() => cacheMedia(listMusicUrls(createTestCatalog({ media }))));
    await runNative(() => emitConnectivity(false));
    const { source, playWhenReady } = getLatestAudioPlayer();

    expect({ source, playWhenReady }).toEqual({
      source: expect.stringMatching(/^file:.*m4a$/),
      playWhenReady: true,
    });
  });

  test('shows a toast if it is turned on offline with no cached file', async () => {
    await openPlayer(gifWorkout);
    await runNative(() => emitConnectivity(false));
    await pressButton('Turn music on');

    expect(screen.getByText('The music will start once you’re back online.')).toBeOnTheScreen();
  });
});

describe('turning the music of a video off', () => {
  let player;
  beforeEach(async () => {
    await openPlayer(videoWorkout);
    player = await loadVideo(videoWorkout);
    await pressButton('Turn music off');
  });

  test('mutes the video', () => {
    expect(player.muted).toBe(true);
  });

  test('keeps the speech', async () => {
    Speech.speak.mockClear();
    await pressButton('Next move');

    expect(Speech.speak).toHaveBeenCalled();
  });
});

describe('speech', () => {
  test('uses the best voice from its first utterance', async () => {
    const identifier = 'com.apple.voice.premium.en-GB.Serena';
    Speech.getAvailableVoicesAsync.mockResolvedValueOnce([
      { identifier, language: 'en-GB', quality: 'Default' },
    ]);
    await openPlayer(gifWorkout);

    expect(Speech.speak.mock.calls[0][1].voice).toBe(identifier);
  });

  test.each([
    ['rejects', () => Promise.reject(new Error('Unable to get voices'))],
    ['never resolves', () => new Promise(() => {})],
  ])('uses the system voice if the voice list %s', async (_, getVoices) => {
    Speech.getAvailableVoicesAsync.mockImplementationOnce(getVoices);
    await openPlayer(gifWorkout);
    await advanceTimeInSteps(1_250);

    expect(Speech.speak).toHaveBeenCalledWith(expect.any(String), { language: 'en', rate: 1 });
  });
});
