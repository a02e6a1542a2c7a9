import { EventEmitter } from 'expo';

/**
 * The media state that AVPlayer and ExoPlayer share. A subclass reports it through its Expo module's events, in
 * `handleChange`, `handleEnd` and `handleInterval`.
 */
export class FakeNativePlayer extends EventEmitter {
  /** 'loading', 'ready', 'buffering', 'ended' or 'failed'. */
  mediaState = 'loading';
  playWhenReady = false;
  duration = 0;
  isReleased = false;
  anchor = { seconds: 0, at: Date.now() };

  constructor(source) {
    super();
    this.source = source;
  }

  get isAdvancing() {
    return this.playWhenReady && this.mediaState === 'ready' && !this.isReleased;
  }

  get positionSeconds() {
    return this.anchor.seconds + (this.isAdvancing ? (Date.now() - this.anchor.at) / 1000 : 0);
  }

  /** Native events reach JavaScript in a later task, in order. */
  queueEvent(name, payload) {
    setTimeout(() => this.emit(name, payload), 0);
  }

  applyChange({ seconds = this.positionSeconds, ...changes }) {
    if (this.isReleased) throw new Error('Cannot use shared object that was already released');
    Object.assign(this, changes, { anchor: { seconds, at: Date.now() } });
    clearTimeout(this.endTimer);
    if (this.isAdvancing)
      this.endTimer = setTimeout(() => this.handleEnd(), (this.duration - seconds) * 1000);
    this.handleChange();
  }

  applySeek(seconds) {
    this.applyChange({ seconds, mediaState: this.mediaState === 'ended' ? 'ready' : this.mediaState });
  }

  startInterval(intervalMs) {
    clearInterval(this.intervalTimer);
    this.intervalTimer = setInterval(() => this.handleInterval(), intervalMs);
  }

  play() {
    this.applyChange({ playWhenReady: true });
  }

  pause() {
    this.applyChange({ playWhenReady: false });
  }

  release() {
    this.isReleased = true;
    clearTimeout(this.endTimer);
    clearInterval(this.intervalTimer);
  }

  // Tests call these to simulate the network.

  finishLoading(duration = this.duration) {
    this.applyChange({ mediaState: 'ready', duration });
  }

  startBuffering() {
    this.applyChange({ mediaState: 'buffering' });
  }

  failLoading() {
    this.applyChange({ mediaState: 'failed' });
  }
}
