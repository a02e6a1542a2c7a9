import { getFirstName } from '@/domain/member/firstName';
import { getSortName } from '@/domain/roster/nameSearch';

import type { AccountDetails } from '../backend/authClient';

const SAMPLE_PASSWORD = 'daylily-sample';

/** The email's local part is her first name, in lower case and without diacritics. */
export function buildSampleAccount(name: string): AccountDetails {
  return { name, email: `${getSortName(getFirstName(name))}@example.com`, password: SAMPLE_PASSWORD };
}

export const SAMPLE_ACCOUNTS = {
  member: {
    ...buildSampleAccount('Maya Okafor'),
    description: 'member with ten weeks of history',
  },
  peer: {
    ...buildSampleAccount('Priya Nair'),
    description: 'member on the same program, connected to Maya',
  },
  coach: {
    ...buildSampleAccount('Carla Mendes'),
    description: 'coach',
  },
  nutritionist: {
    ...buildSampleAccount('Noor Haddad'),
    description: 'nutritionist',
  },
  newMember: {
    ...buildSampleAccount('Nina Alvarez'),
    description: 'member who has not onboarded',
  },
};
