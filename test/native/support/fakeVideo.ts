import { EventEmitter } from 'expo';
import { useState } from 'react';

export { View as VideoView } from 'react-native';

class FakeVideoPlayer extends EventEmitter {
  status = 'loading';
  playing = false;
  currentTime = 0;
  duration = 0;

  play() {
    this.playing = true;
  }

  pause() {
    this.playing = false;
  }

  finishLoading(duration) {
    this.duration = duration;
    this.status = 'readyToPlay';
    this.emit('statusChange', { status: this.status });
  }
}

let latestPlayer;

export function getLatestVideoPlayer() {
  return latestPlayer;
}

export function useVideoPlayer(source, setUpPlayer) {
  const [player] = useState(() => {
    latestPlayer = new FakeVideoPlayer();
    setUpPlayer(latestPlayer);
    return latestPlayer;
  });
  return player;
}
