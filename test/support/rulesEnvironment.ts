import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';

import { LOOPBACK_HOST } from '@/dev/backend/environment';
import { resolveFromRoot } from '@/scripts/support/paths';

import { TEST_PORTS } from './testStack';

/** Loads firestore.rules into a new, empty project, so `clearFirestore` affects no other test file. */
export function createRulesEnvironment() {
  return initializeTestEnvironment({
    projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
    firestore: {
      host: LOOPBACK_HOST,
      port: TEST_PORTS.firestore,
      rules: readFileSync(resolveFromRoot('firestore.rules'), 'utf8'),
    },
  });
}
