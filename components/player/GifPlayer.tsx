import CloudOff from 'lucide-react-native/icons/cloud-off';

import { ProgressBar } from '@/components/ui/display/ProgressBar';
import { Notice } from '@/components/ui/feedback/Notice';
import { NotFoundScreen } from '@/components/ui/feedback/States';
import { Screen } from '@/components/ui/layout/Screen';
import type { MemberExercise } from '@/domain/body/memberExercises';
import type { Workout } from '@/domain/catalog/schema';
import { findById } from '@/domain/collections';
import { SECOND_MS } from '@/domain/dates';
import { canChoosePacing } from '@/domain/player/plannedSets';
import {
  getSegmentIndex,
  skipToPreviousExercise,
  type MoveChoice,
  type PlayerSession,
} from '@/domain/player/session';
import { confirmSet, isAwaitingConfirmation, leaveSegment } from '@/domain/player/sessionSets';
import { getTimelineSeconds, type Segment } from '@/domain/player/timeline';
import { useOfflineWorkout } from '@/hooks/media/useOfflineWorkout';
import { usePlayerClock } from '@/hooks/player/usePlayerClock';
import { useWorkoutMusic } from '@/hooks/player/useWorkoutMusic';
import { t } from '@/locales';
import { useDeviceStore } from '@/stores/device.store';
import type { PlaybackControls } from '@/types/playback';

import { ConfirmSetButton } from './ConfirmSetButton';
import { EasierToggle } from './EasierToggle';
import { ExerciseControls } from './ExerciseControls';
import { ExercisePicture } from './ExercisePicture';
import { HandsFreeToggle } from './HandsFreeToggle';
import { HowToButton } from './HowToButton';
import { PlayerHeader } from './PlayerHeader';
import { PlayerToolbar } from './PlayerTool';
import { ReplaceMoveTools } from './ReplaceMoveTools';
import { SegmentPanel } from './SegmentPanel';
import { useCues } from './useCues';
import { useShownSegment } from './useShownSegment';

export interface PlayerProps {
  workout: Workout;
  session: PlayerSession;
  timeline: Segment[];
  controls: PlaybackControls;
}

interface GifPlayerProps extends PlayerProps {
  /** The sets that `timeline` is built from. */
  exercises: MemberExercise[];
  onReplace: (choice: MoveChoice) => void;
}

export function GifPlayer({ workout, session, timeline, controls, exercises, onReplace }: GifPlayerProps) {
  const isOnline = useDeviceStore((device) => device.isOnline);
  const { isSaved } = useOfflineWorkout(workout.id);
  const segment = useShownSegment(session, timeline);

  const isPlaying = session.status === 'playing';
  const totalSeconds = getTimelineSeconds(timeline);
  const positionSeconds = session.positionMs / SECOND_MS;
  const secondsLeft = totalSeconds - positionSeconds;
  usePlayerClock(controls, timeline, isPlaying && segment !== undefined);
  useCues(session, isPlaying ? segment : undefined);
  useWorkoutMusic({ musicId: workout.musicId, isPlaying, secondsLeft });

  const memberExercise = segment && findById(exercises, segment.exercise.id);
  if (!segment || !memberExercise) return <NotFoundScreen />;

  const isAwaiting = isAwaitingConfirmation(session, segment);
  // A set that awaits confirmation has no Play button to resume with.
  function pauseCountdown(): void {
    if (!isAwaiting) controls.setStatus('paused');
  }

  const skipToNext = () => controls.update((current) => leaveSegment(current, timeline));
  const confirmButton = isAwaiting && (
    <ConfirmSetButton
      hasSecondSide={segment.set?.hasSecondSide}
      onConfirm={() => controls.update((current) => confirmSet(current, timeline, Date.now()))}
    />
  );

  return (
    <Screen
      header={
        <PlayerHeader
          workout={workout}
          format="gif"
          timeline={timeline}
          segment={segment}
          secondsLeft={secondsLeft}
        />
      }
      footer={
        <ExerciseControls
          workout={workout}
          isPlaying={isPlaying}
          mainControl={confirmButton}
          onStatusChange={controls.setStatus}
          onPrevious={() => controls.update((current) => skipToPreviousExercise(current, timeline))}
          onNext={skipToNext}
        />
      }
    >
      <ProgressBar label={t('player.progress')} accent="primary" ratio={positionSeconds / totalSeconds} />
      <ExercisePicture exercise={segment.exercise} />
      <SegmentPanel
        session={session}
        segment={segment}
        previousSet={timeline[getSegmentIndex(session, timeline) - 1]?.set}
        controls={controls}
        onSkip={skipToNext}
        onReplace={(replacementId) => onReplace({ moveId: memberExercise.defaultMoveId, replacementId })}
      />
      {!isOnline && !isSaved && <Notice icon={CloudOff} accent="streak" message={t('player.gifsMissing')} />}
      <PlayerToolbar>
        <EasierToggle segment={segment} controls={controls} />
        {!workout.isMasterClass && (
          <ReplaceMoveTools
            exercise={memberExercise}
            exercises={exercises}
            onOpen={pauseCountdown}
            onReplace={onReplace}
          />
        )}
        <HowToButton exercise={segment.exercise} onOpen={pauseCountdown} />
        {canChoosePacing(workout, exercises) && (
          <HandsFreeToggle workout={workout} session={session} controls={controls} />
        )}
      </PlayerToolbar>
    </Screen>
  );
}
