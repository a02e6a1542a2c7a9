import { buildOnboardingAnswers } from '@/dev/backend/onboardingAnswers';
import { backend } from '@/test/support/backend';
import { createAction, createMember, TODAY } from '@/test/support/members';

function createWalk(logId, minutes = 10, localTime = undefined) {
  return createAction(
    { type: 'logActivity', date: TODAY, logId, title: 'Walk', minutes, startedAt: null },
    localTime,
  );
}

async function listReasons(member, actions) {
  return (await backend.sendActions(member, actions)).refusals.map((refusal) => refusal.reason);
}

describe('the caller', () => {
  it('must be signed in', async () => {
    await expect(backend.callFunction(null, 'syncActions', { actions: [] })).rejects.toMatchObject({
      status: 'UNAUTHENTICATED',
    });
  });

  it('gets a member account with no entitlement on her first call', async () => {
    const account = await backend.createAccount();
    await backend.sendActions(account, []);
    const stored = await backend.firestore.doc(`users/${account.userId}`).get();
    expect(stored.data()).toMatchObject({ email: account.email, role: 'member', entitlements: [] });
  });

  it('cannot join long before her account was created', async () => {
    const action = createAction(
      { type: 'completeOnboarding', answers: buildOnboardingAnswers() },
      '2020-01-01T09:00',
    );
    expect(await listReasons(await backend.createAccount(), [action])).toEqual(['beforeJoining']);
  });
});

describe('the input', () => {
  let member;
  beforeAll(async () => {
    member = await createMember();
  });

  it.each([
    ['no actions field', {}],
    ['another user’s id', { actions: [], userId: 'someone-else' }],
    ['101 actions', { actions: Array.from({ length: 101 }, (_, index) => createWalk(`walk-${index}`)) }],
  ])('is rejected with %s', async (_name, request) => {
    await expect(backend.callFunction(member, 'syncActions', request)).rejects.toMatchObject({
      status: 'INVALID_ARGUMENT',
    });
  });

  it.each([
    ['an unknown type', { type: 'awardPoints', points: 200 }],
    ['a role in a profile change', { type: 'updateProfile', changes: { role: 'admin' } }],
    ['a coach in a profile change', { type: 'updateProfile', changes: { coachId: 'me' } }],
    ['a 31-character name', { type: 'updateProfile', changes: { displayName: 'a'.repeat(31) } }],
    [
      'a points total',
      { type: 'finishWorkout', logId: 'a', workoutId: 'full-body-foundations', minutes: 20, points: 200 },
    ],
    ['a date that does not exist', { type: 'removeLog', date: '2027-02-30', logId: 'a' }],
  ])('has an action with %s refused', async (_name, payload) => {
    expect(await listReasons(member, [createAction(payload)])).toEqual(['invalidAction']);
  });

  it('has an action stamped over a day ahead refused', async () => {
    expect(await listReasons(member, [createWalk('walk', 10, '2027-01-07T12:30')])).toEqual(['clockAhead']);
  });
});

describe('a batch', () => {
  it('generates the schedule 14 days ahead at onboarding', async () => {
    const { userId } = await createMember();
    const days = await backend.firestore.collection(`members/${userId}/days`).get();
    expect([days.size, days.docs[0].id, days.docs.at(-1).id]).toEqual([15, '2027-01-06', '2027-01-20']);
  });

  it('applies the actions around a refused one', async () => {
    const member = await createMember();
    await backend.sendActions(member, [createWalk('first'), createWalk('negative', -5), createWalk('last')]);
    expect((await member.readDay()).points).toBe(20);
  });

  it('applies the actions around one with a malformed id', async () => {
    const member = await createMember();
    await backend.sendActions(member, [
      createWalk('first'),
      { ...createWalk('walk'), id: 'a/b' },
      createWalk('last'),
    ]);
    expect((await member.readDay()).points).toBe(20);
  });

  it('applies the actions around one whose write fails', async () => {
    const member = await createMember();
    // Opening the next day extends the schedule with `create`, which fails if this document exists.
    await backend.firestore.doc(`members/${member.userId}/days/2027-01-21`).set({});
    const actions = [
      createWalk('first'),
      createAction({ type: 'openDay' }, '2027-01-07T08:00'),
      createWalk('last'),
    ];

    expect(await listReasons(member, actions)).toEqual(['internalError']);
    expect((await member.readDay()).points).toBe(20);
  });

  it('logs no more than a workout’s listed minutes', async () => {
    const member = await createMember();
    await member.sendAction({
      type: 'finishWorkout',
      logId: 'log',
      workoutId: 'full-body-foundations',
      minutes: 200,
    });
    expect((await member.readDay()).points).toBe(20);
  });

  it('writes nothing when it is delivered again', async () => {
    const member = await createMember();
    const actions = [createWalk('walk'), createAction({ type: 'setPaused', isPaused: true })];
    const firstResponse = await backend.sendActions(member, actions);
    expect(await backend.sendActions(member, actions)).toEqual(firstResponse);
  });
});

it('loses nothing when two devices flush at once', async () => {
  const member = await createMember();
  const outboxes = ['phone', 'tablet'].map((device) =>
    Array.from({ length: 20 }, (_, index) => createWalk(`${device}-${index}`, 2)),
  );
  await Promise.all(outboxes.map((actions) => backend.sendActions(member, actions)));
  expect((await member.readDay()).points).toBe(80);
});

it.each([
  { type: 'tickWorkout', date: TODAY, done: true },
  { type: 'finishWorkout', logId: 'log', minutes: 10 },
])('a late $type removes the workout from the date that another device moved it to', async (completion) => {
  const member = await createMember();
  const { id: itemId, refId: workoutId } = (await member.readDay()).items[0];
  const toDate = '2027-01-12';
  await member.sendAction({ type: 'moveWorkout', date: TODAY, itemId, toDate }, `${TODAY}T10:00`);
  await member.sendAction({ ...completion, itemId, workoutId }, `${TODAY}T09:00`);
  expect((await member.readDay(toDate)).items.map((item) => item.id)).not.toContain(itemId);
});
