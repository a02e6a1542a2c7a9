import { applyActions } from '@/domain/actions/applyAction';
import { actionSchema } from '@/domain/actions/schema';
import { encodeDocument, encodeSummary } from '@/domain/member/storedFormat';
import { LOCAL_PHOTO_ID_PREFIX } from '@/domain/photos/localIds';
import { openRemovalQueue } from '@/lib/media/removalQueue';
import { openUploadQueue } from '@/lib/media/uploadQueue';
import { openReplica } from '@/lib/sync/replica';
import { contentsByUri } from '@/test/native/support/fakeFileSystem';

import { catalog } from './catalog';
import { createLocalAction, createLocalMember } from './localMember';

let actionCount = 0;

/** A file's content is its name, and its media id is `media-{name}`. */
export function createFakeMediaStorage() {
  const mediaStorage = {
    storedIds: new Set(),
    /** Awaited by every upload, with the file's name. */
    beforeUpload: async () => {},
    upload: jest.fn(async ({ uri }) => {
      const name = contentsByUri.get(uri);
      if (!name) throw new Error(`${uri} does not exist`);
      await mediaStorage.beforeUpload(name);
      mediaStorage.storedIds.add(`media-${name}`);
      return `media-${name}`;
    }),
    remove: jest.fn(async (mediaId) => mediaStorage.storedIds.delete(mediaId)),
  };
  return mediaStorage;
}

export function createFakeServer() {
  let revision = 1;
  const server = {
    member: createLocalMember().state,
    isRefusing: false,

    syncActions(actions) {
      if (server.isRefusing)
        return { revision, refusals: actions.map(({ id }) => ({ actionId: id, reason: 'beforeJoining' })) };
      const parsedActions = actions.map((action) => actionSchema.parse(action));
      const { member, refusals } = applyActions(server.member, parsedActions, { catalog, actor: 'member' });
      server.member = member;
      revision += 1;
      return { revision, refusals };
    },

    createMirror: () => ({
      account: null,
      summary: encodeSummary(server.member.summary, revision, revision),
      days: Object.values(server.member.days).map((day) => encodeDocument(day, revision)),
      progress: Object.values(server.member.progress).map((year) => encodeDocument(year, revision)),
    }),
  };
  return server;
}

/** Launches a replica and both photo queues from AsyncStorage. It requires Jest's fake timers. */
export async function launchPhotoDevice(server, mediaStorage) {
  const onPhotoLost = jest.fn();
  const replica = await openReplica('member', () => removals.enqueueUnreferencedPhotos());
  const removals = openRemovalQueue(replica, mediaStorage);
  const uploads = openUploadQueue(replica, mediaStorage, {
    onChange() {},
    onPhotoResolved() {},
    onPhotoLost,
  });
  replica.setCatalog(catalog);
  await replica.setMirror(server.createMirror());

  return {
    replica,
    uploads,
    onPhotoLost,

    /** Returns the photo's local id. The picker's own file is deleted afterwards, as the system may do. */
    async storePhoto(name) {
      const id = LOCAL_PHOTO_ID_PREFIX + name;
      const file = { uri: `file:///cache/ImagePicker/${name}.jpg`, mimeType: 'image/jpeg' };
      contentsByUri.set(file.uri, name);
      await uploads.storePhotos([{ id, file, audience: { kind: 'coach' } }]);
      contentsByUri.delete(file.uri);
      return id;
    },

    /** Ids rise, so a later action has the later stamp. */
    dispatchAction(payload) {
      actionCount += 1;
      return replica.addAction({ ...createLocalAction(payload), id: String(actionCount).padStart(6, '0') });
    },

    /** Runs both queues, sends what is sendable and mirrors the result. */
    async syncWithServer() {
      void uploads.flush();
      void removals.flush();
      await jest.advanceTimersByTimeAsync(0);
      const actions = replica.listSendableActions();
      await replica.recordResponse(actions, server.syncActions(actions));
      await replica.setMirror(server.createMirror());
      await jest.advanceTimersByTimeAsync(0);
    },

    close: () => [replica, uploads, removals].forEach((part) => part.close()),
  };
}
