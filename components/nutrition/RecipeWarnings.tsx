import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Tag } from '@/components/ui/display/Tag';
import { Notice } from '@/components/ui/feedback/Notice';
import type { Recipe } from '@/domain/catalog/schema';
import { listAvoidedAllergens } from '@/domain/meals/suitability';
import type { Profile } from '@/domain/member/profile';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

import { formatAllergens } from './mealText';

function listWarnings(recipe: Recipe, profile: Profile): { title: string; message: string }[] {
  const warnings = [];
  const allergens = listAvoidedAllergens(recipe, profile);
  if (allergens.length > 0) {
    warnings.push({
      title: t('nutrition.allergenWarning.title', { allergens: formatAllergens(allergens) }),
      message: t('nutrition.allergenWarning.message'),
    });
  }
  if (profile.pregnancyStatus === 'pregnant' && !recipe.pregnancySafe) {
    warnings.push({ title: t('safety.warningTag.pregnant'), message: t('nutrition.pregnancyWarning') });
  }
  return warnings;
}

/** Warns if `recipe` has an allergen that she avoids, or is unsafe in her pregnancy. */
export function RecipeWarnings({ recipe, isCompact }: { recipe: Recipe; isCompact?: boolean }) {
  const warnings = useMember(({ profile }) => listWarnings(recipe, profile));
  return warnings.map(({ title, message }) =>
    isCompact ? (
      <Tag key={title} icon={TriangleAlert} accent="primary" label={title} />
    ) : (
      <Notice key={title} isAlert icon={TriangleAlert} accent="primary" title={title} message={message} />
    ),
  );
}
