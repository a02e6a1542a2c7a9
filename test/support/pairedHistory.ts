import * as fc from 'fast-check';

import { buildAction, parseZonedTime } from '@/dev/backend/buildAction';
import { buildOnboardingAnswers } from '@/dev/backend/onboardingAnswers';
import { applyAction } from '@/domain/actions/applyAction';
import { prepareAction } from '@/domain/actions/prepareAction';
import { ActionRefusedError } from '@/domain/actions/refusal';
import { findActionDefinition } from '@/domain/actions/registry';
import * as activityActions from '@/domain/activity/actions';
import { GOALS, LEVELS, PREGNANCY_STATUSES } from '@/domain/catalog/vocabulary';
import { getLocalDate, HOUR_MS, MINUTE_MS } from '@/domain/dates';
import * as habitActions from '@/domain/habits/actions';
import * as healthActions from '@/domain/health/actions';
import { MINUTES_PER_DAY_OPTIONS } from '@/domain/limits';
import { ORDINARY_STATUS } from '@/domain/schedule/ordinaryEnrollment';

import { ACTION_GENERATORS } from './actionGenerators';
import { catalog } from './catalog';
import { createPicker, NoOptionError } from './randomHistory';

const ZONE = 'America/New_York';
export const HISTORY_START = parseZonedTime('2028-01-05T09:00', ZONE);

/** Logs, ticks and the habits that they refer to. One that either member's plan rules out is sent by neither. */
const LOG_TYPES = [activityActions, habitActions, healthActions]
  .flatMap(Object.values)
  .map(({ type }) => type);
const ACTION_TYPES = Object.keys(ACTION_GENERATORS).filter((type) => type !== 'completeOnboarding');

const ANSWER_ARBITRARIES = {
  pregnancyStatus: fc.constantFrom(...PREGNANCY_STATUSES),
  hasHadPostnatalCheck: fc.boolean(),
  dueDate: fc.constantFrom(null, '2028-04-01'),
  birthDate: fc.constantFrom(null, '2027-09-01', '2028-01-05'),
  hadCaesarean: fc.constantFrom(null, true, false),
  level: fc.constantFrom(...LEVELS),
  goals: fc.subarray([...GOALS], { minLength: 1, maxLength: 2 }),
  minutesPerDay: fc.constantFrom(...MINUTES_PER_DAY_OPTIONS),
};

const commonStepArbitraries = {
  // 2,400 hours outlast every program.
  elapsedHours: fc.constantFrom(...Array(8).fill(0), 3, 3, 24, 24, 24, 170, 2_400),
  choices: fc.array(fc.nat(9_999), { minLength: 5, maxLength: 5 }),
  prefersCoach: fc.boolean(),
};

const stepArbitrary = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      ...commonStepArbitraries,
      type: fc.constantFrom(...ACTION_TYPES, 'startProgram', 'tickWorkout', 'finishWorkout'),
    }),
  },
  {
    weight: 1,
    arbitrary: fc.record({
      ...commonStepArbitraries,
      type: fc.constant('updateProfile'),
      changes: fc.record(
        { ...ANSWER_ARBITRARIES, leaderboardVisible: fc.constant(true) },
        { requiredKeys: [] },
      ),
    }),
  },
);

export const pairedHistoryArbitrary = fc.noBias(
  fc.record({
    answers: fc.record(ANSWER_ARBITRARIES),
    steps: fc.array(stepArbitrary, { maxLength: 30, size: 'max' }),
  }),
);

/** Null if `member` refuses `draft`. */
function createDelivery(member, draft, actor) {
  try {
    const action = prepareAction(member, draft, { catalog, actor });
    return { action, actor, member: applyAction(member, action, { catalog, actor }) };
  } catch (error) {
    if (error instanceof ActionRefusedError) return null;
    throw error;
  }
}

/** Null if the screens of `member` offer no action of the step's type. */
function generateFields(member, { type, choices, changes }, { id: actionId, ...moment }) {
  const view = { ...moment, member, actionId, today: getLocalDate(moment), pick: createPicker(choices) };
  try {
    return { ...ACTION_GENERATORS[type](view), ...(changes && { changes }) };
  } catch (error) {
    if (error instanceof NoOptionError) return null;
    throw error;
  }
}

function removeStatus(draft) {
  if (draft.answers) return { ...draft, answers: { ...draft.answers, ...ORDINARY_STATUS } };
  return draft.changes ? { ...draft, changes: { ...draft.changes, ...ORDINARY_STATUS } } : draft;
}

/**
 * Plays one history for a `subject` of any pregnancy status, and for a `control` who sends the same actions and
 * never reports one. Returns, for each step, the actions that each sent and her state afterwards.
 */
export function simulatePairedHistory({ answers, steps }) {
  const members = { subject: null, control: null };
  const results = [];
  let at = HISTORY_START;

  function playDraft(draft, actor = 'member') {
    const subject = createDelivery(members.subject, draft, actor);
    const control = createDelivery(members.control, removeStatus(draft), actor);
    if (!subject || (!control && LOG_TYPES.includes(draft.type))) return;
    members.subject = subject.member;
    members.control = control?.member ?? members.control;
    results.push({ subject, control: control ?? { member: members.control } });
  }

  const createDraft = (payload) => ({
    ...buildAction(payload, { at, zone: ZONE }),
    id: `action-${results.length}`,
  });

  playDraft(createDraft({ type: 'completeOnboarding', answers: buildOnboardingAnswers(answers) }));
  for (const step of steps) {
    at += step.elapsedHours * HOUR_MS + MINUTE_MS;
    playDraft(createDraft({ type: 'openDay' }));
    const envelope = createDraft({ type: step.type });
    const fields = generateFields(members.subject, step, envelope);
    const actor = step.prefersCoach && findActionDefinition(step.type).isAllowedForCoach ? 'coach' : 'member';
    if (fields) playDraft({ ...envelope, ...fields }, actor);
    // Starting a pregnancy program also ends the subject's pause.
    if (step.type === 'startProgram') playDraft(createDraft({ type: 'setPaused', isPaused: false }));
  }
  return results;
}
