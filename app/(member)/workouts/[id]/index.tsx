import { useLocalSearchParams } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { View } from 'react-native';

import { FavouriteButton } from '@/components/library/FavouriteButton';
import { InviteButton } from '@/components/together/InviteButton';
import { Tag } from '@/components/ui/display/Tag';
import { NotFoundScreen } from '@/components/ui/feedback/States';
import { Card } from '@/components/ui/layout/Card';
import { PageIntro } from '@/components/ui/layout/PageIntro';
import { Screen, ScreenHeader } from '@/components/ui/layout/Screen';
import { ExerciseList } from '@/components/workouts/ExerciseList';
import { GymGuideLink } from '@/components/workouts/GymGuideLink';
import { WorkoutLimitWarning } from '@/components/workouts/LimitWarning';
import { OfflineControl } from '@/components/workouts/OfflineControl';
import { ExtraRoundsTag } from '@/components/workouts/PlanTags';
import { PregnancySafeTag } from '@/components/workouts/PregnancySafeTag';
import { SafetyWarning } from '@/components/workouts/SafetyWarning';
import { StartButton } from '@/components/workouts/StartButton';
import { StyledPoster } from '@/components/workouts/StyledPoster';
import { WalkActions } from '@/components/workouts/WalkActions';
import { WatchButton } from '@/components/workouts/WatchButton';
import { WatchedTag } from '@/components/workouts/WatchedTag';
import { describeEquipment } from '@/components/workouts/workoutText';
import { listMemberExercises } from '@/domain/body/memberExercises';
import { getBaseWorkoutId } from '@/domain/catalog/extraRounds';
import { isGymOnly } from '@/domain/catalog/places';
import type { Workout } from '@/domain/catalog/schema';
import { isInvitableWorkout } from '@/domain/together/invitations';
import { useMember } from '@/hooks/member/useMember';
import { useAdaptedWorkout } from '@/hooks/member/useMovePreferences';
import { t } from '@/locales';
import { formatMinutes } from '@/locales/format';

function WorkoutFooter({ workout }: { workout: Workout }) {
  if (workout.isMasterClass) return <WatchButton masterClass={workout} />;
  return workout.style === 'walking' ? <WalkActions walk={workout} /> : <StartButton workout={workout} />;
}

function WorkoutDetail({ workout }: { workout: Workout }) {
  const exercises = useMember(({ member, today, catalog }) =>
    listMemberExercises(member, { workoutId: workout.id, date: today }, catalog),
  );
  const adaptedWorkout = useAdaptedWorkout(workout);
  const baseWorkoutId = getBaseWorkoutId(workout.id);
  const isInvitable = useMember(({ catalog }) => isInvitableWorkout(workout.id, catalog));

  return (
    <Screen
      header={
        <ScreenHeader
          actions={
            <>
              {isInvitable && <InviteButton workoutId={baseWorkoutId} />}
              <FavouriteButton kind="workout" contentId={baseWorkoutId} />
            </>
          }
        />
      }
      footer={<WorkoutFooter workout={workout} />}
    >
      <Card>
        <StyledPoster workout={workout} />
      </Card>
      <PageIntro title={workout.title} message={workout.description} />
      <SafetyWarning workout={workout} />
      <WorkoutLimitWarning workout={workout} />
      <View className="flex-row flex-wrap gap-2">
        {workout.isMasterClass && <WatchedTag masterClassId={workout.id} />}
        <Tag icon={Clock} accent="primary" label={formatMinutes(workout.minutes)} />
        <ExtraRoundsTag workout={workout} />
        <Tag icon={Dumbbell} label={describeEquipment(adaptedWorkout)} />
        <Tag label={t(`terms.style.${workout.style}`)} />
        <Tag label={t(`terms.level.${workout.level}`)} />
        {workout.bodyAreas.map((area) => (
          <Tag key={area} label={t(`terms.bodyArea.${area}`)} />
        ))}
        <Tag label={t(`terms.format.${workout.format}`)} />
        <PregnancySafeTag workout={workout} />
      </View>
      <OfflineControl workout={workout} />
      {isGymOnly(workout.places) && <GymGuideLink />}
      <ExerciseList exercises={exercises} />
    </Screen>
  );
}

export default function WorkoutDetailScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const workout = useMember(({ catalog }) => catalog.workouts.find(id));
  return workout ? <WorkoutDetail workout={workout} /> : <NotFoundScreen />;
}
