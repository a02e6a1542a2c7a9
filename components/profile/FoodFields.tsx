import { View } from 'react-native';

import { ChipGroup } from '@/components/ui/controls/Chip';
import { Stepper } from '@/components/ui/controls/Stepper';
import { Text } from '@/components/ui/display/Text';
import { Card } from '@/components/ui/layout/Card';
import { ALLERGENS, DIETS, MEAL_SLOTS } from '@/domain/catalog/vocabulary';
import { toggleValue } from '@/domain/collections';
import { MAX_HOUSEHOLD_SIZE } from '@/domain/limits';
import { t } from '@/locales';
import { capitalizeFirstLetter } from '@/locales/format';

import type { ProfileFieldsProps } from './ProfileFields';

export function DietField({ answers, onChange }: ProfileFieldsProps) {
  return (
    <ChipGroup
      label={t('onboarding.diet')}
      options={DIETS}
      selection={answers.diet}
      getLabel={(diet) => t(`terms.diet.${diet}`)}
      onPress={(diet) => onChange({ diet })}
    />
  );
}

export function AllergensField({ answers: { avoidedAllergens }, onChange }: ProfileFieldsProps) {
  return (
    <View className="gap-2">
      <ChipGroup
        label={t('food.allergens.question')}
        options={ALLERGENS}
        selection={avoidedAllergens}
        getLabel={(allergen) => capitalizeFirstLetter(t(`terms.allergen.${allergen}`))}
        onPress={(allergen) => onChange({ avoidedAllergens: toggleValue(avoidedAllergens, allergen) })}
      />
      <Text variant="small" color="muted">
        {t('food.allergens.help')}
      </Text>
    </View>
  );
}

function HouseholdField({ answers: { dinnerHouseholdSize }, onChange }: ProfileFieldsProps) {
  return (
    <View className="gap-2">
      <Text variant="label">{t('food.household.question')}</Text>
      <Card className="p-2">
        <Stepper
          variant="surface"
          decreaseLabel={t('food.household.decrease')}
          increaseLabel={t('food.household.increase')}
          canDecrease={dinnerHouseholdSize > 1}
          canIncrease={dinnerHouseholdSize < MAX_HOUSEHOLD_SIZE}
          onStep={(direction) => onChange({ dinnerHouseholdSize: dinnerHouseholdSize + direction })}
        >
          <Text aria-live="polite" variant="strong" className="text-center">
            {t('food.household.size', { count: dinnerHouseholdSize })}
          </Text>
        </Stepper>
      </Card>
    </View>
  );
}

function PlannedMealsField({ answers: { plannedMealSlots }, onChange }: ProfileFieldsProps) {
  return (
    <ChipGroup
      label={t('food.plannedMeals.question')}
      options={MEAL_SLOTS}
      selection={plannedMealSlots}
      getLabel={(slot) => t(`terms.meal.${slot}`)}
      onPress={(slot) => onChange({ plannedMealSlots: toggleValue(plannedMealSlots, slot) })}
    />
  );
}

export function FoodFields(props: ProfileFieldsProps) {
  return (
    <View className="gap-6">
      <DietField {...props} />
      <AllergensField {...props} />
      <HouseholdField {...props} />
      <PlannedMealsField {...props} />
    </View>
  );
}
