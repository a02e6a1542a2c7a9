import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';

import { ChipGroup } from '@/components/ui/Chip';
import { ListGroup } from '@/components/ui/List';
import { Sheet } from '@/components/ui/Sheet';
import { EmptyState } from '@/components/ui/States';
import { Tag } from '@/components/ui/Tag';
import { WorkoutRow } from '@/components/workouts/WorkoutRow';
import { describeWorkoutNeeds } from '@/components/workouts/workoutText';
import type { Workout } from '@/domain/catalog/schema';
import { PLACES, type Place } from '@/domain/catalog/vocabulary';
import type { DateKey } from '@/domain/dates';
import { findProgramWorkout, listSwapOptions } from '@/domain/schedule/alternatives';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useMember } from '@/hooks/useMember';
import { useOfflineWorkout } from '@/hooks/useOfflineWorkout';
import { t } from '@/locales';

function ReadyOfflineTag({ workoutId }: { workoutId: string }) {
  return useOfflineWorkout(workoutId).isSaved && <Tag accent="done" label={t('library.savedOffline')} />;
}

interface SwapSheetProps {
  date: DateKey;
  itemId: string;
  workout: Workout;
  isShort: boolean;
  onClose: () => void;
}

export function SwapSheet({ date, itemId, workout, isShort, onClose }: SwapSheetProps) {
  const { member, catalog, dispatch } = useMember();
  const [place, setPlace] = useState<Place | null>(null);
  const options = listSwapOptions(member, date, workout, { isShort, place }, catalog);
  const programWorkout = findProgramWorkout(member, date, workout, catalog);
  const isOnline = useIsOnline();

  function swapTo(workoutId: string): void {
    onClose();
    void dispatch({ type: 'swapWorkout', date, itemId, workoutId });
  }

  return (
    <Sheet title={t(isShort ? 'program.shortTitle' : 'program.swapTitle')} onClose={onClose}>
      {!isShort && (
        <ChipGroup
          label={t('program.swapPlace')}
          options={PLACES}
          selection={place}
          getLabel={(option) => t(`terms.place.${option}`)}
          onPress={(option) => setPlace(option === place ? null : option)}
        />
      )}
      <ListGroup>
        {options.map((option) => (
          <WorkoutRow
            key={option.id}
            workout={option}
            subtitle={describeWorkoutNeeds(option)}
            onPress={() => swapTo(option.id)}
          >
            {option.id === programWorkout.id && <Tag accent="primary" label={t('program.originalWorkout')} />}
            {!isOnline && <ReadyOfflineTag workoutId={option.id} />}
          </WorkoutRow>
        ))}
      </ListGroup>
      {options.length === 0 && <EmptyState icon={SearchX} title={t('program.noOptions')} />}
    </Sheet>
  );
}
