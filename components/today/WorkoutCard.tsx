import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { WorkoutChanges } from '@/components/program/WorkoutChanges';
import { Button } from '@/components/ui/controls/Button';
import { Card } from '@/components/ui/layout/Card';
import { Pressable } from '@/components/ui/controls/Pressable';
import { Tag } from '@/components/ui/display/Tag';
import { Text } from '@/components/ui/display/Text';
import { ExtraRoundsTag, WorkoutRoleTag } from '@/components/workouts/PlanTags';
import { SafetyWarning } from '@/components/workouts/SafetyWarning';
import { WorkoutPoster } from '@/components/workouts/WorkoutPoster';
import { WorkoutRow } from '@/components/workouts/WorkoutRow';
import { describeWorkout, describeWorkoutNeeds } from '@/components/workouts/workoutText';
import { isPlannableDate } from '@/domain/actions/dateRules';
import type { Workout } from '@/domain/catalog/schema';
import { isReturningFromAbsence } from '@/domain/habits/recovery';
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

/** In a shorter safe area, or below the welcome-back or yesterday notice, a full-width poster would push Start under the tab bar. */
const MIN_HEIGHT_FOR_POSTER = 755;

function PosterHeader({
  workout,
  tick,
  onPress,
}: {
  workout: Workout;
  tick: ReactNode;
  onPress: () => void;
}) {
  return (
    <>
      <Pressable
        role="button"
        aria-label={t('today.viewWorkout', { title: workout.title })}
        onPress={onPress}
        className="active:opacity-80"
      >
        <WorkoutPoster workout={workout} />
      </Pressable>
      <View className="flex-row items-center gap-2 py-3 pl-4 pr-2">
        <View className="flex-1">
          <Text role="heading" aria-level={2} variant="heading">
            {workout.title}
          </Text>
          <Text variant="small" color="muted">
            {describeWorkoutNeeds(workout)}
          </Text>
        </View>
        {tick}
      </View>
    </>
  );
}

export function WorkoutCard({ date, item, onPickUp }: ItemProps & { onPickUp: () => void }) {
  const today = useMember((state) => state.today);
  const firstOpenDate = useMember((state) => state.firstOpenDate);
  const dispatch = useMember((state) => state.dispatch);
  const workout = useMember(({ catalog }) => catalog.workouts.find(item.refId));
  const completedMinutes = useMember(
    ({ member }) => workout && getCompletedMinutes(member.days[date], item.id, workout),
  );
  const isReturning = useMember(({ summary }) => isReturningFromAbsence(summary, firstOpenDate));
  const isOpenDate = date === today || date === firstOpenDate;
  const isPlannable = useMember(({ summary }) => isOpenDate || isPlannableDate(summary, date, today));
  const canPickUp = useMember(({ member, summary, catalog }) =>
    canPickUpWorkout(summary, getDay(member, date, catalog), item, today, catalog),
  );
  const workoutRole = getWorkoutRole(item);
  // On this date the card of PlanIntro must fit in the window too.
  const isJoinedDate = useMember(({ summary }) => date === summary.joinedDate);
  const { height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const hasRoomForPoster =
    workoutRole === 'main' &&
    !isJoinedDate &&
    height - insets.top - insets.bottom >= MIN_HEIGHT_FOR_POSTER * fontScale &&
    !isReturning &&
    firstOpenDate === today;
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
      {hasRoomForPoster ? (
        <PosterHeader workout={workout} tick={tick} onPress={openDetail} />
      ) : (
        <WorkoutRow
          date={date}
          workout={workout}
          subtitle={describeWorkoutNeeds(workout)}
          trailing={tick}
          onPress={openDetail}
        >
          <WorkoutRoleTag workoutRole={workoutRole} />
        </WorkoutRow>
      )}
      <View className="gap-3 px-4 pb-4">
        {workoutRole === 'optional' && isOpenDate && (
          <Text variant="small" color="muted">
            {t('plan.optionalHelp')}
          </Text>
        )}
        {hasRoomForPoster && <ExtraRoundsTag workout={workout} />}
        <PartialMinutesTag itemId={item.id} workout={workout} />
        {item.plannedBy === 'coach' && <Tag accent="calm" label={t('today.chosenByCoach')} />}
        {hasRoomForPoster && <SafetyWarning workout={workout} date={date} />}
        {isPlannable && (
          <View className={workoutRole === 'additional' ? 'flex-row flex-wrap gap-2' : 'gap-3'}>
            {isOpenDate && <WorkoutActionButton date={date} item={item} workout={workout} />}
            <WorkoutChanges date={date} itemId={item.id} workout={workout} workoutRole={workoutRole} />
          </View>
        )}
        {canPickUp && !isOpenDate && (
          <Button variant="tinted" label={t('program.doToday')} onPress={pickUp} />
        )}
      </View>
    </Card>
  );
}
