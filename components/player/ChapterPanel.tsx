import ListIcon from 'lucide-react-native/icons/list';
import { useState } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/display/Text';
import { Sheet } from '@/components/ui/feedback/Sheet';
import { ListGroup, ListRow } from '@/components/ui/layout/List';
import { describeSide } from '@/components/workouts/workoutText';
import { SECOND_MS } from '@/domain/dates';
import { getRemainingSeconds, type PlayerSession } from '@/domain/player/session';
import type { Segment } from '@/domain/player/timeline';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';
import { formatClock } from '@/locales/format';
import type { PlaybackControls } from '@/types/playback';

import { EasierToggle } from './EasierToggle';
import { HowToButton } from './HowToButton';
import { PlayerClock } from './PlayerClock';
import { PlayerTool, PlayerToolbar } from './PlayerTool';
import { RestCard } from './RestCard';
import type { ShownSegment } from './useShownSegment';
import { WorkPanel } from './WorkPanel';

interface ChapterPanelProps {
  session: PlayerSession;
  timeline: Segment[];
  segment: ShownSegment;
  controls: PlaybackControls;
  hasEasierOption: boolean;
  onSeek: (positionMs: number) => void;
}

export function ChapterPanel({
  session,
  timeline,
  segment,
  controls,
  hasEasierOption,
  onSeek,
}: ChapterPanelProps) {
  const move = useMember(({ catalog }) => catalog.moves.find(segment.exercise.moveId));
  const [isListOpen, setIsListOpen] = useState(false);
  const clockText = formatClock(getRemainingSeconds(session, segment));

  function openChapter(chapter: Segment): void {
    setIsListOpen(false);
    onSeek(chapter.startSeconds * SECOND_MS);
  }

  return (
    <>
      <View className="grow justify-center gap-2">
        {segment.kind === 'work' ? (
          <WorkPanel session={session} segment={segment} clockText={clockText} />
        ) : (
          <>
            <RestCard session={session} segment={segment}>
              <PlayerClock text={clockText} color="background" />
            </RestCard>
            <Text variant="small" color="muted" className="text-center">
              {segment.easierText ?? move?.setupSteps[0]}
            </Text>
          </>
        )}
      </View>
      <PlayerToolbar>
        {hasEasierOption && <EasierToggle segment={segment} controls={controls} />}
        <PlayerTool icon={ListIcon} label={t('player.chapters')} onPress={() => setIsListOpen(true)} />
        <HowToButton exercise={segment.exercise} onOpen={() => controls.setStatus('paused')} />
      </PlayerToolbar>
      {isListOpen && (
        <Sheet title={t('player.chapters')} onClose={() => setIsListOpen(false)}>
          <ListGroup>
            {timeline
              .filter(({ kind }) => kind === 'work')
              .map((chapter) => (
                <ListRow
                  key={chapter.exercise.id}
                  title={chapter.exercise.name}
                  titleColor={chapter.exercise.id === segment.exercise.id ? 'primary' : 'text'}
                  subtitle={describeSide(chapter.exercise)}
                  value={formatClock(chapter.startSeconds)}
                  onPress={() => openChapter(chapter)}
                />
              ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}
