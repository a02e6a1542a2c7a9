import type { DateKey } from '../dates';
import type { Profile } from '../member/profile';
import type { Day } from '../member/types';
import type { ItemType } from '../schedule/types';

/** False for a type that she has turned off. */
export function isItemTypeEnabled(profile: Profile, type: ItemType): boolean {
  if (type === 'meal') return profile.plannedMealSlots.length > 0;
  if (type === 'meditation') return profile.meditationOn;
  return true;
}

/** A past day keeps the section of a disabled `type` if she did one of its items. */
export function isSectionShown(profile: Profile, day: Day, type: ItemType, today: DateKey): boolean {
  if (isItemTypeEnabled(profile, type)) return true;
  return day.date < today && day.items.some((item) => item.type === type && item.done);
}
