import type { WorkoutStyle } from '@/domain/catalog/vocabulary';

import type { Figure } from '../mediaIds';

const DANCE_INSTRUCTOR: Figure = { appearanceIndex: 36, variant: 'standard' };
const INTERVAL_INSTRUCTOR: Figure = { appearanceIndex: 94, variant: 'standard' };
const STRENGTH_INSTRUCTOR: Figure = { appearanceIndex: 63, variant: 'standard' };
const YOGA_INSTRUCTOR: Figure = { appearanceIndex: 32, variant: 'standard' };
const PREGNANCY_INSTRUCTOR: Figure = { appearanceIndex: 96, variant: 'pregnant' };

/** Each instructor needs her own loop of every move in her videos, so styles that share moves share her. */
export const INSTRUCTOR_BY_STYLE: Record<WorkoutStyle, Figure> = {
  danceCardio: DANCE_INSTRUCTOR,
  walking: DANCE_INSTRUCTOR,
  kickboxing: INTERVAL_INSTRUCTOR,
  hiit: INTERVAL_INSTRUCTOR,
  tabata: INTERVAL_INSTRUCTOR,
  strength: STRENGTH_INSTRUCTOR,
  dumbbell: STRENGTH_INSTRUCTOR,
  toning: STRENGTH_INSTRUCTOR,
  sculpting: STRENGTH_INSTRUCTOR,
  yoga: YOGA_INSTRUCTOR,
  stretching: YOGA_INSTRUCTOR,
  meditation: YOGA_INSTRUCTOR,
  barre: STRENGTH_INSTRUCTOR,
  postnatal: YOGA_INSTRUCTOR,
  pregnancy: PREGNANCY_INSTRUCTOR,
};
