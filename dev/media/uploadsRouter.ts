import { randomUUID } from 'node:crypto';

import { MINUTE_MS } from '@/domain/dates';
import { MAX_PHOTO_BYTES } from '@/domain/limits';
import { idSchema } from '@/domain/validation';
import { raw, Router } from 'express';
import { z } from 'zod/v3';

import { canSeeUpload, verifyCaller, type Upload } from './uploadAccess';
import { openUploadStore } from './uploadStore';
import type { Backend } from '../backend/createBackend';

const TICKET_LIFETIME_MS = 10 * MINUTE_MS;

const uploadQuerySchema = z
  .discriminatedUnion('kind', [
    z.object({ kind: z.enum(['coach', 'members']) }),
    z.object({ kind: z.literal('thread'), threadId: idSchema }),
  ])
  .and(
    z.object({
      mimeType: z.string().regex(/^image\/(jpeg|png|webp|gif|heic|heif|avif)$/),
      idempotencyKey: z.string().optional(),
    }),
  );

/** The server side of the media storage stand-in. An image tag sends no token, so it loads a short-lived ticket. */
export function createUploadsRouter(backend: Backend, directory: string): Router {
  const { addUpload, readContent, readUpload, removeUpload } = openUploadStore(directory);
  const tickets = new Map<string, { uploadId: string; expiresAt: number }>();
  const router = Router();

  router.get('/tickets/:ticket', (request, response) => {
    const ticket = tickets.get(request.params.ticket);
    const upload = ticket && ticket.expiresAt > Date.now() && readUpload(ticket.uploadId);
    if (!upload) return response.sendStatus(404);
    return response.type(upload.mimeType).set('Cache-Control', 'no-store').send(readContent(ticket.uploadId));
  });

  router.use(async (request, response, next) => {
    response.locals.callerId = await verifyCaller(backend, request.get('Authorization'));
    return response.locals.callerId ? next() : response.sendStatus(401);
  });

  router.post('/', raw({ type: () => true, limit: MAX_PHOTO_BYTES }), (request, response) => {
    const query = uploadQuerySchema.safeParse(request.query);
    if (!query.success) return response.sendStatus(400);
    const { mimeType, idempotencyKey, ...audience } = query.data;
    const upload: Upload = { ownerId: response.locals.callerId, mimeType, audience };
    return response.send(addUpload(upload, request.body, idempotencyKey));
  });

  router.post('/:uploadId/tickets', async ({ params: { uploadId } }, response) => {
    const upload = readUpload(uploadId);
    if (!upload || !(await canSeeUpload(backend, response.locals.callerId, uploadId, upload)))
      return response.sendStatus(403);
    const ticket = randomUUID();
    tickets.set(ticket, { uploadId, expiresAt: Date.now() + TICKET_LIFETIME_MS });
    return response.send(ticket);
  });

  router.delete('/:uploadId', ({ params: { uploadId } }, response) => {
    if (readUpload(uploadId)?.ownerId === response.locals.callerId) removeUpload(uploadId);
    return response.sendStatus(204);
  });

  return router;
}
