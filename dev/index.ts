import { createApp } from '@/App';
import { registerRootComponent } from 'expo';

import { pushStandIn } from './app/standIns/push';

registerRootComponent(
  createApp({
    loadBackend: async () => (await import('./app/emulatorBackend')).createEmulatorBackend(),
    push: pushStandIn,
  }),
);
