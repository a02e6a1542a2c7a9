import { act, screen } from '@testing-library/react-native';

import { useAuthStore } from '@/stores/auth.store';
import { useDeviceStore } from '@/stores/device.store';
import { createLocalMember } from '@/test/support/localMember';

import { advanceTime, launchAsMember, openRoute, pressControl, toggleSwitch } from './support/app';
import { connectServer, flushOutbox } from './support/server';
import { backend } from './support/services';

const SETTLE_MS = 20;

/** Rows in descending order of points. */
function createRows(rowCount) {
  return Array.from({ length: rowCount }, (_, index) => ({
    id: `peer-${index}`,
    displayName: `Peer ${index}`,
    photoId: null,
    allTimePoints: 1_000 - index,
    weekPoints: { '2027-01-04': 1_000 - index },
    trainedUntil: null,
  }));
}

/** Lets a listener's result render, and then the request that depends on it. */
async function settleRequests() {
  await advanceTime(SETTLE_MS);
  await advanceTime(SETTLE_MS);
}

/** `sentRequests` are the connections that she began, as `{ toId, state }`. */
async function openCommunity({ member, rows = createRows(3), hiddenUserIds = [], sentRequests = [] } = {}) {
  await connectServer(await launchAsMember(member), { hiddenUserIds });
  const watchRows = jest.fn((_board, rowCount, observer) => {
    observer.next(rows.slice(0, rowCount));
    return () => {};
  });
  Object.assign(backend.community, {
    watchTopRows: watchRows,
    watchPeers: watchRows,
    fetchRank: jest.fn(async () => rows.length + 1),
    fetchPeerCounts: async () => ({ peerCount: rows.length, trainedCount: 0 }),
    fetchPeers: async (_programId, ids) => rows.filter(({ id }) => ids.includes(id)),
    watchConnections(fromId, observer) {
      const people = Object.fromEntries(rows.map((row) => [row.id, row]));
      observer.next(sentRequests.map((request) => ({ ...request, fromId, people, cheerDates: {} })));
      return () => {};
    },
  });
  backend.callables.changeConnection = jest.fn(async () => null);
  await openRoute('/community');
  await settleRequests();
}

async function openPeers(options) {
  await openCommunity(options);
  await pressControl('radio', 'Peers');
  await settleRequests();
}

describe('the leaderboard', () => {
  test('has no gap in its ranks where a row is hidden', async () => {
    await openCommunity({ hiddenUserIds: ['peer-1'] });

    expect(screen.getByRole('button', { name: /Peer 2/ })).toHaveTextContent(/^2/);
  });

  test('has 50 rows when one is hidden', async () => {
    await openCommunity({ rows: createRows(52), hiddenUserIds: ['peer-1'] });

    expect(screen.getAllByText(/^Peer \d+$/)).toHaveLength(50);
  });

  test('counts her rank without her own row or a hidden one', async () => {
    await openCommunity({ hiddenUserIds: ['peer-1'] });

    expect(backend.community.fetchRank).toHaveBeenLastCalledWith(expect.anything(), 0, [
      useAuthStore.getState().user.id,
      'peer-1',
    ]);
  });

  test('counts her rank again when another member enters the top rows', async () => {
    await openCommunity();
    const observer = backend.community.watchTopRows.mock.lastCall.at(-1);
    await act(async () => observer.next(createRows(4)));
    await settleRequests();

    expect(backend.community.fetchRank).toHaveBeenCalledTimes(2);
  });
});

describe('the peer list', () => {
  test('begins with a connection who is beyond the first page', async () => {
    await openPeers({ rows: createRows(56), sentRequests: [{ toId: 'peer-55', state: 'accepted' }] });

    expect(screen.getAllByText(/^Peer \d+$/)[0]).toHaveTextContent('Peer 55');
  });

  test('pages to its last row', async () => {
    await openPeers({ rows: createRows(56) });
    await pressControl('button', 'Show more');
    await settleRequests();

    expect(screen.getAllByText(/^Peer \d+$/)).toHaveLength(56);
    expect(screen.queryByText('Show more')).toBeNull();
  });

  test('of a pregnant member is that of her ordinary program', async () => {
    await openPeers({ member: createLocalMember({ pregnancyStatus: 'pregnant' }) });

    expect(backend.community.watchPeers.mock.lastCall[0]).toBe(
      createLocalMember().summary.enrollment.programId,
    );
  });
});

describe('the person sheet', () => {
  test('blocks only after a confirmation', async () => {
    await openCommunity();
    await pressControl('button', /Peer 1/);
    await pressControl('button', 'Block');
    expect(backend.callables.changeConnection).not.toHaveBeenCalled();
    await pressControl('button', 'Block');

    expect(backend.callables.changeConnection).toHaveBeenCalledWith({
      otherId: 'peer-1',
      operation: 'block',
    });
  });

  test('says that a declined request was not accepted', async () => {
    await openCommunity({ sentRequests: [{ toId: 'peer-1', state: 'declined' }] });
    await pressControl('button', /Peer 1/);

    expect(screen.getByText('Request not accepted')).toBeVisible();
  });
});

describe('hiding herself', () => {
  test('is reported in Community only once the server has accepted it', async () => {
    await openCommunity();
    await openRoute('/settings');
    await toggleSwitch('Show me on the leaderboard');
    await pressControl('button', 'Back');
    expect(screen.queryByText(/can’t see you/)).toBeNull();
    await flushOutbox();

    expect(screen.getByText(/can’t see you/)).toBeVisible();
  });

  test('offline says in Settings that she is not hidden yet', async () => {
    await launchAsMember();
    await act(async () => useDeviceStore.setState({ isOnline: false }));
    await openRoute('/settings');
    await toggleSwitch('Show me on the leaderboard');

    expect(screen.getByText(/not hidden yet/)).toBeVisible();
  });
});
