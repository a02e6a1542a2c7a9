import type { DateKey } from '@/domain/dates';
import { getDay } from '@/domain/schedule/dayPlan';
import type { ItemType, ScheduleItem } from '@/domain/schedule/types';

import { useMember } from './useMember';

export function useDayItems(date: DateKey, type: ItemType): ScheduleItem[] {
  return useMember(({ member, catalog }) =>
    getDay(member, date, catalog).items.filter((item) => item.type === type),
  );
}
