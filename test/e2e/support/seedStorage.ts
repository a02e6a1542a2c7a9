import { MANIFEST_PATH } from '@/domain/catalog/published';
import { encodeRecord } from '@/lib/storage';
import { backend } from '@/test/support/backend';
import { TEST_PORTS } from '@/test/support/testStack';

let catalogEntries;

/** The published catalogue as the app caches it. The emulator takes many seconds to send it to a browser. */
async function readCatalogEntries() {
  const { chunkIds, ...index } = (await backend.firestore.doc(MANIFEST_PATH).get()).data();
  const snapshots = await backend.firestore.getAll(
    ...chunkIds.map((id) => backend.firestore.doc(`catalogChunks/${id}`)),
  );
  const chunks = snapshots.map((snapshot) => ({ id: snapshot.id, section: snapshot.get('section') }));
  return [
    { name: 'catalog/index', value: encodeRecord({ ...index, chunks }) },
    ...snapshots.map((snapshot) => ({ name: `catalog/chunk/${snapshot.id}`, value: snapshot.get('json') })),
  ];
}

/** Gives `page` the storage that an earlier sign-in leaves. It has no mirror, so the app fetches her data. */
export async function seedSignedInUser(page, account) {
  const { userId, idToken, refreshToken } = await backend.signIn(account);
  const { email, name: displayName = '' } = account;
  const firebaseUser = {
    uid: userId,
    email,
    emailVerified: false,
    isAnonymous: false,
    stsTokenManager: { refreshToken, accessToken: idToken, expirationTime: 0 },
  };
  catalogEntries ??= await readCatalogEntries();
  const entries = [
    { name: 'firebase:authUser:emulator:[DEFAULT]', value: JSON.stringify(firebaseUser) },
    { name: 'session', value: encodeRecord({ id: userId, email, displayName }) },
    ...catalogEntries,
  ];
  await page.context().setStorageState({
    cookies: [],
    origins: [{ origin: `http://localhost:${TEST_PORTS.web}`, localStorage: entries }],
  });
}
