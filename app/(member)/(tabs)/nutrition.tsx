import { useState } from 'react';
import { View } from 'react-native';

import { MealPlan } from '@/components/nutrition/MealPlan';
import { RecipeLibrary } from '@/components/nutrition/RecipeLibrary';
import { TabHeader } from '@/components/shell/TabHeader';
import { Segmented } from '@/components/ui/controls/Segmented';
import { Screen } from '@/components/ui/layout/Screen';
import { t } from '@/locales';

const VIEWS = ['day', 'week', 'recipes'] as const;

export default function NutritionScreen() {
  const [view, setView] = useState<(typeof VIEWS)[number]>('day');
  return (
    <Screen
      hasTabBar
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
              onChange={setView}
            />
          </View>
        </>
      }
    >
      {view === 'recipes' ? <RecipeLibrary /> : <MealPlan dayCount={view === 'day' ? 1 : 7} />}
    </Screen>
  );
}
