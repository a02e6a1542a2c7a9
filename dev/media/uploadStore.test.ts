import { idSchema } from '@/domain/validation';
import { createTempDirectory } from '@/test/support/tempDirectory';

import { openUploadStore } from './uploadStore';

let store;

beforeEach(() => {
  store = openUploadStore(createTempDirectory());
});

function addUpload(ownerId, idempotencyKey) {
  const upload = { ownerId, mimeType: 'image/jpeg', audience: { kind: 'coach' } };
  return store.addUpload(upload, Buffer.from('photo'), idempotencyKey);
}

it('returns an id that matches idSchema', () => {
  expect(idSchema.safeParse(addUpload('owner', 'key')).success).toBe(true);
});

it('stores one file for a repeated idempotency key', () => {
  addUpload('owner', 'key');
  const retriedId = addUpload('owner', 'key');
  expect(store.listUploadIds('owner')).toEqual([retriedId]);
});

it('scopes an idempotency key to its owner', () => {
  expect(addUpload('owner', 'key')).not.toBe(addUpload('other', 'key'));
});
