import AsyncStorage from '@react-native-async-storage/async-storage';
import { getFirestore } from 'firebase-admin/firestore';

import { syncRequestSchema } from '@/domain/actions/syncRequest';
import { getPairId } from '@/domain/community/connections';
import { FORMAT_VERSION } from '@/domain/limits';
import { decodeSummary } from '@/domain/member/storedFormat';
import { listLocalPhotoIds } from '@/domain/photos/localIds';
import { listProgressEntries } from '@/domain/progress/entries';
import { getAllTimePoints } from '@/domain/rewards/points';
import { getCurrentStreak } from '@/domain/rewards/streak';
import { backfillUnreadCounts } from '@/functions/src/community/unreadCounts';
import { migrateVersion1Accounts } from '@/functions/src/migrateVersion1Accounts';
import { adjustPlan } from '@/functions/src/staff/adjustPlan';
import { syncActions } from '@/functions/src/syncActions';
import { answerInvitation } from '@/functions/src/together/answerInvitation';
import { sendCheer } from '@/functions/src/together/sendCheer';
import { sendInvitation } from '@/functions/src/together/sendInvitation';
import { getUserKey, readRecord } from '@/lib/storage';
import { readOutbox } from '@/lib/sync/outbox';
import { openReplica } from '@/lib/sync/replica';
import version1 from '@/test/storedData/version1.json';
import version2 from '@/test/storedData/version2.json';
import { catalog } from '@/test/support/catalog';
import {
  createCallContext,
  readField,
  sendMessageAs,
  setUpIsolatedProject,
} from '@/test/support/isolatedProject';
import { createAction, TODAY, toInstant } from '@/test/support/members';
import { listSampleActions } from '@/test/support/storedSamples';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const LOCAL_TIME = `${TODAY}T19:00`;
const NOW = toInstant(LOCAL_TIME);

/** The figures are those that the sample's own release showed, with the outbox applied. */
const SAMPLES = [
  { formatVersion: 1, sample: version1, totals: { points: 175, streak: 9 }, weightsKg: [70, 69.2] },
  { formatVersion: 2, sample: version2, totals: { points: 183, streak: 10 }, weightsKg: [70, 60, 69.2] },
];

const createContext = (userId) => createCallContext(userId, NOW);

function getTotals(summary) {
  return { points: getAllTimePoints(summary), streak: getCurrentStreak(summary, TODAY) };
}

async function readSummary(userId) {
  return decodeSummary((await getFirestore().doc(`members/${userId}`).get()).data());
}

/** Like the phone, holds back an action whose photo is not uploaded. */
function sendActions(userId, outboxActions, formatVersion) {
  const actions = outboxActions.filter((action) => listLocalPhotoIds(action).length === 0);
  return syncActions(syncRequestSchema.parse({ actions, formatVersion }), createContext(userId));
}

async function storeSample({ firestore, device }) {
  const batch = getFirestore().batch();
  for (const [path, data] of Object.entries(firestore)) batch.set(getFirestore().doc(path), data);
  await Promise.all([batch.commit(), AsyncStorage.multiSet(Object.entries(device))]);
}

setUpIsolatedProject();

