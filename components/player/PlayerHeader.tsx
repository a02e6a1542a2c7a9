import { PartnerStatuses } from '@/components/together/PartnerStatuses';
import { ScreenHeader } from '@/components/ui/layout/Screen';
import type { Workout } from '@/domain/catalog/schema';
import type { Segment } from '@/domain/player/timeline';
import { t } from '@/locales';
import { formatClock, joinDetails } from '@/locales/format';

import { MusicButton } from './MusicButton';
import { MuteButton } from './MuteButton';

interface PlayerHeaderProps {
  workout: Workout;
  format: Workout['format'];
  timeline: Segment[];
  segment: Segment | undefined;
  secondsLeft: number;
}

export function PlayerHeader({ workout, format, timeline, segment, secondsLeft }: PlayerHeaderProps) {
  const workSegments = timeline.filter(({ kind }) => kind === 'work');
  const current = workSegments.findIndex(({ exercise }) => exercise.id === segment?.exercise.id) + 1;
  const positionKey = workout.isMasterClass ? 'masterClass.position' : 'player.position';
  const subtitle = joinDetails(
    segment && t(positionKey, { current, total: workSegments.length }),
    t('player.timeLeft', { time: formatClock(secondsLeft) }),
  );
  return (
    <>
      <ScreenHeader
        title={workout.title}
        subtitle={subtitle}
        actions={
          <>
            <MusicButton workout={workout} format={format} />
            <MuteButton />
          </>
        }
      />
      {!workout.isMasterClass && <PartnerStatuses />}
    </>
  );
}
