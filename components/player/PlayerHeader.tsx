import { ScreenHeader } from '@/components/ui/layout/Screen';
import type { Workout } from '@/domain/catalog/schema';
import type { Segment } from '@/domain/player/timeline';
import { t } from '@/locales';
import { formatClock, joinDetails } from '@/locales/format';

import { MuteButton } from './MuteButton';

interface PlayerHeaderProps {
  workout: Workout;
  timeline: Segment[];
  segment: Segment | undefined;
  secondsLeft: number;
}

export function PlayerHeader({ workout, timeline, segment, secondsLeft }: PlayerHeaderProps) {
  const workSegments = timeline.filter(({ kind }) => kind === 'work');
  const current = workSegments.findIndex(({ exercise }) => exercise === segment?.exercise) + 1;
  const positionKey = workout.isMasterClass ? 'masterClass.position' : 'player.position';
  const subtitle = joinDetails(
    segment && t(positionKey, { current, total: workSegments.length }),
    t('player.timeLeft', { time: formatClock(secondsLeft) }),
  );
  return <ScreenHeader title={workout.title} subtitle={subtitle} actions={<MuteButton />} />;
}
