import { SAMPLE_ACCOUNTS } from './sampleAccounts';
import type { Account, AccountDetails } from '../backend/authClient';
import { buildAction } from '../backend/buildAction';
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

const seedOnboardedMember: SeedData = async (backend, account) => {
  const answers = buildOnboardingAnswers({ displayName: account.name });
  const { refusals } = await backend.sendActions(account, [
    buildAction({ type: 'completeOnboarding', answers }),
  ]);
  if (refusals.length > 0) {
    throw new Error(`syncActions refused the seed of ${account.email}: ${JSON.stringify(refusals)}`);
  }
};

export async function seedAccounts(backend: Backend): Promise<void> {
  await seedAccount(backend, SAMPLE_ACCOUNTS.member, seedOnboardedMember);
  await seedAccount(backend, SAMPLE_ACCOUNTS.newMember, seedNewMember);
}
