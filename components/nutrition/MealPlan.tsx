import Lightbulb from 'lucide-react-native/icons/lightbulb';

import { MealList } from '@/components/today/MealList';
import { Notice } from '@/components/ui/feedback/Notice';
import { Section } from '@/components/ui/layout/Section';
import { Text } from '@/components/ui/display/Text';
import { addDays, listDates } from '@/domain/dates';
import { getDay } from '@/domain/schedule/dayPlan';
import { pickForDate } from '@/domain/schedule/rotation';
import { listPortions } from '@/domain/schedule/servings';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';
import { formatRelativeDate } from '@/locales/format';

import { MacroCard } from './MacroCard';

export function MealPlan({ dayCount }: { dayCount: number }) {
  const { member, summary, catalog, today } = useMember();
  const tip = pickForDate(catalog.tips.list(), today, summary.joinedDate);

  return (
    <>
      {tip && <Notice icon={Lightbulb} accent="streak" title={t('nutrition.tip')} message={tip.text} />}
      {listDates(today, addDays(today, dayCount - 1)).map((date) => {
        const day = getDay(member, date, catalog);
        return (
          <Section key={date} title={formatRelativeDate(date, today)}>
            <MealList day={day} />
            {dayCount === 1 && <MacroCard portions={listPortions(day, summary.profile, catalog)} />}
          </Section>
        );
      })}
      <Text variant="small" color="muted">
        {t('nutrition.portionNote')}
      </Text>
    </>
  );
}
