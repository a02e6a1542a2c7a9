import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteApp, initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';

import { authPersistence } from '@/lib/firebase/authPersistence';

// Firebase leaves its request timeout running after a failed fetch.
jest.useFakeTimers();

test('Firebase restores the signed-in user from AsyncStorage while offline', async () => {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  const storedUser = {
    uid: 'member-1',
    emailVerified: false,
    isAnonymous: false,
    stsTokenManager: { refreshToken: 'refresh', accessToken: 'access', expirationTime: 0 },
  };
  await AsyncStorage.setItem('firebase:authUser:test-key:[DEFAULT]', JSON.stringify(storedUser));

  const app = initializeApp({ apiKey: 'test-key', projectId: 'demo-daylily' });
  const auth = initializeAuth(app, { persistence: authPersistence });
  await auth.authStateReady();

  expect(auth.currentUser?.uid).toBe('member-1');
  await deleteApp(app);
});
