import type { DateKey } from '../dates';
import type { Summary } from '../member/types';
import type { DayProfile, SessionTemplate } from '../schedule/types';

export function findPeriodKind(_summary: Summary, _date: DateKey): DayProfile['periodKind'] {
  return null;
}

export function applyPeriodToProfile(profile: DayProfile): DayProfile {
  return profile;
}

export function applyPeriodToSessions(sessions: SessionTemplate[], _profile: DayProfile): SessionTemplate[] {
  return sessions;
}
