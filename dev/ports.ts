/** A `demo-` project id keeps the Firebase SDKs and CLI away from every production service. */
export const DEV_PROJECT_ID = 'demo-daylily';

export const DEFAULT_WEB_PORT = 8081;

/**
 * Returns every port of one local stack as a fixed offset from `webPort`, so that a client can derive
 * them from the address it was served from. Stacks whose web ports are 20 or more apart never overlap.
 */
export function getPorts(webPort: number) {
  return {
    web: webPort,
    auth: webPort + 1,
    firestore: webPort + 2,
    functions: webPort + 3,
    media: webPort + 4,
    hub: webPort + 5,
    logging: webPort + 6,
    firestoreWebsocket: webPort + 7,
    eventarc: webPort + 8,
    tasks: webPort + 9,
  };
}

export type Ports = ReturnType<typeof getPorts>;
