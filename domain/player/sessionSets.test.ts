import { catalog } from '@/test/support/catalog';
import { createLocalMember, getDate } from '@/test/support/localMember';

import { addPlannedSets } from './plannedSets';
import {
  alignPosition,
  createSession,
  findCurrentSegment,
  getRemainingSeconds,
  getTrainedMinutes,
} from './session';
import { advanceToTime, getCountdownSeconds } from './sessionClock';
import { changeSetValues, confirmSet, leaveSegment } from './sessionSets';
import { getSetValues, listCompletedMoves } from './setEntries';
import { buildTimeline } from './timeline';
import { getDayProfile } from '../schedule/dayProfile';

const workout = { id: 'workout', format: 'gif', pacing: 'selfPaced', minutes: 10 };
const countedSet = { reps: 10, secondsPerRep: 3, restSeconds: 90 };
const exercises = [
  { moveId: 'goblet-squat', ...countedSet },
  { moveId: 'goblet-squat', ...countedSet },
  { moveId: 'split-squat', ...countedSet, side: 'right', restSeconds: 5 },
  { moveId: 'split-squat', ...countedSet, side: 'left' },
  { moveId: 'forearm-plank', seconds: 30, restSeconds: 30 },
  { moveId: 'push-up', ...countedSet },
  { moveId: 'squat', ...countedSet, section: 'coolDown' },
].map((exercise, index) => ({
  id: `exercise-${index}`,
  order: index + 1,
  workoutId: workout.id,
  section: 'main',
  ...exercise,
}));
const member = createLocalMember({ equipment: ['dumbbells'] });

function createTimeline(easierMoveIds = []) {
  const profile = getDayProfile(member.summary, getDate(0));
  return addPlannedSets(buildTimeline(exercises), { member: member.state, profile, easierMoveIds }, catalog);
}

const timeline = createTimeline();
const workSegments = timeline.filter(({ kind }) => kind === 'work');
const [firstSquat, secondSquat, rightSide, leftSide, plank, pushUp] = workSegments;
const values = { amount: 12, weightKg: 14 };

function createSessionAt({ startSeconds }, pacing = 'selfPaced') {
  const session = createSession('log', workout, { at: 0, zone: 'UTC', utcOffsetMinutes: 0 });
  return { ...session, pacing, positionMs: startSeconds * 1000 };
}

const returnAfter = (session, seconds) =>
  advanceToTime(session, timeline, session.updatedAt + seconds * 1000);
const playFor = (session, seconds) =>
  Array.from({ length: seconds }).reduce((current) => returnAfter(current, 1), session);
const confirmCurrentSet = (session) => confirmSet(session, timeline, session.updatedAt);
const listLoggedSets = (session) => listCompletedMoves(session.setEntries).flatMap(({ sets }) => sets);

it('numbers the main sets of each move, with both sides as one set', () => {
  expect(workSegments.map(({ set }) => set && `${set.number}/${set.count}`)).toEqual([
    '1/2',
    '2/2',
    '1/1',
    '1/1',
    '1/1',
    '1/1',
    undefined,
  ]);
});

it('plans a set with Easier on as a set of the easier move', () => {
  expect(createTimeline(['push-up'])[timeline.indexOf(pushUp)].set.moveId).toBe('knee-push-up');
});

describe('a self-paced counted set', () => {
  it('holds the position while time counts as trained', () => {
    expect(playFor(createSessionAt(firstSquat), 100)).toMatchObject({
      positionMs: 10_000,
      trainedMs: 100_000,
    });
  });

  it('starts the full rest when it is confirmed', () => {
    const session = confirmCurrentSet(createSessionAt(firstSquat));
    expect(getRemainingSeconds(session, findCurrentSegment(session, timeline))).toBe(90);
  });

  it('prefills the next set with the confirmed values', () => {
    const session = confirmCurrentSet(changeSetValues(createSessionAt(firstSquat), firstSquat.set, values));
    expect(getSetValues(session.setEntries, secondSquat.set)).toEqual(values);
  });

  it('is logged once if she goes back and confirms it again', () => {
    const session = createSessionAt(firstSquat);
    const rewound = { ...confirmCurrentSet(session), positionMs: session.positionMs };
    expect(listLoggedSets(confirmCurrentSet(rewound))).toHaveLength(1);
  });

  it('is not logged if she changes and then skips it', () => {
    const session = changeSetValues(createSessionAt(firstSquat), firstSquat.set, values);
    expect(listLoggedSets(leaveSegment(session, timeline))).toEqual([]);
  });

  it('is logged after its left side, not its right', () => {
    const counts = [rightSide, leftSide].map(
      (side) => listLoggedSets(confirmCurrentSet(createSessionAt(side))).length,
    );
    expect(counts).toEqual([0, 1]);
  });

  it('makes the session worth a minute', () => {
    expect(getTrainedMinutes(confirmCurrentSet(createSessionAt(firstSquat)), workout)).toBe(1);
  });

  it('counts time away up to the planned rest and set, and does not pause', () => {
    expect(returnAfter(confirmCurrentSet(createSessionAt(firstSquat)), 3_600)).toMatchObject({
      status: 'playing',
      positionMs: secondSquat.startSeconds * 1000,
      trainedMs: 120_000,
    });
  });
});

describe('a hands-free counted set', () => {
  const session = changeSetValues(createSessionAt(firstSquat, 'handsFree'), firstSquat.set, values);

  it('keeps its tempo when she adds reps', () => {
    expect(getCountdownSeconds(session, firstSquat)).toBeCloseTo(36);
  });

  it('is logged when it plays to its end', () => {
    expect(listLoggedSets(playFor(session, 37))).toEqual([values]);
  });

  it('is not logged by time away', () => {
    expect(listLoggedSets(returnAfter(session, 600))).toEqual([]);
  });

  it.each([
    [5, []],
    [20, [values]],
  ])('that she leaves after %i s logs %j', (seconds, sets) => {
    expect(listLoggedSets(leaveSegment(playFor(session, seconds), timeline))).toEqual(sets);
  });
});

describe('a hold', () => {
  it('is logged when its time is up', () => {
    expect(listLoggedSets(playFor(createSessionAt(plank), 30))).toEqual([{ amount: 30, weightKg: null }]);
  });

  it('is logged with the seconds held if she leaves it early', () => {
    expect(listLoggedSets(leaveSegment(playFor(createSessionAt(plank), 18), timeline))).toEqual([
      { amount: 18, weightKg: null },
    ]);
  });
});

it('keeps the remaining rest when a replacement lengthens an earlier exercise', () => {
  const newTimeline = buildTimeline(
    exercises.map((exercise) => (exercise.seconds ? { ...exercise, seconds: 45 } : exercise)),
  );
  const session = createSessionAt({ startSeconds: pushUp.startSeconds - 10 });
  expect(alignPosition(session, timeline, newTimeline).positionMs).toBe(session.positionMs + 15_000);
});
