import { useLocalSearchParams } from 'expo-router';

import { RecipeBody } from '@/components/nutrition/RecipeBody';
import { Screen, ScreenHeader } from '@/components/ui/Screen';
import { NotFoundScreen } from '@/components/ui/States';
import { useMember } from '@/hooks/useMember';
import { t } from '@/locales';

export default function RecipeScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const recipe = useMember().catalog.recipes.find(id);
  if (!recipe) return <NotFoundScreen />;

  return (
    <Screen header={<ScreenHeader title={t(`terms.meal.${recipe.category}`)} />}>
      <RecipeBody recipe={recipe} />
    </Screen>
  );
}
