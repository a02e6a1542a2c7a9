import { assertFails } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

import { createRulesEnvironment } from '@/test/support/rulesEnvironment';

const member = { role: 'member', coachId: null, nutritionistId: null, entitlements: [], deletedAt: null };
const coach = { ...member, role: 'coach' };

const ACCOUNTS = {
  owner: { ...member, coachId: 'assignedCoach', nutritionistId: 'assignedNutritionist' },
  otherMember: member,
  assignedCoach: coach,
  assignedNutritionist: coach,
  otherCoach: coach,
  deletedMember: { ...member, coachId: 'assignedCoach', deletedAt: 1 },
};

export const CALLERS = [...Object.keys(ACCOUNTS), 'signedOut'];
export const ACTIVE_USERS = ['owner', 'otherMember', 'assignedCoach', 'assignedNutritionist', 'otherCoach'];

/** Loads the rules with the accounts above and `documents`, keyed by path, for the tests of one file. */
export function setUpRules(documents) {
  let environment;

  const writeAsServer = (documentsByPath) =>
    environment.withSecurityRulesDisabled((context) => {
      const firestore = context.firestore();
      return Promise.all(
        Object.entries(documentsByPath).map(([path, data]) => firestore.doc(path).set(data, { merge: true })),
      );
    });

  const firestores = {};
  beforeAll(async () => {
    setLogLevel('silent');
    environment = await createRulesEnvironment();
    await writeAsServer(
      Object.fromEntries(Object.entries(ACCOUNTS).map(([id, account]) => [`users/${id}`, account])),
    );
    await writeAsServer(documents);
    for (const caller of CALLERS) {
      const context =
        caller === 'signedOut'
          ? environment.unauthenticatedContext()
          : environment.authenticatedContext(caller);
      firestores[caller] = context.firestore();
    }
  });
  afterAll(() => environment.cleanup());

  /** The callers for whom `runOperation` succeeds. Any failure other than a denial fails the test. */
  async function listAllowedCallers(runOperation) {
    const allowedCallers = [];
    for (const caller of CALLERS) {
      const result = runOperation(firestores[caller], caller);
      await result.then(
        () => allowedCallers.push(caller),
        () => assertFails(result),
      );
    }
    return allowedCallers;
  }

  return { listAllowedCallers, writeAsServer };
}
