import Moon from 'lucide-react-native/icons/moon';

import { IconSquare } from '@/components/ui/display/Icon';
import { ListGroup, ListRow } from '@/components/ui/layout/List';
import { addDays } from '@/domain/dates';
import { listMealsCookedOn, type CookedMeal } from '@/domain/meals/cooking';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

function listPrepTasks({ recipe: { title, isOvernight }, needsFreezing }: CookedMeal): string[] {
  return [
    ...(needsFreezing ? [t('nutrition.prep.defrost', { title })] : []),
    ...(isOvernight ? [t('nutrition.prep.overnight', { title })] : []),
  ];
}

/** Lists what she must do this evening for tomorrow's meals. */
export function PrepReminder() {
  const tasks = useMember(({ member, today, catalog }) =>
    listMealsCookedOn(member, addDays(today, 1), catalog).flatMap(listPrepTasks),
  );
  if (tasks.length === 0) return null;
  return (
    <ListGroup>
      <ListRow
        leading={<IconSquare icon={Moon} accent="calm" />}
        title={t('nutrition.prep.title')}
        subtitle={tasks.join('\n')}
      />
    </ListGroup>
  );
}
