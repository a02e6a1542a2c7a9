import { POSTNATAL_CHECK_WEEK } from './stage';
import { getMaxRecoveryWalkMinutes } from './stageRules';
import type { LifeStage } from './types';
import { listAvailableEquipment } from '../body/equipmentAccess';
import type { BodyLimit, WorkoutPurpose, WorkoutStyle } from '../catalog/vocabulary';
import type { DayProfile, SessionTemplate } from '../schedule/types';

export interface StageWeek {
  /** The session of each training day, in order and repeating. `minutes` is its maximum. Null is a walk alone. */
  sessions: (SessionTemplate | null)[];
  /** The share of her day's minutes that the stage uses. */
  minutesRatio: number;
  maxWalkMinutes: number;
}

/** The week of pregnancy from which the plan eases a second time. */
const LATE_PREGNANCY_WEEK = 36;

/** With any of these, the last postnatal stage plans no impact session. */
const IMPACT_LIMITS: BodyLimit[] = ['noJumping', 'knees', 'lowerBack', 'pelvicFloor', 'pelvicGirdle'];

function createSession(
  style: WorkoutStyle,
  purpose: WorkoutPurpose,
  minutes: number,
  workoutIds: string[],
): SessionTemplate {
  return { purpose, styles: [style], bodyArea: 'fullBody', minutes, workoutIds };
}

/** Two weeks of teaching with short holds, three of medium holds, then long ones. */
function createPelvicFloorSession(style: 'pregnancy' | 'postnatal', programWeek: number): SessionTemplate {
  const step = 1 + Number(programWeek > 2) + Number(programWeek > 5);
  return createSession(style, 'recovery', 5, [`${style}-pelvic-floor-${step}`]);
}

function hasDumbbells(profile: DayProfile): boolean {
  return listAvailableEquipment(profile).includes('dumbbells');
}

function isTrainingWithWeights(profile: DayProfile): boolean {
  return profile.level !== 'beginner' && hasDumbbells(profile);
}

function getEarlyPregnancyWeek({ kind }: LifeStage, profile: DayProfile, programWeek: number): StageWeek {
  const isFirstTrimester = kind === 'firstTrimester';
  const strength = isTrainingWithWeights(profile)
    ? createSession('pregnancy', 'strength', isFirstTrimester ? 20 : 25, [
        'squat-and-row',
        'hinge-and-press',
        'keep-your-strength',
        'lighter-weights',
        'lift-and-breathe',
        'strong-for-two',
      ])
    : createSession('pregnancy', 'strength', isFirstTrimester ? 15 : 20, [
        'bump-friendly-morning',
        'light-legs',
        'arms-for-cuddles',
        'steady-hips',
        'strength-for-every-day',
        'steady-and-strong',
      ]);
  const pelvicFloor = createPelvicFloorSession('pregnancy', programWeek);
  const mobility = createSession('pregnancy', 'mobility', isFirstTrimester ? 10 : 20, [
    'room-to-breathe',
    'back-comfort',
    'prenatal-flow',
  ]);
  return {
    sessions: [strength, pelvicFloor, strength, null, mobility, pelvicFloor, null],
    minutesRatio: 1,
    maxWalkMinutes: isFirstTrimester ? 45 : 60,
  };
}

function getThirdTrimesterWeek({ week }: LifeStage, profile: DayProfile, programWeek: number): StageWeek {
  const isLate = week >= LATE_PREGNANCY_WEEK;
  const strengthIds = isTrainingWithWeights(profile)
    ? ['light-and-short', 'lighter-weights']
    : ['supported-strength', 'chair-and-wall'];
  const strength = createSession('pregnancy', 'strength', isLate ? 10 : 15, strengthIds);
  const pelvicFloor = createPelvicFloorSession('pregnancy', programWeek);
  const mobility = createSession('pregnancy', 'mobility', 10, [
    'room-to-breathe',
    isLate ? 'sway-and-soften' : 'back-comfort',
  ]);
  return isLate
    ? {
        sessions: [strength, pelvicFloor, mobility, null, pelvicFloor, mobility, null],
        minutesRatio: 0.6,
        maxWalkMinutes: 25,
      }
    : {
        sessions: [strength, pelvicFloor, mobility, strength, null, pelvicFloor, null],
        minutesRatio: 0.8,
        maxWalkMinutes: 40,
      };
}

function getEarlyRecoveryWeek({ week }: LifeStage, programWeek: number): StageWeek {
  const pelvicFloor = createPelvicFloorSession('postnatal', programWeek);
  const breathing = createSession('postnatal', 'recovery', 5, ['rest-and-breathe']);
  const posture = createSession('postnatal', 'mobility', 5, ['tall-and-easy']);
  return week === 0
    ? { sessions: [pelvicFloor, breathing], minutesRatio: 1, maxWalkMinutes: 0 }
    : {
        sessions: [pelvicFloor, posture, pelvicFloor, breathing],
        minutesRatio: 1,
        maxWalkMinutes: getMaxRecoveryWalkMinutes(week),
      };
}

