import { router } from 'expo-router';

import { getHabitIcon } from '@/components/habits/habitIcons';
import { THEME_ICONS } from '@/components/meditation/themeIcons';
import { CATEGORY_ICONS } from '@/components/nutrition/categoryIcons';
import { IconSquare } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/List';
import type { Day, ScheduleItem } from '@/domain/member/types';
import { useMember } from '@/hooks/useMember';
import { t } from '@/locales';
import { formatMinutes, joinDetails } from '@/locales/format';

import { ItemTick } from './ItemTick';

export interface ItemProps {
  day: Day;
  item: ScheduleItem;
}

export function MealRow({ day, item }: ItemProps) {
  const recipe = useMember().catalog.recipes.find(item.refId);
  const slot = item.slot ?? 'snack';
  return (
    <ListRow
      leading={<IconSquare icon={CATEGORY_ICONS[slot]} accent="streak" />}
      title={item.title}
      subtitle={joinDetails(t(`terms.meal.${slot}`), recipe && formatMinutes(recipe.prepMinutes))}
      trailing={<ItemTick day={day} item={item} />}
      onPress={() => router.push(`/recipes/${item.refId}`)}
    />
  );
}

export function MeditationRow({ day, item }: ItemProps) {
  const meditation = useMember().catalog.meditations.find(item.refId);
  return (
    <ListRow
      leading={<IconSquare icon={THEME_ICONS[meditation?.theme ?? 'calm']} accent="calm" />}
      title={item.title}
      subtitle={
        meditation && joinDetails(t(`terms.theme.${meditation.theme}`), formatMinutes(meditation.minutes))
      }
      trailing={<ItemTick day={day} item={item} />}
      onPress={() => router.push(`/meditations/${item.refId}`)}
    />
  );
}

export function HabitRow({ day, item }: ItemProps) {
  const habit = useMember().catalog.habits.find(item.refId);
  return (
    <ListRow
      leading={<IconSquare icon={getHabitIcon(habit)} accent="done" />}
      title={item.title}
      trailing={<ItemTick day={day} item={item} />}
      onPress={() => router.push(`/habits/${item.refId}`)}
    />
  );
}
