import { registerRootComponent } from 'expo';

import { createApp } from './App';
import { readFirebaseOptions } from './lib/firebase/options';
import { healthSource } from './lib/health/healthSource';

registerRootComponent(
  createApp({
    loadBackend: async () => (await import('./lib/firebase/backend')).createBackend(readFirebaseOptions()),
    addresses: {
      privacyPolicyUrl: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL,
      termsUrl: process.env.EXPO_PUBLIC_TERMS_URL,
      supportEmail: process.env.EXPO_PUBLIC_SUPPORT_EMAIL,
    },
    health: healthSource,
  }),
);
