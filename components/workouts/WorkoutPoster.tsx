import type { Workout } from '@/domain/catalog/schema';
import { useAdaptedWorkout } from '@/hooks/member/useMovePreferences';

import { Illustration } from './Illustration';

/** The poster of `workout`, or that of the replacement if its move is replaced for her. */
export function WorkoutPoster({ workout, width }: { workout: Workout; width?: number }) {
  const { posterId } = useAdaptedWorkout(workout);
  return <Illustration mediaId={posterId} width={width} />;
}
