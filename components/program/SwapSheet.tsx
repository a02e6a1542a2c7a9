import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';

import { ChipGroup } from '@/components/ui/controls/Chip';
import { Tag } from '@/components/ui/display/Tag';
import { Sheet } from '@/components/ui/feedback/Sheet';
import { EmptyState } from '@/components/ui/feedback/States';
import { ListGroup } from '@/components/ui/layout/List';
import { WorkoutRow } from '@/components/workouts/WorkoutRow';
import { describeWorkoutNeeds } from '@/components/workouts/workoutText';
import { PLACES, type Place } from '@/domain/catalog/vocabulary';
import { listSwapOptions, type SwapTarget } from '@/domain/schedule/alternatives';
import { useOfflineWorkout } from '@/hooks/media/useOfflineWorkout';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';
import { useDeviceStore } from '@/stores/device.store';

function ReadyOfflineTag({ workoutId }: { workoutId: string }) {
  return useOfflineWorkout(workoutId).isSaved && <Tag accent="done" label={t('library.savedOffline')} />;
}

interface SwapSheetProps {
  target: SwapTarget;
  isShort: boolean;
  onClose: () => void;
}

export function SwapSheet({ target, isShort, onClose }: SwapSheetProps) {
  const catalog = useMember((state) => state.catalog);
  const dispatch = useMember((state) => state.dispatch);
  const [place, setPlace] = useState<Place | null>(null);
  const options = useMember(({ member }) => listSwapOptions(member, target, { isShort, place }, catalog));
  const isOnline = useDeviceStore((device) => device.isOnline);

  function swapTo(workoutId: string): void {
    onClose();
    void dispatch({ type: 'swapWorkout', date: target.date, itemId: target.itemId, workoutId });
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
        {options.map(({ workout, isProgramWorkout }) => (
          <WorkoutRow
            key={workout.id}
            date={target.date}
            workout={workout}
            subtitle={describeWorkoutNeeds(workout)}
            onPress={() => swapTo(workout.id)}
          >
            {isProgramWorkout && <Tag accent="primary" label={t('program.originalWorkout')} />}
            {!isOnline && <ReadyOfflineTag workoutId={workout.id} />}
          </WorkoutRow>
        ))}
      </ListGroup>
      {options.length === 0 && <EmptyState icon={SearchX} title={t('program.noOptions')} />}
    </Sheet>
  );
}
