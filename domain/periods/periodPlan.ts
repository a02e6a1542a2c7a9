import type { Stamp } from '../actions/stamp';
import { PURPOSE_BY_STYLE, type WorkoutStyle } from '../catalog/vocabulary';
import { listUnique } from '../collections';
import type { DateKey } from '../dates';
import { findPeriodOn } from './periods';
import type { Summary } from '../member/types';
import type { DayProfile, SessionTemplate } from '../schedule/types';

const MAX_MINUTES_BY_KIND = { away: 20, lowEnergy: 15 };
const GENTLE_STYLES: WorkoutStyle[] = ['stretching', 'yoga'];
const SHORT_WALK_IDS = ['walk-5', 'walk-10', 'walk-15'];

/** Null on an ordinary or a paused date. */
export function findPeriodKind(summary: Summary, date: DateKey): DayProfile['periodKind'] {
  const period = findPeriodOn(summary, date);
  return period && period.kind !== 'pause' ? period.kind : null;
}

/** True if the period of `date` was saved after the swap or move with `stamp`, which then could not allow for it. */
export function isChoiceOlderThanPeriod(summary: Summary, stamp: Stamp, date: DateKey): boolean {
  const period = findPeriodOn(summary, date);
  return period !== undefined && period.kind !== 'pause' && stamp < period.stamp;
}

/** Both kinds plan only what she can do anywhere, since she can have a low-energy day while she is away. */
export function applyPeriodToProfile(profile: DayProfile): DayProfile {
  const { periodKind, minutesPerDay, level } = profile;
  if (!periodKind) return profile;
  return {
    ...profile,
    equipment: [],
    places: ['travel'],
    minutesPerDay: Math.min(minutesPerDay, MAX_MINUTES_BY_KIND[periodKind]),
    level: periodKind === 'lowEnergy' ? 'beginner' : level,
  };
}

/** Cardio becomes a walk, and strength becomes stretching or yoga. */
function getGentleSession(session: SessionTemplate): SessionTemplate {
  const { purpose, styles, minutes } = session;
  if (purpose === 'cardio')
    return { purpose, styles: ['walking'], bodyArea: 'fullBody', minutes, workoutIds: SHORT_WALK_IDS };
  if (purpose !== 'strength') return session;
  const mobilityStyles = styles.filter((style) => PURPOSE_BY_STYLE[style] === 'mobility');
  return {
    purpose: 'mobility',
    styles: listUnique([...mobilityStyles, ...GENTLE_STYLES]),
    bodyArea: 'fullBody',
    minutes,
  };
}

/** `profile` is the result of `applyPeriodToProfile`. A low-energy day keeps only its main session. */
export function applyPeriodToSessions(sessions: SessionTemplate[], profile: DayProfile): SessionTemplate[] {
  if (!profile.periodKind) return sessions;
  const shortened = sessions.map((session) => ({
    ...session,
    minutes: Math.min(session.minutes, profile.minutesPerDay),
  }));
  return profile.periodKind === 'away' ? shortened : shortened.slice(0, 1).map(getGentleSession);
}
