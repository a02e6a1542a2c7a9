import { useRef, useState } from 'react';
import { View, type ScrollView } from 'react-native';

import { DayMealPlan } from '@/components/nutrition/DayMealPlan';
import { RecipeLibrary } from '@/components/nutrition/RecipeLibrary';
import { WeekMealPlan } from '@/components/nutrition/WeekMealPlan';
import { TabHeader } from '@/components/shell/TabHeader';
import { Segmented } from '@/components/ui/controls/Segmented';
import { Screen } from '@/components/ui/layout/Screen';
import { t } from '@/locales';

const VIEWS = ['day', 'week', 'recipes'] as const;
type NutritionView = (typeof VIEWS)[number];

export default function NutritionScreen() {
  const [view, setView] = useState<NutritionView>('day');
  const scrollRef = useRef<ScrollView>(null);

  function selectView(nextView: NutritionView): void {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    setView(nextView);
  }

  return (
    <Screen
      hasTabBar
      scrollRef={scrollRef}
      isScrollable={view !== 'recipes'}
      header={
        <>
          <TabHeader title={t('common.tabs.nutrition')} />
          <View className="px-4 pb-2">
            <Segmented
              label={t('common.tabs.nutrition')}
              options={VIEWS}
              value={view}
              getLabel={(option) => t(`nutrition.views.${option}`)}
              onChange={selectView}
            />
          </View>
        </>
      }
    >
      {view === 'day' && <DayMealPlan />}
      {view === 'week' && <WeekMealPlan />}
      {view === 'recipes' && <RecipeLibrary />}
    </Screen>
  );
}
