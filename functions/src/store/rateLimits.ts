import { countCall, type CallableName, type RateLimitWindow } from '@/domain/rateLimits';
import { getFirestore } from 'firebase-admin/firestore';

import { createRefusal } from '../refusal';

export function getRateLimitsRef(userId: string) {
  return getFirestore().doc(`rateLimits/${userId}`);
}

/**
 * Counts one call, or throws if it exceeds the limit. It commits on its own, so a call that then fails counts too.
 * Each callable has its own document, so that different callables do not contend.
 */
export function enforceRateLimit(callerId: string, name: CallableName, now: number): Promise<void> {
  const windowRef = getRateLimitsRef(callerId).collection('windows').doc(name);
  return getFirestore().runTransaction(async (transaction) => {
    const storedWindow = (await transaction.get(windowRef)).data() as RateLimitWindow | undefined;
    const window = countCall(name, storedWindow, now);
    if (!window) throw createRefusal(name === 'sendMessage' ? 'tooManyMessages' : 'tooManyRequests');
    transaction.set(windowRef, window);
  });
}
