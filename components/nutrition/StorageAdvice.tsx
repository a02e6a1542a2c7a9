import Flame from 'lucide-react-native/icons/flame';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import Snowflake from 'lucide-react-native/icons/snowflake';

import { Notice } from '@/components/ui/feedback/Notice';
import type { Recipe } from '@/domain/catalog/schema';
import type { CookedMeal } from '@/domain/meals/cooking';
import { t } from '@/locales';

export function StorageAdvice({
  cookedMeal: { recipe, leftovers, needsFreezing },
}: {
  cookedMeal: CookedMeal;
}) {
  const coolingAdvice = recipe.hasRice
    ? t('nutrition.leftovers.riceCooling')
    : t('nutrition.leftovers.cooling', { count: recipe.keepDays });
  return (
    <>
      {needsFreezing && <Notice icon={Snowflake} accent="calm" message={t('nutrition.freeze.message')} />}
      {leftovers.length > 0 && <Notice icon={Refrigerator} accent="streak" message={coolingAdvice} />}
    </>
  );
}

export function ReheatingAdvice({ recipe }: { recipe: Recipe }) {
  const message = t(recipe.hasRice ? 'nutrition.leftovers.riceReheating' : 'nutrition.leftovers.reheating');
  return <Notice icon={Flame} accent="streak" message={message} />;
}
