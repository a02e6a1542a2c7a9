import { POSTNATAL_CHECK_WEEK } from './stage';
import type { DayProfile } from '../schedule/types';

const FULL_TERM_WEEK = 37;

export type StagePrompt = 'recordBirth' | 'recordCheck' | 'addBirthDate' | 'addDueDate' | 'chooseProgram';

/** The steps that would move her plan on from its stage on `profile.date`, the likeliest first. */
export function listStagePrompts({
  stage,
  dueDate,
  birthDate,
  hasHadPostnatalCheck,
}: DayProfile): StagePrompt[] {
  switch (stage?.kind) {
    case 'thirdTrimester':
      if (dueDate === null) return ['addDueDate'];
      return stage.week >= FULL_TERM_WEEK ? ['recordBirth'] : [];
    case 'postnatalEarly':
    case 'postnatalMobility':
      if (birthDate === null) return ['addBirthDate', 'recordCheck'];
      return !hasHadPostnatalCheck && stage.week >= POSTNATAL_CHECK_WEEK ? ['recordCheck'] : [];
    case 'postnatalTransition':
      return ['chooseProgram'];
    default:
      return [];
  }
}

/** True if her plan is waiting for her to record the birth or her check. The other prompts are optional. */
export function hasDueStagePrompt(profile: DayProfile): boolean {
  const prompts = listStagePrompts(profile);
  const isCheckDue = profile.stage !== null && profile.stage.week >= POSTNATAL_CHECK_WEEK;
  return prompts.includes('recordBirth') || (isCheckDue && prompts.includes('recordCheck'));
}
