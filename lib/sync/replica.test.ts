import { encodeDocument, encodeSummary } from '@/domain/member/storedFormat';
import { catalog } from '@/test/support/catalog';
import { createLocalMember } from '@/test/support/localMember';

import { openReplica } from './replica';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

function toMirror({ summary, days }, revision) {
  return {
    account: null,
    summary: encodeSummary(summary, revision, 0),
    days: Object.values(days).map((day) => encodeDocument(day, revision)),
    progress: [],
  };
}

/** The member objects that the screens get before and after `changeOnServer`. */
async function listPublishedMembers(changeOnServer) {
  const serverMember = createLocalMember();
  const members = [];
  const replica = await openReplica('member', (view) => members.push(view.member));
  replica.setCatalog(catalog);
  await replica.setMirror(toMirror(serverMember.state, 1));
  const memberBefore = members.at(-1);
  changeOnServer(serverMember);
  await replica.setMirror(toMirror(serverMember.state, 2));
  return [memberBefore, members.at(-1)];
}

it('keeps the member object when a new revision changes nothing', async () => {
  const [before, after] = await listPublishedMembers(() => {});
  expect(after).toBe(before);
});

it('publishes a change made on another device', async () => {
  const members = await listPublishedMembers((member) => member.tickItem(0, 'habit'));
  expect(members.map(({ summary }) => summary.history[0].habitIds.length)).toEqual([0, 1]);
});
