import type { Program } from '../catalog/schema';
import type { DateKey } from '../dates';
import type { PlanProfile } from '../member/profile';
import type { DayProfile, SessionTemplate, WeekPosition } from '../schedule/types';

export function listStageSessions(_profile: DayProfile, _position: WeekPosition): SessionTemplate[] | null {
  return null;
}

export function getEnrollmentWeeks(program: Program, _profile: PlanProfile, _startDate: DateKey): number {
  return program.weeks;
}
