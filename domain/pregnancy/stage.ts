import type { DateKey } from '../dates';
import type { Summary } from '../member/types';

export type LifeStage = 'pregnant' | 'postnatal';

export function getLifeStage({ profile: { pregnancyStatus } }: Summary, _date: DateKey): LifeStage | null {
  return pregnancyStatus === 'none' ? null : pregnancyStatus;
}
