import type { Action } from '@/domain/actions/schema';
import { splitIntoChunks } from '@/domain/collections';
import { FORMAT_VERSION, MAX_ACTIONS_PER_BATCH } from '@/domain/limits';
import type { Specialty } from '@/domain/member/account';
import { createConsent } from '@/domain/member/consent';
import { migrateVersion1Accounts } from '@/functions/src/migrateVersion1Accounts';
import { refreshRoster } from '@/functions/src/staff/roster';
import { loadCatalog } from '@/functions/src/store/catalog';
import { syncActions } from '@/functions/src/syncActions';
import { initializeAdminApp } from '@/scripts/support/firebaseTarget';
import { format } from 'date-fns/format';

import { createCallContext } from './callContext';
import { buildSampleAccount, SAMPLE_ACCOUNTS } from './sampleAccounts';
import { simulateSampleMember, simulateSamplePeer } from './sampleHistories';
import { listRosterSamples, simulateRosterSample } from './sampleRoster';
import { seedCoaching, seedStaffRole } from './seedCoaching';
import { seedConversations } from './seedConversations';
import { seedTogether } from './seedTogether';
import type { HistoryEnvironment } from './simulateHistory';
import type { Account, AccountDetails } from '../backend/authClient';
import type { Backend } from '../backend/createBackend';
import { DEV_PROJECT_ID } from '../ports';

/** Leaves an existing account as it is, so that what a developer did with it survives a restart. */
async function seedAccount(
  backend: Backend,
  details: AccountDetails,
  seedData: (account: Account) => Promise<void>,
): Promise<void> {
  const { users } = await backend.auth.getUsers([{ email: details.email }]);
  if (users.length > 0) return;

  const account = await backend.createAccount(details);
  try {
    await seedData(account);
  } catch (error) {
    // The next start would otherwise skip this partly seeded account.
    await backend.auth.deleteUser(account.userId);
    throw error;
  }
}

/** Creates her account document as of the first of `actions`, and applies them. Throws if one is refused. */
async function syncHistory(account: Account, actions: Action[]): Promise<void> {
  const createdAt = actions[0]?.at ?? Date.now();
  const request = { formatVersion: FORMAT_VERSION, consent: createConsent(createdAt) };
  await syncActions({ ...request, actions: [] }, createCallContext(account, createdAt));

  for (const batch of splitIntoChunks(actions, MAX_ACTIONS_PER_BATCH)) {
    const { refusals } = await syncActions({ ...request, actions: batch }, createCallContext(account));
    if (refusals.length > 0) {
      throw new Error(`syncActions refused the history of ${account.email}: ${JSON.stringify(refusals)}`);
    }
  }
}

function seedStaff(backend: Backend, details: AccountDetails, specialty: Specialty): Promise<void> {
  return seedAccount(backend, details, async (account) => {
    await syncHistory(account, []);
    await seedStaffRole(account, specialty);
  });
}

async function seedConnectedMembers(backend: Backend, environment: HistoryEnvironment): Promise<void> {
  await seedAccount(backend, SAMPLE_ACCOUNTS.member, async (account) => {
    const { actions, member } = simulateSampleMember(environment);
    await syncHistory(account, actions);
    await seedCoaching(backend, account.userId, member, environment);
  });
  await seedAccount(backend, SAMPLE_ACCOUNTS.peer, async (account) => {
    await syncHistory(account, simulateSamplePeer(environment).actions);
    await seedConversations(backend);
    await seedTogether(backend);
  });
}

async function seedRoster(backend: Backend, environment: HistoryEnvironment): Promise<void> {
  for (const sample of listRosterSamples(environment.today)) {
    await seedAccount(backend, buildSampleAccount(sample.name), (account) =>
      syncHistory(account, simulateRosterSample(sample, environment).actions),
    );
  }
}

export async function seedAccounts(backend: Backend): Promise<void> {
  initializeAdminApp({ projectId: DEV_PROJECT_ID });
  const environment = {
    catalog: await loadCatalog(),
    today: format(Date.now(), 'yyyy-MM-dd'),
    zone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
  await seedStaff(backend, SAMPLE_ACCOUNTS.coach, 'trainer');
  await seedStaff(backend, SAMPLE_ACCOUNTS.nutritionist, 'nutritionist');
  await seedAccount(backend, SAMPLE_ACCOUNTS.newMember, (account) => syncHistory(account, []));
  await Promise.all([seedConnectedMembers(backend, environment), seedRoster(backend, environment)]);

  // The emulator runs no schedule.
  await migrateVersion1Accounts(Date.now());
  await refreshRoster(Date.now());
}
