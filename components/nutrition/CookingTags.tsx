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
  const { hasLeftovers, needsFreezing } = useMember(({ member, today, catalog }) => {
    const isUncooked = date >= today && !item.done && !item.leftoverOf;
    const cookedMeal = isUncooked ? findCookedMeal(member, date, item.id, catalog) : undefined;
    return {
      hasLeftovers: cookedMeal !== undefined && cookedMeal.leftovers.length > 0,
      needsFreezing: date > today && cookedMeal?.needsFreezing,
    };
  });
  if (!hasLeftovers && !needsFreezing) return null;

  return (
    <View className="flex-row flex-wrap gap-1 pt-1">
      {hasLeftovers && <Tag icon={CookingPot} accent="streak" label={t('nutrition.leftovers.tag')} />}
      {needsFreezing && <Tag icon={Snowflake} accent="calm" label={t('nutrition.freeze.title')} />}
    </View>
  );
}
