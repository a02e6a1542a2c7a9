import Timer from 'lucide-react-native/icons/timer';

import { Tag } from '@/components/ui/display/Tag';
import type { Workout } from '@/domain/catalog/schema';
import { getPartialMinutes } from '@/domain/schedule/itemProgress';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

/** The minutes that she has logged of the open item `itemId`, if any. */
export function PartialMinutesTag({ itemId, workout }: { itemId: string; workout: Workout }) {
  const minutes = useMember(({ member }) => getPartialMinutes(member, itemId, workout));
  if (minutes === 0) return null;
  return (
    <Tag icon={Timer} accent="calm" label={t('today.partialMinutes', { minutes, listed: workout.minutes })} />
  );
}
