import type { OnboardingAnswers } from '@/domain/member/profile';
import { format } from 'date-fns/format';

import { readPublishedCatalog } from './readPublishedCatalog';
import { SAMPLE_ACCOUNTS } from './sampleAccounts';
import { sendHistory, simulateHistory } from './simulateHistory';
import type { Account, AccountDetails } from '../backend/authClient';
import type { Backend } from '../backend/createBackend';
import { buildOnboardingAnswers } from '../backend/onboardingAnswers';

type SeedData = (backend: Backend, account: Account) => Promise<void>;

/** Leaves an existing account as it is, so that what a developer did with it survives a restart. */
async function seedAccount(backend: Backend, details: AccountDetails, seedData: SeedData): Promise<void> {
  const { users } = await backend.auth.getUsers([{ email: details.email }]);
  if (users.length > 0) return;

  const account = await backend.createAccount(details);
  try {
    await seedData(backend, account);
  } catch (error) {
    // The next start would otherwise skip this partly seeded account.
    await backend.auth.deleteUser(account.userId);
    throw error;
  }
}

const seedNewMember: SeedData = async (backend, account) => {
  await backend.sendActions(account, []);
};

function createHistorySeed(dayCount: number, answers: Partial<OnboardingAnswers> = {}): SeedData {
  return async (backend, account) => {
    const zone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    const { actions } = simulateHistory({
      catalog: await readPublishedCatalog(backend.firestore),
      answers: buildOnboardingAnswers({ displayName: account.name, minutesPerDay: 30, ...answers }),
      dayCount,
      today: format(Date.now(), 'yyyy-MM-dd'),
      zone,
      pattern: 'human',
      seed: dayCount,
    });
    await sendHistory(backend, account, actions);
  };
}

export async function seedAccounts(backend: Backend): Promise<void> {
  await seedAccount(backend, SAMPLE_ACCOUNTS.member, createHistorySeed(70));
  await seedAccount(backend, SAMPLE_ACCOUNTS.newMember, seedNewMember);
}
