import { registerRootComponent } from 'expo';

import { createApp } from './App';
import { readFirebaseOptions } from './lib/firebase/options';

registerRootComponent(
  createApp({
    loadBackend: async () => (await import('./lib/firebase/backend')).createBackend(readFirebaseOptions()),
  }),
);
