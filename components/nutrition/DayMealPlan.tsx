import Lightbulb from 'lucide-react-native/icons/lightbulb';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { View } from 'react-native';

import { Button } from '@/components/ui/controls/Button';
import { Text } from '@/components/ui/display/Text';
import { Notice } from '@/components/ui/feedback/Notice';
import { Section } from '@/components/ui/layout/Section';
import { createSkipMealAction } from '@/domain/actions/payloads';
import { listMealEntries } from '@/domain/meals/mealEntries';
import { pickTip } from '@/domain/meals/tips';
import { getDay } from '@/domain/schedule/dayPlan';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

import { DayTotals } from './DayTotals';
import { MealsOffState } from './FoodSettingsLink';
import { MealList } from './MealList';
import type { MealProps } from './MealRow';
import { PrepReminder } from './PrepReminder';
import { ShoppingListLink } from './ShoppingListLink';
import { SwapMealButton } from './SwapMealButton';
import { TickableMealRow } from './TickableMealRow';

function DayMealRow({ date, item }: MealProps) {
  const dispatch = useMember((state) => state.dispatch);
  return (
    <>
      <TickableMealRow date={date} item={item} />
      {!item.done && (
        <View className="-mt-3 flex-row flex-wrap pl-16">
          <SwapMealButton date={date} item={item} button={{ variant: 'plain', size: 'compact' }} />
          <Button
            variant="plain"
            size="compact"
            icon={SkipForward}
            label={t('nutrition.skip.action')}
            accessibilityLabel={t('nutrition.skip.label', { title: item.title })}
            onPress={() => dispatch(createSkipMealAction(date, item, true))}
          />
        </View>
      )}
    </>
  );
}

function TodayMeals() {
  const today = useMember((state) => state.today);
  return (
    <>
      <ShoppingListLink date={today} />
      <Section title={t('common.today')}>
        <MealList date={today} Row={DayMealRow} />
      </Section>
      <PrepReminder />
      <DayTotals date={today} />
      <Text variant="small" color="muted">
        {t('nutrition.portionNote')}
      </Text>
    </>
  );
}

export function DayMealPlan() {
  const hasMeals = useMember(
    ({ member, today, catalog }) => listMealEntries(getDay(member, today, catalog)).length > 0,
  );
  const tip = useMember(({ summary, today, catalog }) =>
    pickTip(catalog.tips.list(), summary.profile, today, summary.joinedDate),
  );
  return (
    <>
      {hasMeals ? <TodayMeals /> : <MealsOffState />}
      {tip && <Notice icon={Lightbulb} accent="streak" title={t('nutrition.tip')} message={tip.text} />}
    </>
  );
}
