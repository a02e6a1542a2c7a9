import { EventEmitter, useEvent } from 'expo';
import { useEffect, useState } from 'react';

class FakeAudioPlayer extends EventEmitter {
  currentStatus = { isLoaded: false, playing: false, currentTime: 0, didJustFinish: false };
  play = jest.fn(() => this.emitStatus({ playing: true }));
  pause = jest.fn(() => this.emitStatus({ playing: false }));
  seekTo = jest.fn(async (currentTime) => this.emitStatus({ currentTime }));
  setActiveForLockScreen = jest.fn();

  emitStatus(changes) {
    this.currentStatus = { ...this.currentStatus, ...changes };
    this.emit('playbackStatusUpdate', this.currentStatus);
  }
}

let latestPlayer;

export function getLatestAudioPlayer() {
  return latestPlayer;
}

export const setAudioModeAsync = jest.fn(async () => {});

export function useAudioPlayer() {
  const [player] = useState(() => new FakeAudioPlayer());
  useEffect(() => {
    latestPlayer = player;
  }, [player]);
  return player;
}

export function useAudioPlayerStatus(player) {
  return useEvent(player, 'playbackStatusUpdate', player.currentStatus);
}
