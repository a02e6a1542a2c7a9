import { View } from 'react-native';

import {
  DietFields,
  LeaderboardSwitch,
  PregnancyFields,
  type ProfileFieldsProps,
} from '@/components/profile/ProfileFields';
import { ListGroup } from '@/components/ui/layout/List';
import { TimeRow } from '@/components/ui/fields/TimeRow';
import { hasService } from '@/lib/services';
import { t } from '@/locales';

export function LifestyleFields(props: ProfileFieldsProps) {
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
        <LeaderboardSwitch {...props} />
      </ListGroup>
    </View>
  );
}
