import { createSession } from '@/domain/player/session';
import { createFinishAction } from '@/domain/player/sessionLog';

import { catalog } from './catalog';
import { createLocalAction } from './localMember';

/** A player session of `workout`, started at `time` on `day`. */
export function createLocalSession(workout, { day = 0, time = '10:00' } = {}) {
  const { at, zone, utcOffsetMinutes } = createLocalAction({}, { day, time });
  return createSession(`log-${day}-${time}`, workout, { at, zone, utcOffsetMinutes });
}

/** Logs a session as the player does, from the member state `seenState` of that device. Returns the log's id. */
export function playWorkout(member, workout, options = {}) {
  const {
    day = 0,
    time = '10:00',
    minutes = workout.minutes,
    isRepeat = false,
    seenState = member.state,
  } = options;
  const session = createLocalSession(workout, { day, time });
  const payload = createFinishAction(seenState, session, { minutes, isRepeat }, catalog);
  if (payload) member.applyAction(payload, { day, time });
  return session.logId;
}
