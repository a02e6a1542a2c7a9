import { registerRootComponent } from 'expo';

import { createApp } from './App';
import { readFirebaseOptions } from './lib/firebase/options';
import { healthSource } from './lib/health/healthSource';

registerRootComponent(
  createApp({
    loadBackend: async () => (await import('./lib/firebase/backend')).createBackend(readFirebaseOptions()),
    health: healthSource,
  }),
);
