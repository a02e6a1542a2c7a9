import { getLocalDate, type DateKey } from '@/domain/dates';
import type { RosterEntry } from '@/domain/roster/types';
import { useDeviceStore } from '@/stores/device.store';

/** The current date in the member's zone, wherever her coach is. */
export function useMemberToday({ utcOffsetMinutes }: RosterEntry): DateKey {
  return useDeviceStore(({ at }) => getLocalDate({ at, utcOffsetMinutes }));
}
