import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { WorkoutChanges } from '@/components/program/WorkoutChanges';
import { Button } from '@/components/ui/controls/Button';
import { Tag } from '@/components/ui/display/Tag';
import { Text } from '@/components/ui/display/Text';
import { Card } from '@/components/ui/layout/Card';
import { WorkoutRow } from '@/components/workouts/WorkoutRow';
import { describeWorkout } from '@/components/workouts/workoutText';
import { isPlannableDate } from '@/domain/actions/dateRules';
import { canPickUpWorkout } from '@/domain/schedule/alternatives';
import { getDay } from '@/domain/schedule/dayPlan';
import { getCompletedMinutes } from '@/domain/schedule/itemProgress';
import { getWorkoutRole } from '@/domain/schedule/workoutItemId';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

import type { ItemProps } from './ItemRow';
import { ItemTick } from './ItemTick';
import { PartialMinutesTag } from './PartialMinutesTag';
import { WorkoutActionButton } from './WorkoutActionButton';
import { WorkoutCardHeader } from './WorkoutCardHeader';

interface WorkoutCardProps extends ItemProps {
  isBelowNotice: boolean;
  onPickUp: () => void;
}

export function WorkoutCard({ date, item, isBelowNotice, onPickUp }: WorkoutCardProps) {
  const today = useMember((state) => state.today);
  const firstOpenDate = useMember((state) => state.firstOpenDate);
  const dispatch = useMember((state) => state.dispatch);
  const workout = useMember(({ catalog }) => catalog.workouts.find(item.refId));
  const completedMinutes = useMember(
    ({ member }) => workout && getCompletedMinutes(member.days[date], item.id, workout),
  );
  const isOpenDate = date === today || date === firstOpenDate;
  const isPlannable = useMember(({ summary }) => isOpenDate || isPlannableDate(summary, date, today));
  const canPickUp = useMember(({ member, summary, catalog }) =>
    canPickUpWorkout(summary, getDay(member, date, catalog), item, today, catalog),
  );
  const workoutRole = getWorkoutRole(item);
  if (!workout) return null;

  async function pickUp(): Promise<void> {
    if (await dispatch({ type: 'moveWorkout', date, itemId: item.id, toDate: today })) onPickUp();
  }

  const tick = <ItemTick date={date} item={item} />;
  const openDetail = () => router.push(`/workouts/${workout.id}`);
  if (item.done) {
    return (
      <Card>
        <WorkoutRow
          date={date}
          workout={workout}
          subtitle={describeWorkout(workout, completedMinutes)}
          trailing={tick}
          onPress={openDetail}
        >
          <Tag icon={Check} accent="done" label={t('today.workoutDone')} />
        </WorkoutRow>
      </Card>
    );
  }

  return (
    <Card>
      <WorkoutCardHeader
        date={date}
        workout={workout}
        workoutRole={workoutRole}
        isBelowNotice={isBelowNotice}
        tick={tick}
        onPress={openDetail}
      />
      <View className="gap-3 px-4 pb-4">
        {workoutRole === 'optional' && isOpenDate && (
          <Text variant="small" color="muted">
            {t('plan.optionalHelp')}
          </Text>
        )}
        <PartialMinutesTag itemId={item.id} workout={workout} />
        {item.plannedBy === 'coach' && <Tag accent="calm" label={t('today.plannedByCoach')} />}
        {isPlannable && (
          <View className={workoutRole === 'additional' ? 'flex-row flex-wrap gap-2' : '-mb-3 gap-1'}>
            {isOpenDate && <WorkoutActionButton date={date} item={item} workout={workout} />}
            <WorkoutChanges
              date={date}
              itemId={item.id}
              workout={workout}
              workoutRole={workoutRole}
              isPlain={workoutRole !== 'additional'}
            />
          </View>
        )}
        {canPickUp && !isOpenDate && (
          <Button variant="tinted" label={t('program.doToday')} onPress={pickUp} />
        )}
      </View>
    </Card>
  );
}
