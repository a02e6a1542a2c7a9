import type { DateKey } from '../dates';
import { getLifeStage } from './stage';
import type { LifeStage } from './types';
import type { Summary } from '../member/types';
import { getDayProfile } from '../schedule/dayProfile';

const RECOVERY_STAGE_KINDS: LifeStage['kind'][] = [
  'postnatalRest',
  'postnatalEarly',
  'postnatalMobility',
  'gentlePlan',
];

/** True on the gentle plan, and from a birth until her strength stage, even if she recorded the birth after `date`. */
export function isRecoveringOn(summary: Summary, date: DateKey): boolean {
  const { birthDate } = summary.profile;
  const stage =
    birthDate && birthDate <= date ? getLifeStage(summary, date) : getDayProfile(summary, date).stage;
  return stage !== null && RECOVERY_STAGE_KINDS.includes(stage.kind);
}
