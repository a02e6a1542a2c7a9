import ListIcon from 'lucide-react-native/icons/list';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/controls/Button';
import { ListGroup, ListRow } from '@/components/ui/layout/List';
import { Sheet } from '@/components/ui/feedback/Sheet';
import { Text } from '@/components/ui/display/Text';
import { describeSide } from '@/components/workouts/workoutText';
import { SECOND_MS } from '@/domain/dates';
import type { PlayerSession } from '@/domain/player/session';
import type { Segment } from '@/domain/player/timeline';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';
import { formatClock } from '@/locales/format';

import { HowToButton } from './HowToButton';
import { getCurrentCue } from './segmentText';
import { SegmentTitle } from './SegmentTitle';

interface ChapterPanelProps {
  session: PlayerSession;
  timeline: Segment[];
  segment: Segment;
  onSeek: (positionMs: number) => void;
  onPause: () => void;
}

export function ChapterPanel({ session, timeline, segment, onSeek, onPause }: ChapterPanelProps) {
  const move = useMember(({ catalog }) => catalog.moves.find(segment.exercise.moveId));
  const [isListOpen, setIsListOpen] = useState(false);

  function openChapter(chapter: Segment): void {
    setIsListOpen(false);
    onSeek(chapter.startSeconds * SECOND_MS);
  }

  return (
    <>
      <View className="grow justify-center gap-3">
        <SegmentTitle kind={segment.kind} exercise={segment.exercise} />
        <Text color="muted" className="min-h-12 text-center">
          {segment.kind === 'work' ? getCurrentCue(session, segment, move) : move?.setupSteps[0]}
        </Text>
      </View>
      <View className="flex-row flex-wrap justify-center gap-2">
        <Button
          variant="neutral"
          size="compact"
          icon={ListIcon}
          label={t('player.chapters')}
          onPress={() => setIsListOpen(true)}
        />
        <HowToButton exercise={segment.exercise} onOpen={onPause} />
      </View>
      {isListOpen && (
        <Sheet title={t('player.chapters')} onClose={() => setIsListOpen(false)}>
          <ListGroup>
            {timeline
              .filter(({ kind }) => kind === 'work')
              .map((chapter) => (
                <ListRow
                  key={chapter.exercise.id}
                  title={chapter.exercise.name}
                  titleColor={chapter.exercise === segment.exercise ? 'primary' : 'text'}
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
