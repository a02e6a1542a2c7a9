import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Snowflake from 'lucide-react-native/icons/snowflake';
import { View } from 'react-native';

import { Tag } from '@/components/ui/display/Tag';
import { findCookedMeal } from '@/domain/meals/cooking';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

import type { MealProps } from './MealRow';

/** Marks a meal that is still to be cooked if it makes leftovers, or has an ingredient to freeze. */
export function CookingTags({ date, item }: MealProps) {
  const cookedMeal = useMember(({ member, catalog }) =>
    item.done || item.leftoverOf ? undefined : findCookedMeal(member, date, item.id, catalog),
  );
  if (!cookedMeal) return null;
  const hasLeftovers = cookedMeal.leftovers.length > 0;
  if (!hasLeftovers && !cookedMeal.needsFreezing) return null;

  return (
    <View className="flex-row flex-wrap gap-1 pt-1">
      {hasLeftovers && <Tag icon={CookingPot} accent="streak" label={t('nutrition.leftovers.tag')} />}
      {cookedMeal.needsFreezing && <Tag icon={Snowflake} accent="calm" label={t('nutrition.freeze.title')} />}
    </View>
  );
}
