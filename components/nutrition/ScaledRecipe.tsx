import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Stepper } from '@/components/ui/controls/Stepper';
import { Text } from '@/components/ui/display/Text';
import { TextList } from '@/components/ui/display/TextList';
import { Card } from '@/components/ui/layout/Card';
import { ListGroup } from '@/components/ui/layout/List';
import { Section } from '@/components/ui/layout/Section';
import type { Recipe } from '@/domain/catalog/schema';
import { scaleIngredients } from '@/domain/cooking/scaleIngredient';
import { hasCookingTime, scaleStep } from '@/domain/cooking/scaleStep';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

import { formatAmount, formatIngredientName, formatServings } from './amountText';

const MAX_SERVINGS = 24;

interface ScaledRecipeProps {
  recipe: Recipe;
  initialServings?: number;
  /** Drawn under the ingredient list. */
  children?: ReactNode;
}

/** Steps through whole numbers, and stops at a fractional `initialServings` so that she can return to it. */
function stepServings(servings: number, direction: 1 | -1, initialServings: number): number {
  const next = direction === 1 ? Math.floor(servings) + 1 : Math.ceil(servings) - 1;
  const passesInitial =
    initialServings > Math.min(servings, next) && initialServings < Math.max(servings, next);
  return passesInitial ? initialServings : next;
}

/** The ingredients and the method, in her units and for an adjustable number of servings. */
export function ScaledRecipe({ recipe, initialServings = recipe.servings, children }: ScaledRecipeProps) {
  const catalog = useMember((state) => state.catalog);
  const profile = useMember((state) => state.profile);
  const { units } = profile;
  const [servings, setServings] = useState(initialServings);
  const factor = servings / recipe.servings;

  return (
    <>
      <Section title={t('nutrition.ingredients')}>
        <ListGroup>
          <View className="p-2">
            <Stepper
              variant="surface"
              decreaseLabel={t('cooking.fewerServings')}
              increaseLabel={t('cooking.moreServings')}
              canDecrease={servings > Math.min(1, initialServings)}
              canIncrease={servings < Math.max(MAX_SERVINGS, initialServings)}
              onStep={(direction) => setServings(stepServings(servings, direction, initialServings))}
            >
              <Text variant="strong" aria-live="polite" className="text-center">
                {formatServings(servings)}
              </Text>
            </Stepper>
          </View>
          {scaleIngredients(recipe, servings, units, catalog, profile).map(({ id, name, amount }) => (
            <View key={id} accessible className="flex-row gap-3 px-4 py-3">
              <Text className="flex-1">{formatIngredientName(name)}</Text>
              <Text variant="strong" color="muted" className="max-w-[55%] text-right">
                {formatAmount(amount)}
              </Text>
            </View>
          ))}
        </ListGroup>
        {children}
      </Section>
      <Section title={t('nutrition.method')}>
        <Card className="gap-3 p-4">
          <TextList
            isNumbered
            items={recipe.steps.map((step) => scaleStep(step, { factor, units, formatAmount }))}
          />
          {factor !== 1 && recipe.steps.some(hasCookingTime) && (
            <Text variant="small" color="muted">
              {t('cooking.timingNote', { servings: formatServings(recipe.servings) })}
            </Text>
          )}
        </Card>
      </Section>
    </>
  );
}
