import Moon from 'lucide-react-native/icons/moon';

import { Notice } from '@/components/ui/feedback/Notice';
import { addDays } from '@/domain/dates';
import { listCookedMeals, type CookedMeal } from '@/domain/meals/cooking';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

function listPrepTasks({ recipe: { title, isOvernight }, needsFreezing }: CookedMeal): string[] {
  return [
    ...(needsFreezing ? [t('nutrition.prep.defrost', { title })] : []),
    ...(isOvernight ? [t('nutrition.prep.overnight', { title })] : []),
  ];
}

/** Lists what she must do this evening for tomorrow's meals. */
export function PrepNotice() {
  const tasks = useMember(({ member, today, catalog }) => {
    const tomorrow = addDays(today, 1);
    return listCookedMeals(member, tomorrow, catalog)
      .filter(({ date }) => date === tomorrow)
      .flatMap(listPrepTasks);
  });
  if (tasks.length === 0) return null;
  return <Notice icon={Moon} accent="calm" title={t('nutrition.prep.title')} message={tasks.join('\n')} />;
}
