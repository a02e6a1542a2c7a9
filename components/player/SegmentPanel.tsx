import { useState } from 'react';
import { View } from 'react-native';

import { SetSheet } from '@/components/sets/SetSheet';
import { Text } from '@/components/ui/display/Text';
import { SECOND_MS } from '@/domain/dates';
import { extendRest, getRemainingSeconds, type PlayerSession } from '@/domain/player/session';
import { changeSetValues, isAwaitingConfirmation } from '@/domain/player/sessionSets';
import { getSetValues, type PlannedSet } from '@/domain/player/setEntries';
import type { LoggedSet } from '@/domain/sets/types';
import type { PlaybackControls } from '@/types/playback';

import { RestCard } from './RestCard';
import { RestPanel } from './RestPanel';
import { RestSets } from './RestSets';
import { getCounterText } from './segmentText';
import { SegmentTitle } from './SegmentTitle';
import { SetNotes } from './SetNotes';
import { SetPanel } from './SetPanel';
import type { ShownSegment } from './useShownSegment';
import { WorkPanel } from './WorkPanel';

interface SegmentPanelProps {
  session: PlayerSession;
  segment: ShownSegment;
  /** The set of the segment before `segment`. */
  previousSet: PlannedSet | undefined;
  controls: PlaybackControls;
  onSkip: () => void;
  onReplace: (moveId: string) => void;
}

/** The GIF player's content below its picture: a rest, a set that awaits her confirmation or a running exercise. */
export function SegmentPanel({
  session,
  segment,
  previousSet,
  controls,
  onSkip,
  onReplace,
}: SegmentPanelProps) {
  // Held here, so that the sheet stays open when the rest ends.
  const [editedSet, setEditedSet] = useState<PlannedSet>();
  const { kind, set } = segment;
  const { setEntries } = session;
  const remainingSeconds = getRemainingSeconds(session, segment);
  const isAwaiting = isAwaitingConfirmation(session, segment);
  const isRunning = kind === 'work' && !isAwaiting;

  function saveValues(changedSet: PlannedSet, values: LoggedSet): void {
    controls.update((current) => changeSetValues(current, changedSet, values));
    setEditedSet(undefined);
  }

  return (
    <View className="grow justify-center gap-2">
      {kind !== 'work' && (
        <RestCard session={session} segment={segment}>
          <RestPanel
            durationSeconds={segment.durationSeconds}
            remainingSeconds={remainingSeconds}
            endsAt={
              session.status === 'playing'
                ? session.updatedAt + Math.round(remainingSeconds * SECOND_MS)
                : null
            }
            onExtend={() => controls.update(extendRest)}
            onSkip={onSkip}
          />
        </RestCard>
      )}
      {kind === 'rest' && (
        <RestSets previousSet={previousSet} nextSet={set} entries={setEntries} onEdit={setEditedSet} />
      )}
      {isRunning && (
        <WorkPanel session={session} segment={segment} clockText={getCounterText(session, segment)} />
      )}
      {isAwaiting && set && (
        <>
          <SegmentTitle session={session} segment={segment} />
          {segment.easierText && (
            <Text color="muted" className="text-center">
              {segment.easierText}
            </Text>
          )}
          <SetPanel
            set={set}
            values={getSetValues(setEntries, set)}
            onChange={(values) => saveValues(set, values)}
            onEdit={() => setEditedSet(set)}
          />
        </>
      )}
      {set && !isRunning && <SetNotes set={set} onReplace={onReplace} />}
      {editedSet && (
        <SetSheet
          move={editedSet.move}
          measure={editedSet.measure}
          setNumber={editedSet.number}
          initialSet={getSetValues(setEntries, editedSet)}
          onSave={(values) => saveValues(editedSet, values)}
          onClose={() => setEditedSet(undefined)}
        />
      )}
    </View>
  );
}
