import { getDayProfile } from '@/domain/schedule/dayProfile';

import { createLocalMember, getDate } from './localMember';

/** The first day's profile of a member who onboarded with `answers`. */
export function buildFirstDayProfile(answers = {}) {
  return getDayProfile(createLocalMember(answers).summary, getDate(0));
}

export function buildMovePreferences(answers = {}, chosenReplacements = {}) {
  return { profile: buildFirstDayProfile(answers), chosenReplacements };
}
