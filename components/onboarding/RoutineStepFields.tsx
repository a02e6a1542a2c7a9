import { View } from 'react-native';

import { describeLimits } from '@/components/profile/limitsText';
import { BodyFields, RoutineFields, type ProfileFieldsProps } from '@/components/profile/ProfileFields';
import { TrainingDayFields } from '@/components/profile/TrainingDayFields';
import { describeTrainingDays } from '@/components/profile/trainingDaysText';
import { SheetRow } from '@/components/ui/fields/SheetRow';
import { ListGroup } from '@/components/ui/layout/List';
import { trainingDaysSchema } from '@/domain/member/trainingDays';
import { t, translateValidation } from '@/locales';

export function RoutineStepFields(props: ProfileFieldsProps) {
  const { answers } = props;
  const daysErrorKey = trainingDaysSchema.safeParse(answers.trainingDays).error?.issues[0]?.message;
  return (
    <View className="gap-6">
      <RoutineFields {...props} />
      <ListGroup>
        <SheetRow
          title={t('plan.days.title')}
          subtitle={describeTrainingDays(answers)}
          errorMessage={translateValidation(daysErrorKey)}
        >
          <TrainingDayFields {...props} />
        </SheetRow>
        <SheetRow title={t('settings.topics.body')} subtitle={describeLimits(answers)}>
          <BodyFields {...props} />
        </SheetRow>
      </ListGroup>
    </View>
  );
}
