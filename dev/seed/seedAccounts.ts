import { addDays, type DateKey } from '@/domain/dates';
import type { Specialty } from '@/domain/member/account';
import type { OnboardingAnswers } from '@/domain/member/profile';
import { getWeekday, type TrainingDays } from '@/domain/member/trainingDays';
import { setRole } from '@/functions/src/staff/roles';
import { initializeAdminApp } from '@/scripts/support/firebaseTarget';
import { format } from 'date-fns/format';

import { readPublishedCatalog } from './readPublishedCatalog';
import { SAMPLE_ACCOUNTS } from './sampleAccounts';
import { sendHistory, simulateHistory } from './simulateHistory';
import type { Account, AccountDetails } from '../backend/authClient';
import type { Backend } from '../backend/createBackend';
import { buildOnboardingAnswers } from '../backend/onboardingAnswers';
import { DEV_PROJECT_ID } from '../ports';
import { seedConversations } from './seedConversations';
import { seedTogether } from './seedTogether';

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

/** Four weekdays, one with minutes of its own. They include that of `today`, so that Today opens on a workout. */
function createSampleTrainingDays(today: DateKey): TrainingDays {
  return {
    [getWeekday(today)]: null,
    [getWeekday(addDays(today, 2))]: null,
    [getWeekday(addDays(today, 4))]: null,
    [getWeekday(addDays(today, 5))]: 45,
  };
}

function createHistorySeed(dayCount: number, answers: Partial<OnboardingAnswers> = {}): SeedData {
  return async (backend, account) => {
    const zone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    const today = format(Date.now(), 'yyyy-MM-dd');
    const { actions } = simulateHistory({
      catalog: await readPublishedCatalog(backend.firestore),
      answers: buildOnboardingAnswers({
        displayName: account.name,
        minutesPerDay: 30,
        equipment: ['dumbbells'],
        trainingDays: createSampleTrainingDays(today),
        ...answers,
      }),
      dayCount,
      today,
      zone,
      pattern: 'human',
      seed: dayCount,
    });
    await sendHistory(backend, account, actions);
  };
}

function createStaffSeed(specialty: Specialty): SeedData {
  return async (backend, account) => {
    await seedNewMember(backend, account);
    await setRole(account.userId, { role: 'coach', staff: { specialty, displayName: account.name } });
  };
}

export async function seedAccounts(backend: Backend): Promise<void> {
  initializeAdminApp({ projectId: DEV_PROJECT_ID });
  await seedAccount(backend, SAMPLE_ACCOUNTS.coach, createStaffSeed('trainer'));
  await seedAccount(backend, SAMPLE_ACCOUNTS.nutritionist, createStaffSeed('nutritionist'));
  await seedAccount(backend, SAMPLE_ACCOUNTS.newMember, seedNewMember);
  await seedAccount(backend, SAMPLE_ACCOUNTS.member, createHistorySeed(70));
  await seedAccount(backend, SAMPLE_ACCOUNTS.peer, async (_backend, account) => {
    await createHistorySeed(66, { diet: 'vegetarian' })(backend, account);
    await seedConversations(backend);
    await seedTogether(backend);
  });
}
