import type { FirebaseOptions } from 'firebase/app';

/** Expo inlines these variables at build time. */
export function readFirebaseOptions(): FirebaseOptions {
  const apiKey = process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
  const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
  if (!apiKey || !projectId) {
    throw new Error(
      'EXPO_PUBLIC_FIREBASE_API_KEY and EXPO_PUBLIC_FIREBASE_PROJECT_ID must be set at build time',
    );
  }
  return { apiKey, projectId, appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID };
}
