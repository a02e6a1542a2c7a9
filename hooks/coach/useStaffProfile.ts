import { DEFAULT_STAFF_PROFILE, type StaffProfile } from '@/domain/staff/profile';
import { getBackend } from '@/lib/services';

import { useRemoteSubscription } from '../data/useRemoteData';

/** The data is `DEFAULT_STAFF_PROFILE` if `staffId` has saved none. */
export function useStaffProfile(staffId: string) {
  return useRemoteSubscription<StaffProfile>(['staffProfile', staffId], ({ staff }, observer) =>
    staff.watchStaffProfile(staffId, {
      ...observer,
      next: (profile) => observer.next(profile ?? DEFAULT_STAFF_PROFILE),
    }),
  );
}

export async function saveStaffProfile(profile: StaffProfile): Promise<void> {
  await (await getBackend()).callables.saveStaffProfile(profile);
}
