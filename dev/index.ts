import { registerRootComponent } from 'expo';

import { createApp } from '@/App';

registerRootComponent(
  createApp({
    loadBackend: async () => (await import('./app/emulatorBackend')).createEmulatorBackend(),
  }),
);
