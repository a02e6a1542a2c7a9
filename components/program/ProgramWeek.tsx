import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { View } from 'react-native';

import { describePeriodOn } from '@/components/periods/periodText';
import { describeProgramWeekStage } from '@/components/pregnancy/stageText';
import { PartialMinutesTag } from '@/components/today/PartialMinutesTag';
import { Pressable } from '@/components/ui/controls/Pressable';
import { Icon } from '@/components/ui/display/Icon';
import { Tag } from '@/components/ui/display/Tag';
import { Text } from '@/components/ui/display/Text';
import { ListGroup } from '@/components/ui/layout/List';
import { WorkoutRoleTag } from '@/components/workouts/PlanTags';
import { WorkoutRow } from '@/components/workouts/WorkoutRow';
import { describeMinutes } from '@/components/workouts/workoutText';
import { isOnGentlePlan } from '@/domain/pregnancy/gentlePlan';
import { getCompletedMinutes } from '@/domain/schedule/itemProgress';
import { listWeekWorkouts } from '@/domain/schedule/programOverview';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';
import { formatRelativeDate, joinDetails } from '@/locales/format';

export function ProgramWeek({ week, isCurrent }: { week: number; isCurrent: boolean }) {
  const member = useMember((state) => state.member);
  const profile = useMember((state) => state.profile);
  const catalog = useMember((state) => state.catalog);
  const today = useMember((state) => state.today);
  const firstOpenDate = useMember((state) => state.firstOpenDate);
  const [isExpanded, setIsExpanded] = useState(isCurrent);
  const plannedWorkouts = listWeekWorkouts(member, week, catalog);
  const countedWorkouts = plannedWorkouts.filter(
    ({ role, isDone }) => role === 'main' || (role === 'optional' && isDone),
  );
  const doneCount = countedWorkouts.filter((planned) => planned.isDone).length;

  return (
    <ListGroup>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="flex-row items-center gap-3 px-4 py-3 active:opacity-60"
      >
        <View className="flex-1">
          <Text variant="strong">{t('program.week', { week })}</Text>
          <Text variant="small" color="muted">
            {joinDetails(
              t('program.workoutsDone', { done: doneCount, count: countedWorkouts.length }),
              describeProgramWeekStage(member.summary, week),
            )}
          </Text>
        </View>
        {isCurrent && (
          <View>
            <Tag accent="primary" label={t('program.thisWeek')} />
          </View>
        )}
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="muted" />
      </Pressable>
      {isExpanded &&
        plannedWorkouts.map(({ itemId, workoutId, date, isDone, role }) => {
          const workout = catalog.workouts.find(workoutId);
          const dateText = date ? formatRelativeDate(date, today) : t('program.afterResume');
          if (!workout) return null;
          const minutes =
            isDone && date ? getCompletedMinutes(member.days[date], itemId, workout) : workout.minutes;
          return (
            <WorkoutRow
              key={itemId}
              workout={workout}
              date={date ?? undefined}
              subtitle={joinDetails(
                dateText,
                describeMinutes(workout, minutes),
                date && describePeriodOn(member.summary, date),
              )}
              onPress={() => router.push(`/workouts/${workoutId}`)}
            >
              <WorkoutRoleTag workoutRole={role} />
              {profile.pregnancyStatus === 'pregnant' && workout.pregnancySafe && (
                <Tag accent="calm" label={t('workouts.pregnancySafe')} />
              )}
              {isDone && <Tag icon={Check} accent="done" label={t('today.workoutDone')} />}
              {!isDone && <PartialMinutesTag itemId={itemId} workout={workout} />}
              {role === 'main' &&
                !isDone &&
                date !== null &&
                date < firstOpenDate &&
                !isOnGentlePlan(member.summary) && <Tag accent="streak" label={t('program.notDone')} />}
            </WorkoutRow>
          );
        })}
    </ListGroup>
  );
}
