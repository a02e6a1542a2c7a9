import CirclePause from 'lucide-react-native/icons/circle-pause';
import { View } from 'react-native';

import { IconSquare } from '@/components/ui/display/Icon';
import { Text } from '@/components/ui/display/Text';
import { Card } from '@/components/ui/layout/Card';
import type { GoalProgress } from '@/domain/goal/progress';
import { isLiftDisallowed } from '@/domain/goal/suspension';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

import { GoalActions } from './GoalActions';
import { describeGoal, getSuspensionContext } from './goalText';

/** A suspended or resumable goal. Only her coach is shown its target. */
export function SuspendedGoalCard({ progress }: { progress: GoalProgress }) {
  const message = useMember(({ actor, summary, profile, today, catalog }) => {
    if (actor === 'coach') return describeGoal(progress.goal, profile.units, catalog);
    if (progress.status === 'suspended') return t('goal.suspended', getSuspensionContext(summary));
    return t(isLiftDisallowed(progress.goal, summary, today, catalog) ? 'goal.liftWaits' : 'goal.resumable');
  });
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <IconSquare icon={CirclePause} accent="calm" />
        <View className="flex-1 gap-0.5">
          <Text role="heading" aria-level={2} variant="strong">
            {t('goal.onHold')}
          </Text>
          <Text variant="small" color="muted">
            {message}
          </Text>
        </View>
      </View>
      <GoalActions progress={progress} />
    </Card>
  );
}
