import { CATEGORY_ICONS } from '@/components/nutrition/categoryIcons';
import { ListGroup } from '@/components/ui/layout/List';
import { findById } from '@/domain/collections';
import type { Day, ScheduleItem } from '@/domain/member/types';
import { listPortions, type Portion } from '@/domain/schedule/servings';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';
import { formatMinutes, joinDetails } from '@/locales/format';

import { TickableRow } from './TickableRow';

function MealRow({ day, item, portion }: { day: Day; item: ScheduleItem; portion?: Portion }) {
  const { recipe, servings = 1 } = portion ?? {};
  const slot = item.slot ?? 'snack';
  return (
    <TickableRow
      day={day}
      item={item}
      icon={CATEGORY_ICONS[slot]}
      accent="streak"
      subtitle={joinDetails(
        t(`terms.meal.${slot}`),
        recipe && formatMinutes(recipe.prepMinutes),
        servings > 1 && t('nutrition.portion', { servings }),
      )}
      path={`/recipes/${item.refId}`}
    />
  );
}

export function MealList({ day }: { day: Day }) {
  const { profile, catalog } = useMember();
  const portions = listPortions(day, profile, catalog);
  return (
    <ListGroup>
      {day.items
        .filter((item) => item.type === 'meal')
        .map((item) => (
          <MealRow key={item.id} day={day} item={item} portion={findById(portions, item.id)} />
        ))}
    </ListGroup>
  );
}
