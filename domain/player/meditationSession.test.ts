import {
  advanceToAudioStatus,
  createMeditationSession,
  getLogMoment,
  hasListenedEnough,
} from './meditationSession';

const createMoment = (at) => ({ at, zone: 'UTC', utcOffsetMinutes: 0 });

/** Applies `readings` of the wall clock, the audio position and the status. Times are in seconds. */
function applyReadings(readings) {
  return readings.reduce(
    (session, { now, position, status = 'playing' }) =>
      advanceToAudioStatus(session, { positionMs: position * 1000, status }, now * 1000),
    createMeditationSession('log', createMoment(0)),
  );
}

it('counts audio that played between two distant status updates', () => {
  const session = applyReadings([
    { now: 0, position: 0 },
    { now: 120, position: 120, status: 'paused' },
  ]);
  expect(session.listenedMs).toBe(120_000);
});

it('counts only the elapsed time of a seek during playback', () => {
  const session = applyReadings([
    { now: 0, position: 0 },
    { now: 1, position: 179 },
  ]);
  expect(session.listenedMs).toBe(1_000);
});

it('counts nothing for a seek after a long pause', () => {
  const session = applyReadings([
    { now: 0, position: 0, status: 'paused' },
    { now: 600, position: 179 },
  ]);
  expect(session.listenedMs).toBe(0);
});

it.each([
  [134_999, false],
  [135_000, true],
])('requires three quarters of the duration: %i ms of 180 s gives %s', (listenedMs, expected) => {
  expect(hasListenedEnough({ listenedMs }, 180_000)).toBe(expected);
});

it('dates a session across midnight by its start', () => {
  const start = createMoment(Date.parse('2027-01-04T23:58Z'));
  const end = createMoment(Date.parse('2027-01-05T00:03Z'));
  expect(getLogMoment(createMeditationSession('log', start), end)).toBe(start);
});

it('dates a session resumed on a later day by its end', () => {
  const start = createMoment(Date.parse('2027-01-04T08:00Z'));
  const end = createMoment(Date.parse('2027-01-06T08:00Z'));
  expect(getLogMoment(createMeditationSession('log', start), end)).toBe(end);
});
