import { useMemo } from 'react';
import { View } from 'react-native';

import { TransitionView } from '@/components/ui/motion/TransitionView';

import { DAYLILY_LAYERS, VIEW_BOX_SIZE } from './daylilyLayers';

/** The closed flower is enlarged, and lowered by `offset` view box units, so that it fills the circle. */
const CLOSED_FLOWER = { scale: 1.25, offset: 42 };

interface DaylilyProps {
  /** From 0, a bud, to 1, the brand mark. */
  progress: number;
  size: number;
  durationMs: number;
}

function getRangeProgress(progress: number, [start, end]: [number, number]): number {
  return Math.min(1, Math.max(0, (progress - start) / (end - start)));
}

/** The artwork is static. A change of `progress` alters only the transform and opacity of each layer. */
export function Daylily({ progress, size, durationMs }: DaylilyProps) {
  const closedKeyframe = useMemo(() => {
    const { scale, offset } = CLOSED_FLOWER;
    return { scaleX: scale, scaleY: scale, translateY: (offset * size) / VIEW_BOX_SIZE };
  }, [size]);

  return (
    <View aria-hidden className="overflow-hidden rounded-full" style={{ width: size, height: size }}>
      <TransitionView progress={progress} from={closedKeyframe} durationMs={durationMs}>
        {DAYLILY_LAYERS.map(({ artwork, from, to, range }, index) => (
          <TransitionView
            key={index}
            progress={range ? getRangeProgress(progress, range) : progress}
            from={from}
            to={to}
            durationMs={durationMs}
          >
            {artwork}
          </TransitionView>
        ))}
      </TransitionView>
    </View>
  );
}
