// Written from expo-audio 55: AudioPlayer.swift and AudioPlayer.kt.
import { useReleasingSharedObject } from 'expo-modules-core';
import { Platform } from 'react-native';

import { FakeNativePlayer } from './fakePlayer';

const IS_ANDROID = Platform.OS === 'android';
const UPDATE_INTERVAL_MS = 500;

/** Called with the player's source on each `play()`. */
export const onAudioPlay = jest.fn();

export const setAudioModeAsync = jest.fn(async () => {});

class FakeAudioPlayer extends FakeNativePlayer {
  setActiveForLockScreen = jest.fn();

  get isLoaded() {
    return ['ready', 'ended'].includes(this.mediaState) || (!IS_ANDROID && this.mediaState === 'buffering');
  }

  get currentStatus() {
    const isStalled = this.playWhenReady && this.mediaState === 'buffering';
    const playing = this.isAdvancing || (IS_ANDROID && isStalled);
    const stoppedStatus = isStalled ? 'waitingToPlayAtSpecifiedRate' : 'paused';
    return {
      isLoaded: this.isLoaded,
      playing,
      timeControlStatus: playing ? 'playing' : stoppedStatus,
      currentTime: this.positionSeconds,
      duration: this.duration,
      didJustFinish: false,
    };
  }

  play() {
    onAudioPlay(this.source);
    this.startInterval(UPDATE_INTERVAL_MS);
    super.play();
  }

  /** Resolves after the events that were queued before it. Android passes through 'buffering'. */
  async seekTo(seconds) {
    if (IS_ANDROID && this.isLoaded) {
      this.applyChange({ seconds, mediaState: 'buffering' });
      this.finishLoading();
    } else {
      this.applySeek(seconds);
    }
    await new Promise((resolve) => setTimeout(resolve, 0));
  }

  /** iOS emits nothing for a failure. */
  handleChange() {
    if (IS_ANDROID || this.isLoaded) this.queueEvent('playbackStatusUpdate', this.currentStatus);
  }

  handleEnd() {
    this.applyChange({ mediaState: 'ended', playWhenReady: IS_ANDROID });
    this.queueEvent('playbackStatusUpdate', { ...this.currentStatus, didJustFinish: true });
  }

  handleInterval() {
    if (this.isAdvancing) this.emit('playbackStatusUpdate', this.currentStatus);
  }
}

let latestPlayer;

export function getLatestAudioPlayer() {
  return latestPlayer;
}

export function useAudioPlayer(source) {
  return useReleasingSharedObject(() => {
    latestPlayer = new FakeAudioPlayer(source);
    return latestPlayer;
  }, [JSON.stringify(source)]);
}
