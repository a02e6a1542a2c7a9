import { ItemTick } from '@/components/today/ItemTick';
import { useMember } from '@/hooks/member/useMember';

import { CookingTags } from './CookingTags';
import { MealRow, type MealProps } from './MealRow';

export function TickableMealRow(meal: MealProps) {
  const isPast = useMember(({ today }) => meal.date < today);
  return (
    <MealRow {...meal} trailing={<ItemTick {...meal} />}>
      {!isPast && <CookingTags {...meal} />}
    </MealRow>
  );
}
