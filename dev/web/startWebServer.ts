import express, { static as serveStatic } from 'express';

import { LOOPBACK_HOST } from '../backend/environment';
import { startHttpServer, type Service } from '../stack/httpServer';

/** Serves the web export in `directory` as a static host would, with index.html for any route. */
export function startWebServer(directory: string, port: number): Promise<Service> {
  const app = express();

  app.use(serveStatic(directory));
  // A missing bundle or asset must fail, not receive index.html.
  app.use(['/_expo', '/assets'], (_request, response) => response.sendStatus(404));
  app.get('/*route', (_request, response) => response.sendFile('index.html', { root: directory }));
  return startHttpServer(app, LOOPBACK_HOST, port);
}
