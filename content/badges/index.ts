import type { Badge } from '@/domain/catalog/schema';
import { BADGE_RULES, type BadgeRule } from '@/domain/catalog/vocabulary';

import { comebackBadges } from './definitions/comebacks';
import { habitStrengthBadges } from './definitions/habitStrength';
import { mealBadges } from './definitions/meals';
import { meditationBadges } from './definitions/meditations';
import { minuteBadges } from './definitions/minutes';
import { programBadges } from './definitions/programs';
import { recordBadges } from './definitions/records';
import { setBadges } from './definitions/sets';
import { streakBadges } from './definitions/streak';
import { varietyBadges } from './definitions/variety';
import { workoutBadges } from './definitions/workouts';
import { drawMedal } from './medals';
import { createSvg } from './svg';
import type { BadgeDefinition } from './types';

const DEFINITIONS_BY_RULE: Record<BadgeRule, BadgeDefinition[]> = {
  workouts: workoutBadges,
  streak: streakBadges,
  minutes: minuteBadges,
  variety: varietyBadges,
  habitStrength: habitStrengthBadges,
  meditations: meditationBadges,
  meals: mealBadges,
  programs: programBadges,
  comebacks: comebackBadges,
  records: recordBadges,
  sets: setBadges,
};

/** In the order of `BADGE_RULES`, then by ascending threshold. */
export const badges: Badge[] = BADGE_RULES.flatMap((rule) =>
  DEFINITIONS_BY_RULE[rule].map(({ illustration, ...definition }) => ({
    ...definition,
    rule,
    artworkSvg: createSvg([...drawMedal(rule), ...illustration]),
  })),
);
