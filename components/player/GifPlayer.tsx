import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/layout/Card';
import { Chip } from '@/components/ui/controls/Chip';
import { Notice } from '@/components/ui/feedback/Notice';
import { ProgressBar } from '@/components/ui/display/ProgressBar';
import { Screen } from '@/components/ui/layout/Screen';
import { NotFoundScreen } from '@/components/ui/feedback/States';
import { Text } from '@/components/ui/display/Text';
import { describeEasierOption } from '@/components/workouts/easierOptionText';
import { Illustration } from '@/components/workouts/Illustration';
import { MoveLimitWarning } from '@/components/workouts/LimitWarning';
import type { MemberExercise } from '@/domain/body/memberExercises';
import type { Workout } from '@/domain/catalog/schema';
import { findById } from '@/domain/collections';
import { SECOND_MS } from '@/domain/dates';
import { toEasierExercise } from '@/domain/player/easierOption';
import {
  extendRest,
  getRemainingSeconds,
  getSegmentIndex,
  replaceSessionMove,
  skipToNextExercise,
  skipToPreviousExercise,
  toggleEasierOption,
  type PlayerSession,
} from '@/domain/player/session';
import { getTimelineSeconds, type Segment } from '@/domain/player/timeline';
import type { DayProfile } from '@/domain/schedule/types';
import { useMember } from '@/hooks/member/useMember';
import { useOfflineWorkout } from '@/hooks/media/useOfflineWorkout';
import { usePlayerClock } from '@/hooks/player/usePlayerClock';
import { t } from '@/locales';
import { useDeviceStore } from '@/stores/device.store';
import type { PlaybackControls } from '@/types/playback';

import { ExerciseControls } from './ExerciseControls';
import { HowToButton } from './HowToButton';
import { PlayerHeader } from './PlayerHeader';
import { ReplaceMoveButton } from './ReplaceMoveButton';
import { RestPanel } from './RestPanel';
import { getCounterText, getCurrentCue } from './segmentText';
import { SegmentTitle } from './SegmentTitle';
import { useCues } from './useCues';

/** Limits the picture's width by the window's height, so that the clock stays in view on a short phone. */
const PICTURE_WIDTH_PER_WINDOW_HEIGHT = 0.43;

export interface PlayerProps {
  workout: Workout;
  session: PlayerSession;
  timeline: Segment[];
  controls: PlaybackControls;
}

interface GifPlayerProps extends PlayerProps {
  /** The sets that `timeline` is built from. */
  exercises: MemberExercise[];
  profile: DayProfile;
}

export function GifPlayer({ workout, session, timeline, controls, exercises, profile }: GifPlayerProps) {
  const catalog = useMember((state) => state.catalog);
  const maxPictureWidth = useWindowDimensions().height * PICTURE_WIDTH_PER_WINDOW_HEIGHT;
  const isOnline = useDeviceStore((device) => device.isOnline);
  const { isSaved } = useOfflineWorkout(workout.id);

  const isPlaying = session.status === 'playing';
  const segment = timeline[getSegmentIndex(session, timeline)];
  const isEasier = segment !== undefined && session.easierMoveIds.includes(segment.exercise.moveId);
  const exercise =
    segment && (isEasier ? toEasierExercise(segment.exercise, profile, catalog) : segment.exercise);
  const remainingSeconds = segment ? getRemainingSeconds(session, segment) : 0;
  usePlayerClock(controls, timeline, isPlaying && segment !== undefined);
  useCues(isPlaying && segment && exercise ? { kind: segment.kind, exercise } : null, remainingSeconds);
  if (!segment || !exercise) return <NotFoundScreen />;

  const totalSeconds = getTimelineSeconds(timeline);
  const positionSeconds = session.positionMs / SECOND_MS;
  const move = catalog.moves.find(segment.exercise.moveId);
  const replaceableExercise = workout.isMasterClass ? undefined : findById(exercises, segment.exercise.id);

  const pausePlayer = () => controls.setStatus('paused');
  const skipToNext = () => controls.update((current) => skipToNextExercise(current, timeline));

  return (
    <Screen
      header={
        <PlayerHeader
          workout={workout}
          timeline={timeline}
          segment={segment}
          secondsLeft={totalSeconds - positionSeconds}
        />
      }
      footer={
        <ExerciseControls
          workout={workout}
          isPlaying={isPlaying}
          onStatusChange={controls.setStatus}
          onPrevious={() => controls.update((current) => skipToPreviousExercise(current, timeline))}
          onNext={skipToNext}
        />
      }
    >
      <ProgressBar label={t('player.progress')} accent="primary" ratio={positionSeconds / totalSeconds} />
      <Card className="w-full self-center" style={{ maxWidth: maxPictureWidth }}>
        <Illustration mediaId={exercise.gifId} label={exercise.name} isMirrored={exercise.side === 'left'} />
      </Card>
      <View className="grow justify-center gap-3">
        <SegmentTitle kind={segment.kind} exercise={exercise} />
        <MoveLimitWarning moveId={exercise.moveId} isCentred />
        {segment.kind === 'work' ? (
          <>
            <Text
              role="timer"
              variant="clock"
              color={isPlaying ? 'primary' : 'muted'}
              className="text-center"
              style={{ fontVariant: ['tabular-nums'] }}
            >
              {getCounterText(session, segment)}
            </Text>
            <Text color="muted" className="min-h-12 text-center">
              {isEasier && move
                ? describeEasierOption(move, profile, catalog)
                : getCurrentCue(session, segment, move)}
            </Text>
          </>
        ) : (
          <RestPanel
            durationSeconds={segment.durationSeconds}
            remainingSeconds={remainingSeconds}
            endsAt={isPlaying ? session.updatedAt + Math.round(remainingSeconds * SECOND_MS) : null}
            onExtend={() => controls.update(extendRest)}
            onSkip={skipToNext}
          />
        )}
      </View>
      <View className="flex-row flex-wrap justify-center gap-1">
        <Chip
          label={t('player.easier')}
          isSelected={isEasier}
          onPress={() => controls.update((current) => toggleEasierOption(current, segment.exercise.moveId))}
        />
        {replaceableExercise && (
          <ReplaceMoveButton
            exercise={replaceableExercise}
            exercises={exercises}
            profile={profile}
            onOpen={pausePlayer}
            onReplace={(choice) =>
              controls.update((current) => replaceSessionMove(current, timeline, choice))
            }
          />
        )}
        <HowToButton exercise={exercise} onOpen={pausePlayer} />
      </View>
      {!isOnline && !isSaved && <Notice icon={CloudOff} accent="streak" message={t('player.gifsMissing')} />}
    </Screen>
  );
}
