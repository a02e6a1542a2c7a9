import Clock from 'lucide-react-native/icons/clock';
import Moon from 'lucide-react-native/icons/moon';
import { View } from 'react-native';

import { Tag } from '@/components/ui/display/Tag';
import { Text } from '@/components/ui/display/Text';
import { PageIntro } from '@/components/ui/layout/PageIntro';
import { Section } from '@/components/ui/layout/Section';
import type { Recipe } from '@/domain/catalog/schema';
import { listConditionalDiets } from '@/domain/cooking/freeFrom';
import { findCookedMeal } from '@/domain/meals/cooking';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';
import { formatMinutes } from '@/locales/format';

import { AllergenNotice } from './AllergenNotice';
import { BatchSummary } from './BatchSummary';
import { MacroCard } from './MacroCard';
import type { MealProps } from './MealRow';
import { formatDietTag } from './mealText';
import { RecipeIllustration } from './RecipeIllustration';
import { RecipeWarnings } from './RecipeWarnings';
import { ScaledRecipe } from './ScaledRecipe';
import { ReheatingAdvice, StorageAdvice } from './StorageAdvice';

/** With `plannedMeal`, the quantities start at the batch that she cooks for it. */
export function RecipeBody({ recipe, plannedMeal }: { recipe: Recipe; plannedMeal?: MealProps }) {
  const cookedMeal = useMember(
    ({ member, catalog }) =>
      plannedMeal && findCookedMeal(member, plannedMeal.date, plannedMeal.item.id, catalog),
  );
  const conditionalDiets = useMember(({ profile, catalog }) =>
    listConditionalDiets(recipe, profile, catalog),
  );
  const servings = cookedMeal?.servings ?? recipe.servings;

  return (
    <>
      <RecipeIllustration isBanner recipe={recipe} size={160} />
      <PageIntro title={recipe.title} message={recipe.description} />
      <View className="flex-row flex-wrap gap-2">
        <Tag icon={Clock} label={formatMinutes(recipe.prepMinutes)} />
        {recipe.isOvernight && <Tag icon={Moon} accent="calm" label={t('nutrition.overnight')} />}
        {recipe.diets.map((diet) => (
          <Tag key={diet} accent="done" label={formatDietTag(diet, conditionalDiets.includes(diet))} />
        ))}
      </View>
      <RecipeWarnings recipe={recipe} />
      {plannedMeal && cookedMeal && servings > 1 && <BatchSummary {...plannedMeal} cookedMeal={cookedMeal} />}
      {cookedMeal && cookedMeal.date === plannedMeal?.date && <StorageAdvice cookedMeal={cookedMeal} />}
      {plannedMeal?.item.leftoverOf && <ReheatingAdvice recipe={recipe} />}
      <ScaledRecipe key={servings} recipe={recipe} initialServings={servings}>
        <AllergenNotice recipe={recipe} />
      </ScaledRecipe>
      <Section title={t('nutrition.perServing')}>
        <MacroCard portions={[{ recipe, servings: 1 }]} />
      </Section>
      <Text variant="caption" color="muted">
        {t('nutrition.source')}
      </Text>
    </>
  );
}
