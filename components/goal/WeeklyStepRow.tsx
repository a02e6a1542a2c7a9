import CircleCheck from 'lucide-react-native/icons/circle-check';
import Footprints from 'lucide-react-native/icons/footprints';
import { View } from 'react-native';

import { IconSquare } from '@/components/ui/display/Icon';
import { Text } from '@/components/ui/display/Text';
import type { DateKey } from '@/domain/dates';
import type { GoalProgress } from '@/domain/goal/progress';
import { isLiftDisallowed } from '@/domain/goal/suspension';
import { findWeeklyStep } from '@/domain/goal/weeklyStep';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';
import { joinDetails } from '@/locales/format';

import { describeWeeklyStep } from './goalText';

interface WeeklyStepRowProps {
  label: string;
  /** As of `date`. */
  progress: GoalProgress;
  date: DateKey;
}

/** Renders nothing if the week of `date` has no step, unless a disallowed lift is the cause. */
export function WeeklyStepRow({ label, progress, date }: WeeklyStepRowProps) {
  const member = useMember((state) => state.member);
  const catalog = useMember((state) => state.catalog);
  if (isLiftDisallowed(progress.goal, member.summary, date, catalog))
    return (
      <Text variant="small" color="muted">
        {t('goal.liftWaits')}
      </Text>
    );
  const step = findWeeklyStep(member, progress.goal, date, catalog);
  if (!step) return null;

  return (
    <View className="flex-row items-center gap-3 border-t border-border pt-3">
      <IconSquare icon={step.isMet ? CircleCheck : Footprints} accent={step.isMet ? 'done' : 'calm'} />
      <View accessible className="flex-1">
        <Text variant="caption" color="muted">
          {joinDetails(label, step.isMet && t('goal.step.met'))}
        </Text>
        <Text variant="strong">{describeWeeklyStep(step, progress, member.summary.profile.units)}</Text>
      </View>
    </View>
  );
}
