import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';

export interface Service {
  stop(): Promise<void>;
}

export async function startHttpServer(app: RequestListener, host: string, port: number): Promise<Service> {
  // Idle sockets stay open, so that a client never reuses one that is being closed.
  const server = createServer({ keepAliveTimeout: 0 }, app).listen(port, host);
  await once(server, 'listening');
  return {
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
