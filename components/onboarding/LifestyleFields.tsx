import { View } from 'react-native';

import { AllergensField, DietField } from '@/components/profile/FoodFields';
import { describeAvoidedAllergens } from '@/components/profile/foodText';
import { PregnancyFields } from '@/components/profile/PregnancyFields';
import { LeaderboardSwitch, type ProfileFieldsProps } from '@/components/profile/ProfileFields';
import { WeekendReminderField } from '@/components/profile/WeekendReminderField';
import { SheetRow } from '@/components/ui/fields/SheetRow';
import { TimeRow } from '@/components/ui/fields/TimeRow';
import { ListGroup } from '@/components/ui/layout/List';
import { WEEKEND_DAYS } from '@/domain/reminders';
import { hasService } from '@/lib/services';
import { t } from '@/locales';

export function LifestyleFields(props: ProfileFieldsProps) {
  const trainsAtWeekends = WEEKEND_DAYS.some((weekday) => weekday in props.answers.trainingDays);
  return (
    <View className="gap-6">
      <DietField {...props} />
      <ListGroup>
        <SheetRow title={t('food.allergens.title')} subtitle={describeAvoidedAllergens(props.answers)}>
          <AllergensField {...props} />
        </SheetRow>
      </ListGroup>
      <PregnancyFields {...props} />
      <ListGroup>
        {hasService('push') && (
          <TimeRow
            label={t('onboarding.reminderTime')}
            value={props.answers.reminderTime}
            onChange={(reminderTime) => props.onChange({ reminderTime })}
          />
        )}
        {hasService('push') && trainsAtWeekends && (
          <WeekendReminderField
            value={props.answers.weekendReminderTime}
            onChange={(weekendReminderTime) => props.onChange({ weekendReminderTime })}
          />
        )}
        <LeaderboardSwitch {...props} />
      </ListGroup>
    </View>
  );
}
