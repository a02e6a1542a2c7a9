import { useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/layout/Card';
import { Illustration } from '@/components/workouts/Illustration';
import { GUTTER, ILLUSTRATION_ASPECT_RATIO, MAX_CONTENT_WIDTH } from '@/constants/layout';
import type { Exercise } from '@/domain/catalog/schema';

const MIN_HEIGHT = 104;

/** Far above the panel's 1, so that free height goes to the picture until it is full width. */
const FLEX_GROW = 1_000;

/** The exercise's GIF, in the height that the rest of the player leaves free. */
export function ExercisePicture({ exercise }: { exercise: Exercise }) {
  const contentWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * GUTTER;
  const maxHeight = contentWidth / ILLUSTRATION_ASPECT_RATIO;
  return (
    <View style={{ flexGrow: FLEX_GROW, minHeight: MIN_HEIGHT, maxHeight }}>
      <View className="absolute inset-0 items-center">
        <Card className="h-full" style={{ aspectRatio: ILLUSTRATION_ASPECT_RATIO }}>
          <Illustration
            mediaId={exercise.gifId}
            label={exercise.name}
            isMirrored={exercise.side === 'left'}
          />
        </Card>
      </View>
    </View>
  );
}
