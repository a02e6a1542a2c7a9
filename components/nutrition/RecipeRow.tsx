import { IconSquare } from '@/components/ui/display/Icon';
import { Text } from '@/components/ui/display/Text';
import { ListRow } from '@/components/ui/layout/List';
import type { Recipe } from '@/domain/catalog/schema';
import { t } from '@/locales';
import { formatMinutes, joinDetails } from '@/locales/format';

import { CATEGORY_ICONS } from './categoryIcons';

export function RecipeRow({ recipe, onPress }: { recipe: Recipe; onPress: () => void }) {
  const { category, title, prepMinutes, kcal, diets } = recipe;
  return (
    <ListRow
      leading={<IconSquare icon={CATEGORY_ICONS[category]} accent="streak" />}
      title={title}
      subtitle={joinDetails(
        t(`terms.meal.${category}`),
        formatMinutes(prepMinutes),
        t('nutrition.kcal', { kcal }),
      )}
      onPress={onPress}
    >
      {diets.length > 0 && (
        <Text variant="caption" color="done">
          {joinDetails(...diets.map((diet) => t(`terms.diet.${diet}`)))}
        </Text>
      )}
    </ListRow>
  );
}
