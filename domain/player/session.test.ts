import {
  advanceToVideoPosition,
  createSession,
  extendRest,
  getLoggedMinutes,
  getRemainingSeconds,
  getSegmentIndex,
  isResumable,
  setStatus,
  skipToNextExercise,
  skipToPreviousExercise,
} from './session';
import { advanceToTime, getCurrentRep } from './sessionClock';
import { buildTimeline } from './timeline';

const workout = { id: 'workout', format: 'gif', minutes: 4 };
const timeline = buildTimeline([
  { moveId: 'squat', seconds: 60, restSeconds: 45 },
  { moveId: 'lunge', side: 'right', reps: 10, secondsPerRep: 6, restSeconds: 5 },
  { moveId: 'lunge', side: 'left', reps: 10, secondsPerRep: 6, restSeconds: 30 },
]);
const start = { at: 0, zone: 'UTC', utcOffsetMinutes: 0 };

/** Plays from the start for `seconds`, with one clock reading a second. */
function playFor(seconds) {
  let session = createSession('log', workout, start);
  for (let second = 1; second <= seconds; second += 1)
    session = advanceToTime(session, timeline, second * 1000);
  return session;
}

function returnAfter(session, awaySeconds) {
  return advanceToTime(session, timeline, session.updatedAt + awaySeconds * 1000);
}

function readPosition(session) {
  const segment = timeline[getSegmentIndex(session, timeline)];
  return [segment.kind, getRemainingSeconds(session, segment), session.status];
}

it('lays out a get-ready count, rests and a side switch, with no rest at the end', () => {
  expect(timeline.map(({ kind, startSeconds }) => [kind, startSeconds])).toEqual([
    ['getReady', 0],
    ['work', 10],
    ['rest', 70],
    ['work', 115],
    ['switchSides', 175],
    ['work', 180],
  ]);
});

it('finishes by itself at the end of the timeline', () => {
  expect([playFor(239).status, playFor(240).status]).toEqual(['playing', 'finished']);
});

it('counts reps at the illustrated tempo', () => {
  expect([115, 128, 174].map((seconds) => getCurrentRep(playFor(seconds), timeline[3]))).toEqual([1, 3, 10]);
});

describe('time away', () => {
  it('takes 35 s off a rest', () => {
    expect(readPosition(returnAfter(playFor(70), 35))).toEqual(['rest', 10, 'playing']);
  });

  it('waits at the next exercise when the rest has run out', () => {
    expect(readPosition(returnAfter(playFor(70), 3600))).toEqual(['work', 60, 'paused']);
  });

  it('never finishes the last exercise', () => {
    expect(readPosition(returnAfter(playFor(239), 3600))).toEqual(['work', 1, 'paused']);
  });

  it('is not time trained', () => {
    expect(returnAfter(playFor(70), 35).trainedMs).toBe(70_000);
  });
});

it('holds its position through a pause', () => {
  const paused = returnAfter(setStatus(playFor(20), 'paused', 20_000), 2);
  const resumed = returnAfter(setStatus(paused, 'playing', 500_000), 1);
  expect(readPosition(resumed)).toEqual(['work', 49, 'playing']);
});

it('adds 15 s to a rest', () => {
  expect(readPosition(returnAfter(extendRest(playFor(70)), 1))).toEqual(['rest', 59, 'playing']);
});

it('skips from an exercise past its rest to the next exercise', () => {
  expect(skipToNextExercise(playFor(20), timeline).positionMs).toBe(115_000);
});

it('skips back to the start of the previous exercise', () => {
  expect(skipToPreviousExercise(playFor(120), timeline).positionMs).toBe(10_000);
});

it('logs the listed minutes at the end, even after skipping', () => {
  const skipped = [1, 2, 3].reduce((session) => skipToNextExercise(session, timeline), playFor(20));
  expect(getLoggedMinutes(skipped, workout)).toBe(4);
});

it('logs the minutes trained when she ends early', () => {
  expect(getLoggedMinutes(playFor(100), workout)).toBe(2);
});

it('counts video playback as time trained, and a seek as none', () => {
  const readings = [
    [2_000, 2_000],
    [200_000, 2_000],
    [201_000, 3_000],
    [5_000, 4_000],
  ];
  const session = readings.reduce(
    (current, [positionMs, now]) => advanceToVideoPosition(current, positionMs, now),
    playFor(0),
  );
  expect(session).toMatchObject({ positionMs: 5_000, trainedMs: 3_000 });
});

it('adds no trained time for a seek in a paused video', () => {
  const pausedSession = setStatus(playFor(0), 'paused', 0);
  expect(advanceToVideoPosition(pausedSession, 60_000, 90_000).trainedMs).toBe(0);
});

it.each([
  ['later the same day', '08:00', '2027-01-04T22:00Z', true],
  ['just after midnight', '23:50', '2027-01-05T00:20Z', true],
  ['the next evening', '08:00', '2027-01-05T19:00Z', false],
])('decides whether a workout can be resumed %s', (_name, startTime, now, expected) => {
  const session = createSession('log', workout, { ...start, at: Date.parse(`2027-01-04T${startTime}Z`) });
  expect(isResumable(session, { ...start, at: Date.parse(now) })).toBe(expected);
});
