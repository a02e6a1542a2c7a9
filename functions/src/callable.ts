import { HttpsError, onCall } from 'firebase-functions/https';
import type { z } from 'zod/v3';

import type { Clock } from './clock';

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

/** Wraps `handleCall` in a callable that requires a signed-in caller and input that matches `schema`. */
export function createCallable<Schema extends z.ZodTypeAny, Response>(
  clock: Clock,
  schema: Schema,
  handleCall: (input: z.output<Schema>, context: CallContext) => Promise<Response>,
) {
  return onCall(async ({ auth, data }) => {
    if (!auth?.token.email)
      throw new HttpsError('unauthenticated', 'The request has no email account token.');
    return handleCall(parseInput(schema, data), {
      caller: {
        id: auth.uid,
        email: auth.token.email,
        signInAgeMs: Date.now() - auth.token.auth_time * 1_000,
      },
      now: await clock(auth.uid),
    });
  });
}
