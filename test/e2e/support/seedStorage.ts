import { encodeRecord } from '@/lib/storage';
import { backend } from '@/test/support/backend';
import { TEST_PORTS } from '@/test/support/testStack';

/** The catalogue cache of this worker's first page, which saves every later page the download. */
let catalogEntries;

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
  const entries = [
    { name: 'firebase:authUser:emulator:[DEFAULT]', value: JSON.stringify(firebaseUser) },
    { name: 'session', value: encodeRecord({ id: userId, email, displayName }) },
    ...(catalogEntries ?? []),
  ];
  await page.context().setStorageState({
    cookies: [],
    origins: [{ origin: `http://localhost:${TEST_PORTS.web}`, localStorage: entries }],
  });
}

/** `page` must have downloaded the catalogue. */
export async function captureCatalogCache(page) {
  catalogEntries ??= await page.evaluate(() =>
    Object.entries(localStorage)
      .filter(([name]) => name.startsWith('catalog/'))
      .map(([name, value]) => ({ name, value })),
  );
}
