import { Section } from '@/components/ui/layout/Section';
import type { DateKey } from '@/domain/dates';
import { listPortions } from '@/domain/meals/portions';
import { getDay } from '@/domain/schedule/dayPlan';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

import { MacroCard } from './MacroCard';

export function DayTotals({ date }: { date: DateKey }) {
  const portions = useMember(({ member, catalog }) => listPortions(getDay(member, date, catalog), catalog));
  const eatenPortions = portions.filter(({ isEaten }) => isEaten);
  const plannedPortions = portions.filter(({ isEaten }) => !isEaten);
  return (
    <>
      {eatenPortions.length > 0 && (
        <Section title={t('nutrition.totals.eaten')}>
          <MacroCard portions={eatenPortions} />
        </Section>
      )}
      {plannedPortions.length > 0 && (
        <Section
          title={t(eatenPortions.length > 0 ? 'nutrition.totals.remaining' : 'nutrition.totals.planned')}
        >
          <MacroCard portions={plannedPortions} />
        </Section>
      )}
    </>
  );
}
