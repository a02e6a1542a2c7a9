import { router } from 'expo-router';
import { View } from 'react-native';

import { Button } from '@/components/ui/controls/Button';
import type { GoalProgress } from '@/domain/goal/progress';
import { isLiftDisallowed } from '@/domain/goal/suspension';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

import { EndGoalButton } from './EndGoalButton';
import { openGoalForm } from './openGoalForm';

const APPEARANCE = { size: 'compact', className: 'shrink grow' } as const;

/** What she can do with a goal that is not active. Renders nothing for her coach. */
export function GoalActions({ progress: { goal, status } }: { progress: GoalProgress }) {
  const actor = useMember((state) => state.actor);
  const dispatch = useMember((state) => state.dispatch);
  const isDisallowed = useMember(({ summary, today, catalog }) =>
    isLiftDisallowed(goal, summary, today, catalog),
  );
  if (status === 'active' || actor === 'coach') return null;

  const newGoalAction = { label: t('goal.setNext'), onPress: () => router.push('/goal') };
  const createEditAction = (label: string) =>
    isDisallowed ? newGoalAction : { label, onPress: () => openGoalForm(goal) };
  const mainActions = {
    reached: newGoalAction,
    overdue: createEditAction(t('goal.chooseDate')),
    suspended: { label: t('goal.setWorkouts'), onPress: () => openGoalForm({ kind: 'workouts' }) },
    resumable: createEditAction(t('goal.resume')),
  };
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button variant="neutral" {...APPEARANCE} {...mainActions[status]} />
      {status === 'reached' ? (
        <Button
          variant="plain"
          {...APPEARANCE}
          label={t('goal.clear')}
          onPress={() => dispatch({ type: 'endGoal' })}
        />
      ) : (
        <EndGoalButton {...APPEARANCE} />
      )}
    </View>
  );
}
