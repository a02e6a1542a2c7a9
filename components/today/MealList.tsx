import { memo } from 'react';

import { CATEGORY_ICONS } from '@/components/nutrition/categoryIcons';
import { ListGroup } from '@/components/ui/layout/List';
import { findById } from '@/domain/collections';
import type { DateKey } from '@/domain/dates';
import { useDayItems, useDayPortions } from '@/hooks/member/useDayItems';
import { useMember } from '@/hooks/member/useMember';

import type { ItemProps } from './ItemRow';
import { describeMeal, getMealSlot } from './mealText';
import { TickableRow } from './TickableRow';

const MealRow = memo(function MealRow({ date, item, servings }: ItemProps & { servings?: number }) {
  const recipe = useMember(({ catalog }) => catalog.recipes.find(item.refId));
  return (
    <TickableRow
      date={date}
      item={item}
      icon={CATEGORY_ICONS[getMealSlot(item)]}
      accent="streak"
      subtitle={describeMeal(item, recipe, servings)}
      path={`/recipes/${item.refId}`}
    />
  );
});

export function MealList({ date }: { date: DateKey }) {
  const items = useDayItems(date, 'meal');
  const portions = useDayPortions(date);
  return (
    <ListGroup>
      {items.map((item) => (
        <MealRow key={item.id} date={date} item={item} servings={findById(portions, item.id)?.servings} />
      ))}
    </ListGroup>
  );
}
