import { ItemTick } from '@/components/today/ItemTick';

import { CookingTags } from './CookingTags';
import { MealRow, type MealProps } from './MealRow';

export function TickableMealRow(meal: MealProps) {
  return (
    <MealRow {...meal} trailing={<ItemTick {...meal} />}>
      <CookingTags {...meal} />
    </MealRow>
  );
}
