import { screen } from '@testing-library/react-native';

import { getCoachThreadId, NO_MESSAGES } from '@/domain/community/threads';
import { createAccount } from '@/domain/member/account';
import { getRosterEntry } from '@/domain/roster/entry';
import { listNamePrefixes } from '@/domain/roster/nameSearch';
import { catalog } from '@/test/support/catalog';
import { createLocalMember, getDate } from '@/test/support/localMember';

import { advanceTime, fillField, launchAsMember, pressControl } from './support/app';
import { connectServer } from './support/server';
import { backend } from './support/services';

const member = createLocalMember();
const account = { ...createAccount('member@example.test', 0), coachId: 'coach' };
const entry = getRosterEntry({ account, summary: member.summary, catalog }, Date.parse(getDate(1)));

const COVERED_THREAD = {
  ...NO_MESSAGES,
  id: 'thread',
  coaching: { memberId: 'member', specialty: 'nutritionist' },
  memberIds: ['member', 'nutritionist'],
  readerIds: ['member', 'nutritionist'],
  people: {
    member: { displayName: 'Zoë Member', photoId: null },
    nutritionist: { displayName: 'Test Nutritionist', photoId: null },
  },
  lastMessage: { senderId: 'member', preview: 'Is oat milk fine?' },
  waitingSince: 1,
};

function createRow(displayName) {
  return { ...entry, id: displayName, displayName, namePrefixes: listNamePrefixes(displayName) };
}

function emitPage(items, maxCount, observer) {
  observer.next(items.slice(0, maxCount));
  return () => {};
}

async function launchAsCoach({ rows = [], threads = [] }) {
  const watchThreads = (_staffId, maxCount, observer) => emitPage(threads, maxCount, observer);
  await connectServer(
    await launchAsMember(member),
    { role: 'coach' },
    {
      messages: {
        watchThread: () => () => {},
        watchUnreadThreads: () => () => {},
        writePresence: async () => {},
      },
      inbox: { watchWaitingThreads: watchThreads, watchInboxThreads: watchThreads },
      roster: {
        watchEntriesWithAlerts: (_staff, maxCount, observer) => emitPage(rows, maxCount, observer),
        watchEntries: (_staff, { maxCount }, observer) => emitPage(rows, maxCount, observer),
      },
    },
  );
  await advanceTime(10);
}

test('an alert’s row opens her thread with a suggested message', async () => {
  await launchAsCoach({ rows: [createRow('Zoë Member')] });
  await pressControl('button', /New member/);

  expect(screen.getByLabelText('Message')).toHaveDisplayValue(/^Hi Zoë, welcome!/);
});

test('an alert’s row adds no suggestion to an edited draft', async () => {
  await launchAsCoach({ rows: [createRow('Zoë Member')] });
  await pressControl('button', /New member/);
  await fillField('Message', 'Welcome aboard');
  await pressControl('button', 'Back');
  await pressControl('button', /New member/);

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Welcome aboard');
});

test('a member whose thread awaits a reply has no alert row', async () => {
  const row = createRow('Zoë Member');
  const thread = { ...COVERED_THREAD, id: getCoachThreadId(row.id, 'trainer') };
  await launchAsCoach({ rows: [row], threads: [thread] });

  expect(screen.getByRole('button', { name: /Zoë Member/ })).toHaveTextContent(/Waiting/);
});

test('a failed dismissal shows an error', async () => {
  await launchAsCoach({ rows: [createRow('Zoë Member')] });
  backend.callables.dismissAlerts = () => Promise.reject(new Error('The network request failed'));
  await pressControl('button', 'Dismiss Zoë Member');

  expect(screen.getByRole('alert')).toBeVisible();
});

test('a covered thread’s row names the assigned staff, the specialty and the last sender', async () => {
  await launchAsCoach({ threads: [COVERED_THREAD] });

  expect(screen.getByText('Test Nutritionist’s member · Nutrition')).toBeVisible();
  expect(screen.getByText('Zoë: Is oat milk fine?')).toBeVisible();
});

test('the waiting threads load a second page', async () => {
  await launchAsCoach({
    threads: Array.from({ length: 11 }, (_, index) => ({ ...COVERED_THREAD, id: `thread-${index}` })),
  });
  await pressControl('button', 'Show more messages');
  await advanceTime(10);

  expect(screen.getAllByText('Zoë Member')).toHaveLength(11);
});

test('a search of two words finds a member beyond the first page', async () => {
  const namesakes = Array.from({ length: 25 }, (_, index) => createRow(`Member ${index}`));
  await launchAsCoach({ rows: [...namesakes, createRow('Zoë Member')] });
  await pressControl('tab', 'Members');
  await fillField('Search by name', 'member zoe');

  expect(await screen.findByText('Zoë Member')).toBeVisible();
});
