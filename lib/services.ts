import type { Addresses } from '@/types/addresses';
import type { HealthSource } from '@/types/health';
import type { MediaStorage } from '@/types/mediaStorage';
import type { PushService } from '@/types/push';
import type { Subscriptions } from '@/types/subscriptions';

import type { Backend } from './firebase/backend';

/** What an entry point hands to the root component. */
export interface Services {
  /** Imports and starts Firebase. Today is drawn before this is called. */
  loadBackend(): Promise<Backend>;
  addresses: Addresses;
  // Where one of these is absent, so are its controls.
  health?: HealthSource;
  mediaStorage?: MediaStorage;
  push?: PushService;
  subscriptions?: Subscriptions;
}

let services: Services | undefined;
let backend: Promise<Backend> | undefined;

export function setServices(newServices: Services): void {
  services = newServices;
}

export function getServices(): Services {
  if (!services) throw new Error('getServices was called before setServices');
  return services;
}

export function hasService(name: keyof Services): boolean {
  return getServices()[name] !== undefined;
}

export function getBackend(): Promise<Backend> {
  backend ??= getServices()
    .loadBackend()
    .catch((error: unknown) => {
      backend = undefined;
      throw error;
    });
  return backend;
}