function getMobilityWeek({ week }: LifeStage, programWeek: number): StageWeek {
  const pelvicFloor = createPelvicFloorSession('postnatal', programWeek);
  const posture = createSession('postnatal', 'mobility', 10, ['tall-and-easy', 'feeding-time-shoulders']);
  const core = createSession('postnatal', 'recovery', 10, ['first-breaths', 'reconnect-your-core']);
  return {
    sessions: [pelvicFloor, posture, core],
    minutesRatio: 1,
    maxWalkMinutes: getMaxRecoveryWalkMinutes(week),
  };
}

const POSTNATAL_STRENGTH = createSession('postnatal', 'strength', 20, [
  'nap-time-movement',
  'gentle-hips',
  'finding-your-feet',
  'core-the-next-step',
  'rebuild-your-strength',
  'strong-enough-to-carry',
]);
const POSTNATAL_MOBILITY = createSession('postnatal', 'mobility', 10, [
  'tall-and-easy',
  'feeding-time-shoulders',
]);

/** For its first two weeks, sessions are short and use no weights. Walks grow by 5 minutes a week. */
function getStrengthWeek({ week }: LifeStage, profile: DayProfile, programWeek: number): StageWeek {
  const stageWeekCount = week - POSTNATAL_CHECK_WEEK + 1;
  const isIntroductory = stageWeekCount <= 2;
  const bodyweight = isIntroductory ? { ...POSTNATAL_STRENGTH, minutes: 10 } : POSTNATAL_STRENGTH;
  const weights =
    isTrainingWithWeights(profile) && !isIntroductory
      ? createSession('postnatal', 'strength', 15, ['light-weights-again'])
      : bodyweight;
  const pelvicFloor = createPelvicFloorSession('postnatal', programWeek);
  return {
    sessions: [bodyweight, pelvicFloor, weights, null, POSTNATAL_MOBILITY, pelvicFloor, null],
    minutesRatio: 1,
    maxWalkMinutes: Math.min(40, 15 + 5 * stageWeekCount),
  };
}

function getTransitionWeek(profile: DayProfile, programWeek: number): StageWeek {
  const pelvicFloor = createPelvicFloorSession('postnatal', programWeek);
  const bodyweight = createSession('postnatal', 'strength', 20, ['back-to-the-floor', 'ready-for-more']);
  const weights = hasDumbbells(profile)
    ? createSession('postnatal', 'strength', 20, ['ready-to-lift'])
    : POSTNATAL_STRENGTH;
  const impact = profile.limits.some((limit) => IMPACT_LIMITS.includes(limit))
    ? pelvicFloor
    : createSession('postnatal', 'cardio', 10, ['spring-in-your-step']);
  return {
    sessions: [bodyweight, impact, weights, pelvicFloor, POSTNATAL_MOBILITY, null, pelvicFloor],
    minutesRatio: 1,
    maxWalkMinutes: 45,
  };
}

/** She is never asked why she left, so the first six weeks hold only moves that are allowed after a caesarean. */
function getGentleWeek({ week }: LifeStage): StageWeek {
  const isEarly = week < POSTNATAL_CHECK_WEEK;
  const breathingIds = isEarly
    ? ['quiet-breathing']
    : ['quiet-breathing', 'five-quiet-minutes', 'breathe-and-sway'];
  const postureIds = isEarly ? ['soft-shoulders'] : ['soft-shoulders', 'desk-break', 'morning-stretch'];
  const minutes = isEarly ? 5 : 10;
  return {
    sessions: [
      createSession('meditation', 'recovery', minutes, breathingIds),
      createSession('stretching', 'mobility', minutes, postureIds),
    ],
    minutesRatio: 1,
    maxWalkMinutes: week === 0 ? 0 : getMaxRecoveryWalkMinutes(week),
  };
}

export function getStageWeek(stage: LifeStage, profile: DayProfile, programWeek: number): StageWeek {
  switch (stage.kind) {
    case 'firstTrimester':
    case 'secondTrimester':
      return getEarlyPregnancyWeek(stage, profile, programWeek);
    case 'thirdTrimester':
      return getThirdTrimesterWeek(stage, profile, programWeek);
    case 'postnatalRest':
      return { sessions: [null], minutesRatio: 1, maxWalkMinutes: 0 };
    case 'postnatalEarly':
      return getEarlyRecoveryWeek(stage, programWeek);
    case 'postnatalMobility':
      return getMobilityWeek(stage, programWeek);
    case 'postnatalStrength':
      return getStrengthWeek(stage, profile, programWeek);
    case 'postnatalTransition':
      return getTransitionWeek(profile, programWeek);
    case 'gentlePlan':
      return getGentleWeek(stage);
  }
}
