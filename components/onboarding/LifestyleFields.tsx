import { View } from 'react-native';

import {
  DietFields,
  LeaderboardSwitch,
  PregnancyFields,
  type ProfileFieldsProps,
} from '@/components/profile/ProfileFields';
import { ListGroup, ListRow } from '@/components/ui/List';
import { TimeField } from '@/components/ui/TimeField';
import { t } from '@/locales';

export function LifestyleFields(props: ProfileFieldsProps) {
  const label = t('onboarding.reminderTime');
  return (
    <View className="gap-6">
      <DietFields {...props} />
      <PregnancyFields {...props} />
      <ListGroup>
        <ListRow
          title={label}
          trailing={
            <TimeField
              label={label}
              value={props.answers.reminderTime}
              onChange={(reminderTime) => props.onChange({ reminderTime })}
            />
          }
        />
        <LeaderboardSwitch {...props} />
      </ListGroup>
    </View>
  );
}
