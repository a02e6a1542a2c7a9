import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Target from 'lucide-react-native/icons/target';

import { IconButton } from '@/components/ui/controls/IconButton';
import { IconSquare } from '@/components/ui/display/Icon';
import { Text } from '@/components/ui/display/Text';
import { Card } from '@/components/ui/layout/Card';
import { ListRow } from '@/components/ui/layout/List';
import { findDelayedDate, getGoalProgress } from '@/domain/goal/progress';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';
import { formatDate } from '@/locales/format';

import { GoalActions } from './GoalActions';
import { GoalSummary } from './GoalSummary';
import { openGoalForm } from './openGoalForm';
import { SuspendedGoalCard } from './SuspendedGoalCard';
import { WeeklyStepRow } from './WeeklyStepRow';

function SetGoalLink() {
  return (
    <Card>
      <ListRow
        leading={<IconSquare icon={Target} accent="done" />}
        title={t('goal.set')}
        subtitle={t('goal.setHint')}
        onPress={() => router.push('/goal')}
      />
    </Card>
  );
}

/** Her goal as of today. Her coach sees it read-only, and sees nothing if she has none. */
export function GoalCard() {
  const today = useMember((state) => state.today);
  const isOwnGoal = useMember(({ actor }) => actor === 'member');
  const progress = useMember(({ member }) => getGoalProgress(member, today));
  if (!progress) return isOwnGoal ? <SetGoalLink /> : null;

  const { goal, status } = progress;
  if (status === 'suspended' || status === 'resumable') return <SuspendedGoalCard progress={progress} />;

  const isActive = status === 'active';
  const delayedDate = isActive && isOwnGoal ? findDelayedDate(progress, today) : undefined;
  const editButton = (
    <IconButton variant="surface" icon={Pencil} label={t('goal.edit')} onPress={() => openGoalForm(goal)} />
  );
  return (
    <Card className="gap-3 p-4">
      <GoalSummary progress={progress} action={isActive && isOwnGoal && editButton} />
      {isActive && <WeeklyStepRow label={t('goal.step.current')} progress={progress} date={today} />}
      {delayedDate !== undefined && (
        <Text variant="small" color="muted">
          {t('goal.delayed', { date: formatDate(delayedDate, 'withYear') })}
        </Text>
      )}
      {status === 'overdue' && <Text variant="small">{t('goal.overdue')}</Text>}
      <GoalActions progress={progress} />
    </Card>
  );
}
