import { View } from 'react-native';

import { describeAvoidedAllergens } from '@/components/profile/foodText';
import { Button } from '@/components/ui/controls/Button';
import { ChipGroup } from '@/components/ui/controls/Chip';
import { SwitchRow } from '@/components/ui/controls/SwitchRow';
import { Sheet } from '@/components/ui/feedback/Sheet';
import { ListGroup } from '@/components/ui/layout/List';
import { RECIPE_CATEGORIES, RECIPE_DIETS } from '@/domain/catalog/vocabulary';
import { toggleValue } from '@/domain/collections';
import type { RecipeCriteria } from '@/hooks/library/useRecipeLibrary';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

interface RecipeFilterSheetProps {
  criteria: RecipeCriteria;
  resultCount: number;
  onChange: (changes: Partial<RecipeCriteria>) => void;
  onClose: () => void;
}

export function RecipeFilterSheet({ criteria, resultCount, onChange, onClose }: RecipeFilterSheetProps) {
  const { diets, category, hidesAvoidedAllergens } = criteria;
  const profile = useMember((state) => state.profile);
  return (
    <Sheet
      title={t('library.filters')}
      onClose={onClose}
      footer={<Button label={t('nutrition.showRecipes', { count: resultCount })} onPress={onClose} />}
    >
      <View className="gap-5">
        <ChipGroup
          label={t('nutrition.meal')}
          options={RECIPE_CATEGORIES}
          selection={category}
          getLabel={(option) => t(`terms.meal.${option}`)}
          onPress={(option) => onChange({ category: option === category ? null : option })}
        />
        <ChipGroup
          label={t('nutrition.diets')}
          options={RECIPE_DIETS}
          selection={diets}
          getLabel={(diet) => t(`terms.diet.${diet}`)}
          onPress={(diet) => onChange({ diets: toggleValue(diets, diet) })}
        />
        {profile.avoidedAllergens.length > 0 && (
          <ListGroup>
            <SwitchRow
              title={t('nutrition.hideAllergens')}
              subtitle={describeAvoidedAllergens(profile)}
              isOn={hidesAvoidedAllergens}
              onChange={(isOn) => onChange({ hidesAvoidedAllergens: isOn })}
            />
          </ListGroup>
        )}
      </View>
    </Sheet>
  );
}
