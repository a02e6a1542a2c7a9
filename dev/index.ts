import { createApp } from '@/App';
import { registerRootComponent } from 'expo';

registerRootComponent(
  createApp({
    loadBackend: async () => (await import('./app/emulatorBackend')).createEmulatorBackend(),
  }),
);
