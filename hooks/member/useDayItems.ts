import type { DateKey } from '@/domain/dates';
import type { ItemType, ScheduleItem } from '@/domain/member/types';
import { getDay } from '@/domain/schedule/dayPlan';
import { listPortions } from '@/domain/meals/portions';

import { useMember } from './useMember';

export function useDayItems(date: DateKey, type: ItemType): ScheduleItem[] {
  return useMember(({ member, catalog }) =>
    getDay(member, date, catalog).items.filter((item) => item.type === type),
  );
}

export function useDayPortions(date: DateKey) {
  return useMember(({ member, profile, catalog }) => listPortions(getDay(member, date, catalog), catalog));
}
