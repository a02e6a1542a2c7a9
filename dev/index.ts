import { createApp } from '@/App';
import { registerRootComponent } from 'expo';

import { withDevPanel } from './app/panel/withDevPanel';
import { healthStandIn } from './app/standIns/health';
import { mediaStorageStandIn } from './app/standIns/mediaStorage';
import { pushStandIn } from './app/standIns/push';
import { subscriptionsStandIn } from './app/standIns/subscriptions';

const App = createApp({
  loadBackend: async () => (await import('./app/emulatorBackend')).createEmulatorBackend(),
  addresses: {
    privacyPolicyUrl: 'https://daylily.example/privacy',
    termsUrl: 'https://daylily.example/terms',
    supportEmail: 'support@daylily.example',
  },
  health: healthStandIn,
  mediaStorage: mediaStorageStandIn,
  push: pushStandIn,
  subscriptions: subscriptionsStandIn,
});

registerRootComponent(withDevPanel(App));
