import { View } from 'react-native';

import { PregnancyFields } from '@/components/profile/PregnancyFields';
import { DietFields, LeaderboardSwitch, type ProfileFieldsProps } from '@/components/profile/ProfileFields';
import { WeekendReminderField } from '@/components/profile/WeekendReminderField';
import { TimeRow } from '@/components/ui/fields/TimeRow';
import { ListGroup } from '@/components/ui/layout/List';
import { WEEKEND_DAYS } from '@/domain/reminders';
import { hasService } from '@/lib/services';
import { t } from '@/locales';

export function LifestyleFields(props: ProfileFieldsProps) {
  const trainsAtWeekends = WEEKEND_DAYS.some((weekday) => weekday in props.answers.trainingDays);
  return (
    <View className="gap-6">
      <DietFields {...props} />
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
