import { useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { View } from 'react-native';

import { FavouriteButton } from '@/components/library/FavouriteButton';
import { AddToPlanSheet } from '@/components/nutrition/AddToPlanSheet';
import { RecipeBody } from '@/components/nutrition/RecipeBody';
import { Button } from '@/components/ui/controls/Button';
import { NotFoundScreen } from '@/components/ui/feedback/States';
import { Screen, ScreenHeader } from '@/components/ui/layout/Screen';
import { createTickAction } from '@/domain/actions/payloads';
import { getDay } from '@/domain/schedule/dayPlan';
import { getMealItemFor } from '@/domain/meals/items';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

export default function RecipeScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const member = useMember((state) => state.member);
  const catalog = useMember((state) => state.catalog);
  const today = useMember((state) => state.today);
  const dispatch = useMember((state) => state.dispatch);
  const [isPlanning, setIsPlanning] = useState(false);
  const recipe = catalog.recipes.find(id);
  if (!recipe) return <NotFoundScreen />;

  const item = getMealItemFor(getDay(member, today, catalog), recipe);
  return (
    <Screen
      header={
        <ScreenHeader
          title={t(`terms.meal.${recipe.category}`)}
          actions={<FavouriteButton kind="recipe" contentId={id} />}
        />
      }
      footer={
        <View className="flex-row gap-2">
          <Button
            className="shrink grow"
            variant="neutral"
            label={t('nutrition.addToPlan')}
            onPress={() => setIsPlanning(true)}
          />
          <Button
            className="shrink grow"
            variant={item.done ? 'tinted' : 'filled'}
            icon={item.done ? Check : undefined}
            label={t(item.done ? 'nutrition.eaten' : 'nutrition.logAsEaten')}
            onPress={() => dispatch(createTickAction(today, item, !item.done))}
          />
        </View>
      }
    >
      <RecipeBody recipe={recipe} />
      {isPlanning && <AddToPlanSheet recipe={recipe} onClose={() => setIsPlanning(false)} />}
    </Screen>
  );
}
