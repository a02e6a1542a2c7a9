import type { WorkoutStyle } from '../catalog/vocabulary';
import type { Summary } from '../member/types';

/** The neutral program that she gets on leaving a pregnancy or postnatal plan. No ranking offers it. */
export const GENTLE_PROGRAM_ID = 'gentle-days';

export function isOnGentlePlan({ enrollment }: Summary): boolean {
  return enrollment.programId === GENTLE_PROGRAM_ID;
}

export function isPerinatalStyle(style: WorkoutStyle | null): boolean {
  return style === 'pregnancy' || style === 'postnatal';
}

/** True from when she leaves a pregnancy or postnatal plan, on any later program, until she reports a status again. */
export function shouldHidePerinatalContent({ profile, hasLeftPerinatalPlan }: Summary): boolean {
  return hasLeftPerinatalPlan && profile.pregnancyStatus === 'none';
}

/** True if no screen names a workout of `style` to her unless she filters the library by it. */
export function isStyleHidden(style: WorkoutStyle | null, summary: Summary): boolean {
  return isPerinatalStyle(style) && shouldHidePerinatalContent(summary);
}

/** False for a pregnancy or gentle plan, since the app cannot know what has happened at its end. */
export function isPlanEndCelebrated(summary: Summary): boolean {
  return summary.profile.pregnancyStatus !== 'pregnant' && !isOnGentlePlan(summary);
}
