import { Text } from '@/components/ui/display/Text';
import { ListRow } from '@/components/ui/layout/List';
import type { Recipe } from '@/domain/catalog/schema';
import { t } from '@/locales';
import { formatMinutes, joinDetails } from '@/locales/format';

import { RecipeIllustration } from './RecipeIllustration';
import { RecipeWarnings } from './RecipeWarnings';

export function RecipeRow({ recipe, onPress }: { recipe: Recipe; onPress: () => void }) {
  const { category, title, prepMinutes, kcal, diets } = recipe;
  return (
    <ListRow
      leading={<RecipeIllustration recipe={recipe} size={56} />}
      title={title}
      subtitle={joinDetails(
        t(`terms.meal.${category}`),
        formatMinutes(prepMinutes),
        recipe.isOvernight && t('nutrition.overnight'),
        t('nutrition.kcal', { kcal }),
      )}
      onPress={onPress}
    >
      {diets.length > 0 && (
        <Text variant="caption" color="done">
          {joinDetails(...diets.map((diet) => t(`terms.diet.${diet}`)))}
        </Text>
      )}
      <RecipeWarnings isCompact recipe={recipe} />
    </ListRow>
  );
}
