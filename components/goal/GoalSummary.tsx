import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Logo } from '@/components/ui/display/Logo';
import { ProgressBar } from '@/components/ui/display/ProgressBar';
import { Text } from '@/components/ui/display/Text';
import type { GoalProgress } from '@/domain/goal/progress';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';
import { formatDate } from '@/locales/format';

import { describeGoal, describeGoalChange, formatGoalChange } from './goalText';

/** The goal, its date and her change so far. `action` is drawn beside the title. */
export function GoalSummary({ progress, action }: { progress: GoalProgress; action?: ReactNode }) {
  const { goal, value, ratio, reachedDate } = progress;
  const units = useMember(({ profile }) => profile.units);
  const catalog = useMember((state) => state.catalog);
  const context = useMember(({ actor }) => (actor === 'coach' ? actor : undefined));
  const title = describeGoal(goal, units, catalog);

  return (
    <>
      <View className="flex-row items-center gap-3">
        {reachedDate && <Logo size={56} />}
        <View className="flex-1">
          <Text variant="label" color="done">
            {t(reachedDate ? 'goal.reached' : 'goal.title', { context })}
          </Text>
          <Text role="heading" aria-level={2} variant="heading">
            {title}
          </Text>
          <Text variant="small" color="muted">
            {t(reachedDate ? 'goal.reachedOn' : 'goal.by', {
              date: formatDate(reachedDate ?? goal.targetDate, 'withYear'),
            })}
          </Text>
        </View>
        {action}
      </View>
      <View className="gap-2">
        <ProgressBar label={title} ratio={ratio} />
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="label">{describeGoalChange(progress, units)}</Text>
          {!reachedDate && ratio < 1 && (
            <Text variant="small" color="muted">
              {t('goal.remaining', { amount: formatGoalChange(goal.targetValue - value, goal.kind, units) })}
            </Text>
          )}
        </View>
      </View>
    </>
  );
}
