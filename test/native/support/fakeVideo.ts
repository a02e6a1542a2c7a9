// Written from expo-video 55: VideoPlayerObserver.swift, VideoView.swift, VideoPlayer.kt and
// FullscreenPlayerActivity.kt.
import { useReleasingSharedObject } from 'expo-modules-core';
import { Component } from 'react';
import { Platform } from 'react-native';

import { emitAppState } from './deviceEvents';
import { FakeNativePlayer } from './fakePlayer';

const IS_ANDROID = Platform.OS === 'android';
const SEEK_DURATION_MS = 100;
const IOS_DISMISSAL_DURATION_MS = 500;

const STATUS_BY_MEDIA_STATE = {
  loading: 'loading',
  buffering: 'loading',
  ready: 'readyToPlay',
  ended: IS_ANDROID ? 'idle' : 'readyToPlay',
  failed: 'error',
};

class FakeVideoPlayer extends FakeNativePlayer {
  status = 'loading';
  playing = false;
  muted = false;
  reported = { status: 'loading', isPlaying: false };

  get currentTime() {
    return this.positionSeconds;
  }

  /** A seek interrupts playback. Android reports that as 'loading', and iOS keeps 'readyToPlay'. */
  set currentTime(seconds) {
    this.isSeeking = true;
    this.applySeek(seconds);
    setTimeout(() => {
      this.isSeeking = false;
      this.handleChange();
    }, SEEK_DURATION_MS);
  }

  set timeUpdateEventInterval(seconds) {
    this.startInterval(seconds * 1000);
  }

  /** Each property is assigned after its event, so a listener reads the previous value. */
  handleChange() {
    const status = IS_ANDROID && this.isSeeking ? 'loading' : STATUS_BY_MEDIA_STATE[this.mediaState];
    const isPlaying = this.isAdvancing && !this.isSeeking;
    if (status !== this.reported.status) this.queueEvent('statusChange', { status });
    if (isPlaying !== this.reported.isPlaying) this.queueEvent('playingChange', { isPlaying });
    this.reported = { status, isPlaying };
    setTimeout(() => Object.assign(this, { status, playing: isPlaying }), 0);
  }

  handleEnd() {
    this.queueEvent('playToEnd');
    this.applyChange({ mediaState: 'ended', playWhenReady: IS_ANDROID });
  }

  /** Android's clock also runs while the video is paused. */
  handleInterval() {
    if (IS_ANDROID || this.isAdvancing) this.emit('timeUpdate', { currentTime: this.positionSeconds });
  }
}

let latestPlayer;
let fullScreenView;

export function getLatestVideoPlayer() {
  return latestPlayer;
}

/** The view that is in full screen, if any. */
export function getFullScreenView() {
  return fullScreenView;
}

export function useVideoPlayer(source, setUpPlayer) {
  return useReleasingSharedObject(() => {
    latestPlayer = new FakeVideoPlayer(source);
    setUpPlayer(latestPlayer);
    return latestPlayer;
  }, [source]);
}

export class VideoView extends Component {
  async enterFullscreen() {
    fullScreenView = this;
    if (IS_ANDROID) setTimeout(() => emitAppState('background'), 0);
  }

  async exitFullscreen() {
    if (IS_ANDROID) throw new Error('Method `exitFullscreen` is not supported on Android');
    this.closeFullScreen();
  }

  /** Simulates the close button of the full-screen controls. */
  closeFullScreen() {
    fullScreenView = undefined;
    if (IS_ANDROID) {
      emitAppState('active');
      setTimeout(() => this.props.onFullscreenExit(), 0);
      return;
    }
    // AVKit pauses for the dismissal, and expo-video resumes after it has reported the exit.
    const { player } = this.props;
    const wasPlaying = player.isAdvancing;
    player.pause();
    setTimeout(() => {
      this.props.onFullscreenExit();
      if (wasPlaying) player.play();
    }, IOS_DISMISSAL_DURATION_MS);
  }

  render() {
    return null;
  }
}
