import { Text } from '@/components/ui/display/Text';
import { ListRow } from '@/components/ui/layout/List';
import type { Recipe } from '@/domain/catalog/schema';
import { listConditionalDiets } from '@/domain/cooking/freeFrom';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';
import { formatMinutes, joinDetails } from '@/locales/format';

import { formatDietTag } from './mealText';
import { RecipeIllustration } from './RecipeIllustration';
import { RecipeWarnings } from './RecipeWarnings';

interface RecipeRowProps {
  recipe: Recipe;
  hasChevron?: boolean;
  onPress: () => void;
}

export function RecipeRow({ recipe, hasChevron, onPress }: RecipeRowProps) {
  const { category, title, prepMinutes, kcal, diets } = recipe;
  const conditionalDiets = useMember(({ profile, catalog }) =>
    listConditionalDiets(recipe, profile, catalog),
  );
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
          {joinDetails(...diets.map((diet) => formatDietTag(diet, conditionalDiets.includes(diet))))}
        </Text>
      )}
      <RecipeWarnings isCompact recipe={recipe} />
    </ListRow>
  );
}
