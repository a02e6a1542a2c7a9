import { SwitchRow } from '@/components/ui/controls/SwitchRow';
import { Text } from '@/components/ui/display/Text';
import { ListGroup } from '@/components/ui/layout/List';
import { toggleDailyMeals } from '@/domain/meals/mealSlots';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';
import { updateOwnProfile } from '@/stores/memberState.store';

export function TodaySettings() {
  const profile = useMember((state) => state.profile);
  return (
    <>
      <ListGroup>
        <SwitchRow
          title={t('today.customise.meals')}
          isOn={profile.plannedMealSlots.length > 0}
          onChange={() => updateOwnProfile(toggleDailyMeals(profile))}
        />
        <SwitchRow
          title={t('today.customise.meditation')}
          isOn={profile.meditationOn}
          onChange={(meditationOn) => updateOwnProfile({ meditationOn })}
        />
      </ListGroup>
      <Text variant="small" color="muted">
        {t('today.customise.help')}
      </Text>
    </>
  );
}
