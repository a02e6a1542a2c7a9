import { router } from 'expo-router';
import Utensils from 'lucide-react-native/icons/utensils';

import { describeFood } from '@/components/profile/foodText';
import { EmptyState } from '@/components/ui/feedback/States';
import { ListGroup, ListRow } from '@/components/ui/layout/List';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

const openFoodSettings = () => router.push('/settings/food');

export function FoodSettingsLink() {
  const subtitle = useMember(({ profile }) => describeFood(profile));
  return (
    <ListGroup>
      <ListRow title={t('settings.topics.food')} subtitle={subtitle} onPress={openFoodSettings} />
    </ListGroup>
  );
}

/** Shows `dinnerHouseholdSize`, which onboarding does not ask for, and opens its setting. */
export function HouseholdSizeLink() {
  const count = useMember(({ profile }) => profile.dinnerHouseholdSize);
  return (
    <ListGroup>
      <ListRow
        title={t('food.household.title')}
        value={t('food.household.size', { count })}
        onPress={openFoodSettings}
      />
    </ListGroup>
  );
}

export function MealsOffState() {
  return (
    <EmptyState
      icon={Utensils}
      title={t('nutrition.mealsOff.title')}
      message={t('nutrition.mealsOff.message')}
      action={{ label: t('nutrition.mealsOff.action'), onPress: openFoodSettings }}
    />
  );
}
