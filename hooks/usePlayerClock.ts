import { useEffect } from 'react';

import { advanceToTime } from '@/domain/player/session';
import type { Segment } from '@/domain/player/timeline';
import { useDeviceStore } from '@/stores/device.store';

import { useSessionControls } from './useWorkoutSession';

const READING_INTERVAL_MS = 250;

/** Feeds the wall clock to the session while she is in the app. The gap while she is not counts as time away. */
export function usePlayerClock(timeline: Segment[], isPlaying: boolean): void {
  const controls = useSessionControls();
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
