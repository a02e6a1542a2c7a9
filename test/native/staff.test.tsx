import { act, screen } from '@testing-library/react-native';

import { NO_MESSAGES } from '@/domain/community/threads';
import { selectUserId, useAuthStore } from '@/stores/auth.store';
import { createLocalMember, getDate } from '@/test/support/localMember';
import { adjustTraining, STAFF_AUTHORS } from '@/test/support/staffActions';

import { advanceTime, fillField, launchAsMember, openRoute, pressControl, restartApp } from './support/app';
import { connectServer } from './support/server';
import { backend } from './support/services';

const NOTES_PATH = '/coach/members/member/notes';

const getUserId = () => selectUserId(useAuthStore.getState());
const createError = (code) => Object.assign(new Error(code), { code });

/** A subscription that reports `value` once. */
function createSubscription(value) {
  return jest.fn((...args) => {
    args.at(-1).next(value);
    return () => {};
  });
}

async function launchAsCoach() {
  const account = { role: 'coach', staff: { specialty: 'trainer', displayName: 'Test Coach' } };
  await connectServer(await launchAsMember(), account, { messages: { writePresence: async () => {} } });
}

describe('the notes screen', () => {
  beforeEach(async () => {
    await launchAsCoach();
    const note = { id: 'own', author: { id: getUserId() }, body: 'Saved', createdAt: 0, editedAt: null };
    const otherNote = { ...note, id: 'other', author: STAFF_AUTHORS.nutritionist };
    backend.staff = { watchStaffNotes: createSubscription([note, otherNote]) };
    await openRoute(NOTES_PATH);
  });

  async function typeNote(buttonName) {
    await pressControl('button', buttonName);
    await fillField('Note', 'Typed');
  }

  test('saves an edit under the id of the note', async () => {
    backend.callables.saveStaffNote = jest.fn();
    await typeNote('Edit note');
    await pressControl('button', 'Save note');

    expect(backend.callables.saveStaffNote.mock.calls).toEqual([
      [{ memberId: 'member', id: 'own', body: 'Typed' }],
    ]);
    expect(screen.queryByText('Draft, not saved')).toBeNull();
  });

  test('deletes her own note after a confirmation', async () => {
    backend.callables.deleteStaffNote = jest.fn();
    await pressControl('button', 'Delete note');
    await pressControl('button', 'Yes, delete');

    expect(backend.callables.deleteStaffNote.mock.calls).toEqual([[{ memberId: 'member', id: 'own' }]]);
  });

  test('keeps the text of a failed save across a restart', async () => {
    backend.callables.saveStaffNote = () => Promise.reject(createError('functions/internal'));
    await typeNote('Add a note');
    await pressControl('button', 'Save note');
    expect(screen.getByText(/^We can’t reach Daylily\./)).toBeVisible();

    await restartApp();
    await openRoute(NOTES_PATH);
    expect(screen.getByText('Typed')).toBeVisible();
  });

  test('shows only her draft once access is denied', async () => {
    await typeNote('Add a note');
    const observer = backend.staff.watchStaffNotes.mock.lastCall.at(-1);
    await act(async () => observer.error(createError('permission-denied')));
    await advanceTime(10);
    await pressControl('button', 'Close');

    expect(screen.getByText('Typed')).toBeVisible();
    expect(screen.queryByText('Saved')).toBeNull();
  });
});

test('the training form sends only the changed fields', async () => {
  await launchAsCoach();
  backend.callables.adjustPlan = jest.fn(async () => ({ refusals: [] }));
  await openRoute('/coach/members/member/training');
  await pressControl('radio', 'Advanced');
  await pressControl('radio', 'Beginner');
  await pressControl('radio', '30');
  await pressControl('button', 'Save');

  expect(backend.callables.adjustPlan.mock.lastCall[0].action.settings).toEqual({ minutesPerDay: 30 });
});

test('Today names the author and the value of a staff edit until she dismisses it', async () => {
  const member = createLocalMember();
  adjustTraining(member, { minutesPerDay: 30 });
  await launchAsMember(member);
  expect(screen.getByText(/Test Coach, your coach.*Minutes a day: 30/s)).toBeVisible();

  await pressControl('button', 'Got it');
  expect(screen.queryByText('Your plan has changed')).toBeNull();
});

test('a nutritionist’s training change is attributed to the coaching team', async () => {
  const member = createLocalMember();
  adjustTraining(member, { minutesPerDay: 30 }, { specialty: 'nutritionist' });
  await launchAsMember(member);
  await openRoute('/program');

  expect(screen.getByText('Adjusted by your coaching team')).toBeVisible();
});

test.each([
  ['Nutritionist’s choice', STAFF_AUTHORS.nutritionist],
  // This gives the `plannedBy` that format version 1 stored.
  ['Coaching team’s choice', undefined],
])('a swapped meal has the tag "%s"', async (tag, staffAuthor) => {
  const member = createLocalMember();
  const [{ slot, refId: recipeId }] = member.listItems(0, 'meal');
  member.applyAction({ type: 'planMeal', date: getDate(0), slot, recipeId, staffAuthor }, { actor: 'coach' });
  await launchAsMember(member);

  expect(screen.getByText(tag)).toBeVisible();
});

test.each([
  [{ bio: 'Test bio', replyTime: 'fewHours' }, 'Test bio', /within a few hours/],
  [null, /^Ask Test about your workouts/, /within a day/],
])('an empty coach thread introduces the profile %j', async (profile, description, replyTime) => {
  await connectServer(await launchAsMember());
  const thread = {
    ...NO_MESSAGES,
    id: 'thread',
    kind: 'coach',
    coaching: { memberId: getUserId(), specialty: 'trainer' },
    readerIds: [getUserId(), 'trainer'],
    people: { trainer: { displayName: 'Test Coach', photoId: null } },
  };
  backend.staff = { watchStaffProfile: createSubscription(profile) };
  Object.assign(backend.messages, {
    watchThread: createSubscription(thread),
    watchMessagesAfter: createSubscription([]),
    watchThreadMarkers: createSubscription([]),
    watchLastActive: createSubscription(null),
  });
  await openRoute('/messages/thread');

  expect(await screen.findByText('Automatic introduction from Daylily')).toBeVisible();
  expect(screen.getByText(description)).toBeVisible();
  expect(screen.getByText(replyTime)).toBeVisible();
});
