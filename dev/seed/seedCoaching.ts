import { addDays } from '@/domain/dates';
import { getMealTarget } from '@/domain/meals/items';
import { listSwapRecipes } from '@/domain/meals/swaps';
import type { Specialty } from '@/domain/member/account';
import type { Member } from '@/domain/member/types';
import type { StaffProfile } from '@/domain/staff/profile';
import { adjustPlan } from '@/functions/src/staff/adjustPlan';
import { saveStaffNote } from '@/functions/src/staff/notes';
import { setRole } from '@/functions/src/staff/roles';
import { saveStaffProfile } from '@/functions/src/staff/saveStaffProfile';

import { createCallContext, signInAccount } from './callContext';
import { SAMPLE_ACCOUNTS } from './sampleAccounts';
import type { HistoryEnvironment } from './simulateHistory';
import type { Account } from '../backend/authClient';
import type { Backend } from '../backend/createBackend';

const STAFF_PROFILES: Record<Specialty, StaffProfile> = {
  trainer: {
    bio: 'I help busy women get stronger in the time they really have. Tell me when a week goes sideways, and we’ll reshape it.',
    replyTime: 'fewHours',
  },
  nutritionist: {
    bio: 'I like simple food that the whole table will eat. Send me your questions, however small.',
    replyTime: 'day',
  },
};

export async function seedStaffRole(account: Account, specialty: Specialty): Promise<void> {
  await setRole(account.userId, { role: 'coach', staff: { specialty, displayName: account.name } });
  await saveStaffProfile(STAFF_PROFILES[specialty], createCallContext(account));
}

/** Adds a note by the sample coach, and a swap of tomorrow's dinner by the sample nutritionist. */
export async function seedCoaching(
  backend: Backend,
  memberId: string,
  member: Member,
  { catalog, today }: HistoryEnvironment,
): Promise<void> {
  const coach = await signInAccount(backend, SAMPLE_ACCOUNTS.coach);
  const body = 'Prefers early workouts. Mentioned her left knee in lunges: ask how it is next week.';
  await saveStaffNote({ memberId, id: 'sample-note', body }, createCallContext(coach));

  const nutritionist = await signInAccount(backend, SAMPLE_ACCOUNTS.nutritionist);
  const date = addDays(today, 1);
  const [recipe] = listSwapRecipes(member, date, getMealTarget('dinner'), catalog);
  const action = { id: 'sample-swap', type: 'planMeal', date, slot: 'dinner', recipeId: recipe?.id };
  await adjustPlan({ memberId, action }, createCallContext(nutritionist));
}
