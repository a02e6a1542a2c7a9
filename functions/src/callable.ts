import type { CallableName } from '@/domain/rateLimits';
import { HttpsError, onCall } from 'firebase-functions/https';
import type { z } from 'zod/v3';

import type { Clock } from './clock';
import { enforceRateLimit } from './store/rateLimits';

export interface Caller {
  id: string;
  email: string;
  /** Time since she last entered her password, by the real clock that Firebase Authentication uses. */
  signInAgeMs: number;
}

export interface CallContext {
  caller: Caller;
  now: number;
}

export function parseInput<Schema extends z.ZodTypeAny>(schema: Schema, input: unknown): z.output<Schema> {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;
  const problems = parsed.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  throw new HttpsError('invalid-argument', problems.slice(0, 5).join('; '));
}

/** Wraps `handleCall` in a rate-limited callable that requires a signed-in caller and input that matches `schema`. */
export function createCallable<Schema extends z.ZodTypeAny, Response>(
  clock: Clock,
  name: CallableName,
  schema: Schema,
  handleCall: (input: z.output<Schema>, context: CallContext) => Promise<Response>,
) {
  return onCall(async ({ auth, data }) => {
    if (!auth?.token.email)
      throw new HttpsError('unauthenticated', 'The request has no email account token.');
    const input = parseInput(schema, data);
    const now = await clock(auth.uid);
    await enforceRateLimit(auth.uid, name, now);
    return handleCall(input, {
      caller: {
        id: auth.uid,
        email: auth.token.email,
        signInAgeMs: Date.now() - auth.token.auth_time * 1_000,
      },
      now,
    });
  });
}
