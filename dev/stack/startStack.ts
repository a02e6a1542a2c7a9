import { mediaLibrary } from '@/content';

import { createBackend, type Backend } from '../backend/createBackend';
import { LOOPBACK_HOST } from '../backend/environment';
import { createMediaApp } from '../media/createMediaApp';
import { getPorts } from '../ports';
import { bundleFunctions, watchFunctions } from './bundleFunctions';
import { startHttpServer, type Service } from './httpServer';
import { getFunctionsDirectory, getUploadsDirectory, MEDIA_CACHE_DIRECTORY } from './paths';
import { assertPortsFree } from './portChecks';
import { assertEmulatorPrerequisites } from './prerequisites';
import { publishDevCatalog } from './publishDevCatalog';
import { startEmulators, type Emulators } from './startEmulators';
import { createUploadsRouter } from '../media/uploadsRouter';

export interface StackOptions {
  webPort: number;
  /** This machine's address on the local network. If set, the stack binds to every interface. */
  lanAddress?: string;
  /** Keeps accounts and documents between runs. */
  persistData?: boolean;
  /** Reloads the functions when their source changes. */
  watch?: boolean;
}

export interface Stack extends Service {
  backend: Backend;
  emulators: Emulators;
}

/**
 * Starts the emulators and the media server, and publishes the catalogue. The caller serves the app on
 * `webPort`. The emulators outlive this process unless `stop` is called; see `createInterruptSignal`.
 */
export async function startStack({
  webPort,
  lanAddress,
  persistData = false,
  watch,
}: StackOptions): Promise<Stack> {
  const ports = getPorts(webPort);
  const bindHost = lanAddress ? '0.0.0.0' : LOOPBACK_HOST;
  assertEmulatorPrerequisites();
  await assertPortsFree(ports);

  console.log('Starting the Firebase emulators…');
  await bundleFunctions(getFunctionsDirectory(webPort));
  const emulators = await startEmulators(ports, bindHost, persistData);
  const services: Service[] = [emulators];
  async function stop(): Promise<void> {
    await Promise.all(services.map((service) => service.stop()));
  }

  try {
    const backend = createBackend(webPort);
    const mediaApp = createMediaApp(mediaLibrary, MEDIA_CACHE_DIRECTORY);
    mediaApp.use('/uploads', createUploadsRouter(backend, getUploadsDirectory(webPort)));
    services.push(await startHttpServer(mediaApp, bindHost, ports.media));
    if (watch) services.push(await watchFunctions(getFunctionsDirectory(webPort)));

    await backend.enableEmailEnumerationProtection();
    await publishDevCatalog(backend.firestore, `http://${lanAddress ?? 'localhost'}:${ports.media}`);
    return { backend, emulators, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
