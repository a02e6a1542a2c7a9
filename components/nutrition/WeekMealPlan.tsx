import { ChipGroup } from '@/components/ui/controls/Chip';
import { Section } from '@/components/ui/layout/Section';
import { getWeekStart } from '@/domain/dates';
import { listMealWeekDates, listMealWeekStarts } from '@/domain/meals/week';
import { useMember } from '@/hooks/member/useMember';
import { useSelectedDate } from '@/hooks/member/useSelectedDate';
import { t } from '@/locales';
import { formatRelativeDate } from '@/locales/format';

import { FoodSettingsLink, MealsOffState } from './FoodSettingsLink';
import { MealList } from './MealList';
import { ShoppingListLink } from './ShoppingListLink';
import { SwappableMealRow } from './SwappableMealRow';

export function WeekMealPlan() {
  const today = useMember((state) => state.today);
  const hasPlannedMeals = useMember(({ profile }) => profile.plannedMealSlots.length > 0);
  const [selectedDate, selectDate] = useSelectedDate();
  const dates = useMember(({ summary }) =>
    listMealWeekDates(summary, selectedDate).filter((date) => date >= today),
  );
  if (!hasPlannedMeals) return <MealsOffState />;

  return (
    <>
      <ChipGroup
        isLabelHidden
        label={t('shopping.week')}
        options={listMealWeekStarts(today)}
        selection={getWeekStart(selectedDate)}
        getLabel={(weekStart) => t(weekStart > today ? 'shopping.weeks.next' : 'shopping.weeks.current')}
        onPress={selectDate}
      />
      <ShoppingListLink date={selectedDate} />
      {dates.map((date) => (
        <Section key={date} title={formatRelativeDate(date, today)}>
          <MealList date={date} Row={SwappableMealRow} />
        </Section>
      ))}
      <FoodSettingsLink />
    </>
  );
}
