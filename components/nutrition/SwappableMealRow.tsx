import { View } from 'react-native';

import { Tag } from '@/components/ui/display/Tag';
import { t } from '@/locales';

import { CookingTags } from './CookingTags';
import { MealRow, type MealProps } from './MealRow';
import { SwapMealButton } from './SwapMealButton';

export function SwappableMealRow(meal: MealProps) {
  const eatenTag = (
    <View className="pr-2">
      <Tag accent="done" label={t('nutrition.eaten')} />
    </View>
  );
  return (
    <MealRow {...meal} trailing={meal.item.done ? eatenTag : <SwapMealButton {...meal} />}>
      <CookingTags {...meal} />
    </MealRow>
  );
}
