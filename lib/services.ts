import type { PushService } from '@/types/push';

import type { Backend } from './firebase/backend';

/** What an entry point hands to the root component. */
export interface Services {
  /** Imports and starts Firebase. Today is drawn before this is called. */
  loadBackend(): Promise<Backend>;
  // Where one of these is absent, so are its controls.
  push?: PushService;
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

export function getBackend(): Promise<Backend> {
  backend ??= getServices()
    .loadBackend()
    .catch((error: unknown) => {
      backend = undefined;
      throw error;
    });
  return backend;
}