describe.each(SAMPLES)(
  'the version $formatVersion sample',
  ({ formatVersion, sample, totals, weightsKg }) => {
    const { member: memberId, friend: friendId, coach: coachId } = sample.userIds;

    async function openMember() {
      const replica = await openReplica(memberId, () => {});
      replica.setCatalog(catalog);
      return replica.getMember();
    }

    beforeEach(() => storeSample(sample));

    it('has only readable device records', async () => {
      expect(await Promise.all(Object.keys(sample.device).map((key) => readRecord(key)))).not.toContain(null);
    });

    it('gives the replica her totals', async () => {
      expect(getTotals((await openMember()).summary)).toEqual(totals);
    });

    it('gives the replica her progress entries', async () => {
      const { progress } = await openMember();
      expect(listProgressEntries(progress).map(({ weightKg }) => weightKg)).toEqual(weightsKg);
    });

    it('gives the server her totals when its own release sends the outbox', async () => {
      await sendActions(memberId, listSampleActions(sample), formatVersion);
      expect(getTotals(await readSummary(memberId))).toEqual(totals);
    });

    it('counts the outbox once when the current app sends it again', async () => {
      await sendActions(memberId, listSampleActions(sample), formatVersion);
      const actions = (await readOutbox(memberId)).map(({ action }) => action);
      expect((await sendActions(memberId, actions, FORMAT_VERSION)).refusals).toEqual([]);
      expect(getTotals(await readSummary(memberId))).toEqual(totals);
    });

    it('marks the coach thread as waiting once her unsent message arrives', async () => {
      const [{ id, threadId, body }] = await readRecord(getUserKey(memberId, 'unsent/messages'));
      await sendMessageAs(memberId, threadId, { id, body, now: NOW });
      expect((await getFirestore().doc(`threads/${threadId}`).get()).data()).toMatchObject({
        messageCount: 3,
        waitingSince: NOW,
        hasUnread: { [coachId]: true },
      });
    });

    it('has her in the coach’s roster after migrateVersion1Accounts', async () => {
      await migrateVersion1Accounts(NOW);
      expect(await readField(`roster/${memberId}`, 'coachId')).toBe(coachId);
    });

    it('accepts the coach’s change of her level', async () => {
      const action = {
        id: 'edit',
        type: 'adjustTraining',
        settings: { level: 'advanced' },
        keepsProgram: true,
      };
      await adjustPlan({ memberId, action }, createContext(coachId));
      expect((await readSummary(memberId)).profile.level).toBe('advanced');
    });

    it('accepts an invitation on the stored connection', async () => {
      const request = { id: 'new', otherId: friendId, workoutId: 'five-minute-wake-up', startsAt: null };
      await sendInvitation(request, createContext(memberId), {});
      await answerInvitation({ invitationId: 'new', answer: 'accepted' }, createContext(friendId), {});
      expect(await readField('invitations/new', 'state')).toBe('accepted');
    });
  },
);

describe('format version 1', () => {
  const { member: memberId, friend: friendId } = version1.userIds;
  const peerThreadPath = `threads/${getPairId(memberId, friendId)}`;

  /** A version 1 app sends no `formatVersion`. */
  const sendAsVersion1 = (actions) => sendActions(memberId, actions, undefined);

  beforeEach(() => storeSample(version1));

  it('gives a version 1 app no reason to delete an action', async () => {
    const futureAction = createAction({ type: 'openDay' }, '2027-02-01T12:00');
    expect(await sendAsVersion1([futureAction])).toEqual({ revision: Number.MAX_SAFE_INTEGER, refusals: [] });
  });

  it('stores her summary in the current format after a sync', async () => {
    await sendAsVersion1([createAction({ type: 'openDay' }, LOCAL_TIME)]);
    expect(await readField(`members/${memberId}`, 'formatVersion')).toBe(FORMAT_VERSION);
  });

  it('stores the portion of an eaten meal when a sync loads its day', async () => {
    await sendAsVersion1([createAction({ type: 'openDay' }, LOCAL_TIME)]);
    expect(await readField(`members/${memberId}/days/2027-01-05`, 'items')).toContainEqual(
      expect.objectContaining({ id: 'meal:breakfast', done: true, servings: 1.5 }),
    );
  });

  it('counts the unread message of a stored thread', async () => {
    await backfillUnreadCounts({}, createContext(memberId));
    expect(await readField(peerThreadPath, 'unreadCounts')).toMatchObject({ [memberId]: 1 });
  });

  it('gives a cheer a text that a version 1 app can show', async () => {
    await sendCheer({ otherId: memberId, utcOffsetMinutes: 0 }, createContext(friendId), {});
    expect(await readField(peerThreadPath, 'lastMessage.preview')).toBe('Sent a cheer');
  });

  it('fails the call for a member stored in a newer format', async () => {
    await getFirestore()
      .doc(`members/${memberId}`)
      .update({ formatVersion: FORMAT_VERSION + 1 });
    await expect(sendAsVersion1(listSampleActions(version1))).rejects.toThrow('newer than FORMAT_VERSION');
  });
});
