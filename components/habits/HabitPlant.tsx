import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { HabitStage } from '@/domain/habits/insights';

import { drawPlant, PLANT_VIEW_BOXES } from './plant/drawPlant';

interface HabitPlantProps {
  habitId: string;
  stage: HabitStage;
  size: number;
}

/** Hidden from screen readers, so the caller must also show `stage` as text. */
export const HabitPlant = memo(function HabitPlant({ habitId, stage, size }: HabitPlantProps) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={PLANT_VIEW_BOXES[stage]}>
      {drawPlant(habitId, stage).map((shape, index) => (
        <Path key={`${stage}-${index}`} strokeLinecap="round" {...shape} />
      ))}
    </Svg>
  );
});
