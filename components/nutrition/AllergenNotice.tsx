import Info from 'lucide-react-native/icons/info';

import { Notice } from '@/components/ui/feedback/Notice';
import type { Recipe } from '@/domain/catalog/schema';
import { listAddedAllergens, listSubstitutedIngredients } from '@/domain/cooking/freeFrom';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

import { formatAllergens } from './mealText';

/** The allergens of `recipe` with the ingredients that she is shown, and the free-from products that remove some. */
export function AllergenNotice({ recipe }: { recipe: Recipe }) {
  const addedAllergens = useMember(({ profile, catalog }) => listAddedAllergens(recipe, profile, catalog));
  const products = useMember(({ profile, catalog }) =>
    listSubstitutedIngredients(recipe, profile, catalog)
      .map(({ name }) => name)
      .join('; '),
  );
  const allergens = formatAllergens([...recipe.allergens, ...addedAllergens]);
  const sentences = [allergens ? t('nutrition.allergens', { allergens }) : t('nutrition.noAllergens')];
  if (addedAllergens.length > 0)
    sentences.push(t('nutrition.freeFrom', { allergens: formatAllergens(addedAllergens), products }));
  return <Notice icon={Info} accent="calm" message={sentences.join(' ')} />;
}
