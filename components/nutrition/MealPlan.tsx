import Lightbulb from 'lucide-react-native/icons/lightbulb';

import { MealList } from '@/components/today/MealList';
import { Text } from '@/components/ui/display/Text';
import { Notice } from '@/components/ui/feedback/Notice';
import { Section } from '@/components/ui/layout/Section';
import { addDays, listDates } from '@/domain/dates';
import { pickForDate } from '@/domain/schedule/rotation';
import { useDayPortions } from '@/hooks/member/useDayItems';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';
import { formatRelativeDate } from '@/locales/format';

import { MacroCard } from './MacroCard';

export function MealPlan({ dayCount }: { dayCount: number }) {
  const today = useMember((state) => state.today);
  const tip = useMember(({ summary, catalog }) =>
    pickForDate(catalog.tips.list(), today, summary.joinedDate),
  );
  const todayPortions = useDayPortions(today);

  return (
    <>
      {tip && <Notice icon={Lightbulb} accent="streak" title={t('nutrition.tip')} message={tip.text} />}
      {listDates(today, addDays(today, dayCount - 1)).map((date) => (
        <Section key={date} title={formatRelativeDate(date, today)}>
          <MealList date={date} />
          {dayCount === 1 && <MacroCard portions={todayPortions} />}
        </Section>
      ))}
      <Text variant="small" color="muted">
        {t('nutrition.portionNote')}
      </Text>
    </>
  );
}
