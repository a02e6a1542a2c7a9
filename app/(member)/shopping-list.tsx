import { useLocalSearchParams } from 'expo-router';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { useState } from 'react';
import { View } from 'react-native';

import { HouseholdSizeLink } from '@/components/nutrition/FoodSettingsLink';
import { AisleSection } from '@/components/shopping/AisleSection';
import { ShareListButton } from '@/components/shopping/ShareListButton';
import { formatListRange } from '@/components/shopping/shoppingText';
import { Segmented } from '@/components/ui/controls/Segmented';
import { ProgressBar } from '@/components/ui/display/ProgressBar';
import { Text } from '@/components/ui/display/Text';
import { EmptyState } from '@/components/ui/feedback/States';
import { Screen, ScreenHeader } from '@/components/ui/layout/Screen';
import { addDays, getWeekStart, listWeekDates } from '@/domain/dates';
import { listMealWeekStarts } from '@/domain/meals/week';
import { getWeekShoppingList } from '@/domain/shopping/weekList';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

export default function ShoppingListScreen() {
  const { date = '' } = useLocalSearchParams<{ date?: string }>();
  const today = useMember((state) => state.today);
  const [selectedDate, setSelectedDate] = useState(date);
  const weekStart = getWeekStart(
    listWeekDates(addDays(today, 7)).includes(selectedDate) ? selectedDate : today,
  );
  const list = useMember(({ member, catalog }) => getWeekShoppingList(member, weekStart, today, catalog));
  const items = list.aisles.flatMap((aisle) => aisle.items);
  const tickedCount = items.filter(({ isTicked }) => isTicked).length;
  const isComplete = tickedCount === items.length;
  const progress = isComplete
    ? t('shopping.complete')
    : t('shopping.progress', { tickedCount, count: items.length });

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('shopping.title')}
          subtitle={formatListRange(list)}
          actions={!isComplete && <ShareListButton list={list} />}
        />
      }
    >
      <Segmented
        label={t('shopping.week')}
        options={listMealWeekStarts(today)}
        value={weekStart}
        getLabel={(option) => t(option > today ? 'shopping.weeks.next' : 'shopping.weeks.current')}
        onChange={setSelectedDate}
      />
      <HouseholdSizeLink />
      {items.length === 0 ? (
        <EmptyState
          icon={ShoppingBasket}
          title={t('shopping.emptyTitle')}
          message={t('shopping.emptyMessage')}
        />
      ) : (
        <View className="gap-2">
          <Text variant="label" color={isComplete ? 'done' : 'muted'}>
            {progress}
          </Text>
          <ProgressBar label={progress} ratio={tickedCount / items.length} />
        </View>
      )}
      {list.aisles.map((aisle) => (
        <AisleSection key={aisle.aisle} {...aisle} weekStart={weekStart} />
      ))}
    </Screen>
  );
}
