import { useEffect } from 'react';

import { advanceToTime } from '@/domain/player/sessionClock';
import type { Segment } from '@/domain/player/timeline';
import { useDeviceStore } from '@/stores/device.store';
import type { PlaybackControls } from '@/types/playback';

const READING_INTERVAL_MS = 250;

/** Feeds the wall clock to the session while she is in the app. The gap while she is not counts as time away. */
export function usePlayerClock(controls: PlaybackControls, timeline: Segment[], isPlaying: boolean): void {
  const isForeground = useDeviceStore((device) => device.isForeground);

  useEffect(() => {
    if (!isPlaying || !isForeground) return;
    const timer = setInterval(
      () => controls.update((session) => advanceToTime(session, timeline, Date.now())),
      READING_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [controls, timeline, isPlaying, isForeground]);
}
