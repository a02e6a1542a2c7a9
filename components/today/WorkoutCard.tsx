import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { Pressable, View } from 'react-native';

import { WorkoutChanges } from '@/components/program/WorkoutChanges';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { Illustration } from '@/components/workouts/Illustration';
import { SafetyWarning } from '@/components/workouts/SafetyWarning';
import { StartButton } from '@/components/workouts/StartButton';
import { WorkoutRow } from '@/components/workouts/WorkoutRow';
import { describeWorkoutNeeds } from '@/components/workouts/workoutText';
import { isPlannableDate } from '@/domain/actions/dateRules';
import { canPickUpWorkout } from '@/domain/schedule/alternatives';
import { useMember } from '@/hooks/useMember';
import { t } from '@/locales';

import type { ItemProps } from './ItemRow';
import { ItemTick } from './ItemTick';

export function WorkoutCard({ day, item, onPickUp }: ItemProps & { onPickUp: () => void }) {
  const { summary, catalog, today, dispatch } = useMember();
  const workout = catalog.workouts.find(item.refId);
  if (!workout) return null;

  async function pickUp(): Promise<void> {
    if (await dispatch({ type: 'moveWorkout', date: day.date, itemId: item.id, toDate: today })) onPickUp();
  }

  const tick = <ItemTick day={day} item={item} />;
  const openDetail = () => router.push(`/workouts/${workout.id}`);
  if (item.done) {
    return (
      <Card>
        <WorkoutRow workout={workout} trailing={tick} onPress={openDetail}>
          <Tag icon={Check} accent="done" label={t('today.workoutDone')} />
        </WorkoutRow>
      </Card>
    );
  }

  return (
    <Card>
      <Pressable
        role="button"
        aria-label={t('today.viewWorkout', { title: workout.title })}
        onPress={openDetail}
        className="active:opacity-80"
      >
        <Illustration mediaId={workout.posterId} />
      </Pressable>
      <View className="gap-3 p-4 pt-3">
        <View className="-mr-2 flex-row items-center gap-2">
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
        {item.plannedBy === 'coach' && <Tag accent="calm" label={t('today.chosenByCoach')} />}
        <SafetyWarning workout={workout} />
        {day.date === today && <StartButton workout={workout} />}
        {isPlannableDate(summary, day.date, today) && (
          <WorkoutChanges date={day.date} itemId={item.id} workout={workout} />
        )}
        {canPickUpWorkout(summary, day, item, today, catalog) && (
          <Button variant="tinted" label={t('program.doToday')} onPress={pickUp} />
        )}
      </View>
    </Card>
  );
}
