import { View } from 'react-native';

import { ProgressBar } from '@/components/ui/display/ProgressBar';
import { Text } from '@/components/ui/display/Text';
import { Card } from '@/components/ui/layout/Card';
import { countCompletedWorkouts, getPercentComplete } from '@/domain/schedule/enrollment';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

import { describeProgramPosition } from './programText';

export function ProgramProgress() {
  const summary = useMember((state) => state.summary);
  const today = useMember((state) => state.today);
  const { enrollment } = summary;
  const percent = getPercentComplete(enrollment);
  const percentText = t('program.percentComplete', { percent });
  return (
    <Card className="gap-2 p-4">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="strong">{describeProgramPosition(summary, today)}</Text>
        <Text variant="strong" color="done">
          {percentText}
        </Text>
      </View>
      <ProgressBar label={percentText} ratio={percent / 100} />
      <Text variant="small" color="muted">
        {t('program.workoutsDone', {
          done: countCompletedWorkouts(enrollment),
          count: enrollment.plannedWorkoutCount,
        })}
      </Text>
    </Card>
  );
}
