import type { MediaLibrary } from '@/content/join/mediaLibrary';
import cors from 'cors';
import express, { static as serveStatic, type Express } from 'express';

import { createJoinedMediaRouter } from './joinedMediaRouter';

/** Stands in for the static host of a release, with CORS and range requests. */
export function createMediaApp(library: MediaLibrary, cacheDirectory: string): Express {
  const app = express();
  app.use(cors({ exposedHeaders: ['Accept-Ranges', 'Content-Range'] }));
  app.use(serveStatic(library.directory));
  app.use(createJoinedMediaRouter(library, cacheDirectory));
  return app;
}
