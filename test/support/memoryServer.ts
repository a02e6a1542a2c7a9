import { applyActions } from '@/domain/actions/applyAction';
import { processSyncRequest, syncRequestSchema } from '@/domain/actions/syncRequest';
import { FORMAT_VERSION } from '@/domain/limits';
import { encodeDocument, encodeSummary } from '@/domain/member/storedFormat';

import { catalog } from './catalog';

/** A copy with no undefined field, as after a network call. */
function copyAsJson(value) {
  return JSON.parse(JSON.stringify(value));
}

/** The server of one member, in memory. It runs the same domain code as the `syncActions` callable. */
export function createMemoryServer(initialMember = null) {
  const summaryObservers = new Set();
  let revision = initialMember ? 1 : 0;

  function publishSummary(observer) {
    observer.next(server.member && copyAsJson(encodeSummary(server.member.summary, revision, revision)));
  }

  async function fetchDocuments(collection) {
    return copyAsJson(
      Object.values(server.member[collection]).map((content) => encodeDocument(content, revision)),
    );
  }

  async function commitBatch(actions) {
    const serverTimes = { now: Date.now() + server.clockOffsetMs, accountCreatedAt: 0 };
    const { member, refusals } = applyActions(server.member, actions, {
      catalog,
      actor: 'member',
      serverTimes,
    });
    server.beforeCommit(actions);
    if (JSON.stringify(member) !== JSON.stringify(server.member)) {
      server.member = member;
      revision += 1;
      summaryObservers.forEach(publishSummary);
    }
    return { revision, refusals };
  }

  async function syncActions(request) {
    return processSyncRequest(
      syncRequestSchema.parse(copyAsJson({ formatVersion: FORMAT_VERSION, ...request })),
      {
        commitBatch,
        isRequestError: (error) => error.code === 'unavailable',
        logActionError: server.logActionError,
      },
    );
  }

  const server = {
    member: initialMember,
    /** How far the server's clock is ahead of `Date.now()`. */
    clockOffsetMs: 0,
    /** Called with the actions of each batch. If it throws, the batch is not stored. */
    beforeCommit: (_actions) => {},
    logActionError: jest.fn(),

    backend: {
      callables: { syncActions: jest.fn(syncActions) },
      network: { restartNetwork: jest.fn(async () => {}) },
      members: {
        watchAccount(_userId, observer) {
          observer.next({ formatVersion: FORMAT_VERSION, role: 'member' });
          return () => {};
        },
        watchSummary(_userId, observer) {
          summaryObservers.add(observer);
          publishSummary(observer);
          return () => summaryObservers.delete(observer);
        },
        fetchDaysBetween: async (_userId, from, to) =>
          (await fetchDocuments('days')).filter(({ date }) => date >= from && date <= to),
        fetchDaysChangedSince: () => fetchDocuments('days'),
        fetchProgressChangedSince: () => fetchDocuments('progress'),
      },
    },
  };
  return server;
}

/** Makes every batch of `server` throw if it has an action for which `isFailing` is true. */
export function failBatchesWith(server, isFailing) {
  server.beforeCommit = (actions) => {
    if (actions.some(isFailing)) throw new TypeError('The write failed');
  };
}
