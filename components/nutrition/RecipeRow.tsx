import { Text } from '@/components/ui/display/Text';
import { ListRow } from '@/components/ui/layout/List';
import type { Recipe } from '@/domain/catalog/schema';
import { t } from '@/locales';
import { formatMinutes, joinDetails } from '@/locales/format';

import { RecipeIllustration } from './RecipeIllustration';
import { RecipeWarnings } from './RecipeWarnings';

interface RecipeRowProps {
  recipe: Recipe;
  hasChevron?: boolean;
  onPress: () => void;
}

export function RecipeRow({ recipe, hasChevron, onPress }: RecipeRowProps) {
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
      hasChevron={hasChevron}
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
