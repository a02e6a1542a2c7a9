import { GoalSummary } from '@/components/goal/GoalSummary';
import { WeeklyStepRow } from '@/components/goal/WeeklyStepRow';
import { Card } from '@/components/ui/layout/Card';
import { getWeekEnd, type DateKey } from '@/domain/dates';
import { getWeekGoalProgress } from '@/domain/goal/progress';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

/** Her goal as it stood at the end of the reviewed week. */
export function ReviewGoal({ weekStart }: { weekStart: DateKey }) {
  const progress = useMember(({ member }) => getWeekGoalProgress(member, weekStart));
  if (!progress) return null;
  return (
    <Card className="gap-3 p-4">
      <GoalSummary progress={progress} />
      {progress.status !== 'reached' && (
        <WeeklyStepRow label={t('goal.step.reviewed')} progress={progress} date={getWeekEnd(weekStart)} />
      )}
    </Card>
  );
}
