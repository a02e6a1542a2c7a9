import { View } from 'react-native';

import { ILLUSTRATION_ASPECT_RATIO, MAX_CONTENT_WIDTH } from '@/constants/layout';
import type { Workout } from '@/domain/catalog/schema';

import { WorkoutPoster } from './WorkoutPoster';

/** The share of a poster's width, at its left edge, that shows only its wall and floor. */
const BACKDROP_FRACTION = 0.02;

/**
 * The uncropped poster, centred in a wider frame. Each poster has its own horizon, so the frame is filled by
 * stretching the left edge of a second copy.
 */
export function WorkoutBanner({ workout, height }: { workout: Workout; height: number }) {
  const width = height * ILLUSTRATION_ASPECT_RATIO;
  const backdropScale = MAX_CONTENT_WIDTH / (width * BACKDROP_FRACTION);
  return (
    <View className="items-center overflow-hidden" style={{ height }}>
      <View
        className="absolute left-0 top-0"
        style={{ width, transformOrigin: 'left', transform: [{ scaleX: backdropScale }] }}
      >
        <WorkoutPoster workout={workout} />
      </View>
      <View style={{ width }}>
        <WorkoutPoster workout={workout} />
      </View>
    </View>
  );
}
