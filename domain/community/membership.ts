import type { Account } from '../member/account';

/** False for staff and suspended members, who have no public rows and make no new connections. */
export function isCommunityMember({ role, suspendedAt }: Pick<Account, 'role' | 'suspendedAt'>): boolean {
  return role !== 'coach' && !suspendedAt;
}
