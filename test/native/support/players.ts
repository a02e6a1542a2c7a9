import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { useMemberStore } from '@/stores/member.store';
import { getDate } from '@/test/support/localMember';

import { advanceTime, pressControl } from './app';
import { getLatestVideoPlayer } from './fakeVideo';

/** Shorter than every timeout in the players. */
const RENDER_INTERVAL_MS = 250;

/** Unlike `advanceTime`, renders between steps, so that effects react to the events of the previous step. */
export async function advanceTimeInSteps(durationMs) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += RENDER_INTERVAL_MS) {
    await advanceTime(RENDER_INTERVAL_MS);
  }
}

/** Delivers the queued native events, and then the events that their effects cause. */
async function flushNativeEvents() {
  await advanceTime(5);
  await advanceTime(5);
}

/** Runs `simulate`, which changes a fake from the native side. */
export async function runNative(simulate) {
  await act(async () => simulate());
  await flushNativeEvents();
}

export async function pressButton(name) {
  await pressControl('button', name);
  await flushNativeEvents();
}

export async function dragSeekBar(seconds) {
  await fireEventAsync(screen.getByLabelText(/^Position in the/), 'slidingComplete', seconds);
  await flushNativeEvents();
}

/** Lets `player` run for `seconds`. The clock jumps over all but the last one, since each update renders. */
export async function fastForward(player, seconds) {
  jest.setSystemTime(Date.now() + (seconds - 1) * 1000);
  // Reschedules the end of the media, since a jump of the clock also shifts pending timers.
  player.applyChange({});
  await advanceTime(1_000);
}

export async function playToEnd(player) {
  await fastForward(player, Math.floor(player.duration - player.positionSeconds));
  await advanceTimeInSteps(1_250);
}

export async function loadVideo(workout) {
  const player = getLatestVideoPlayer();
  await runNative(() => player.finishLoading(workout.minutes * 60));
  return player;
}

export function readDay(dayOffset = 0) {
  return useMemberStore.getState().member.days[getDate(dayOffset)];
}
