import { buildAction, parseZonedTime } from '@/dev/backend/buildAction';
import { buildOnboardingAnswers } from '@/dev/backend/onboardingAnswers';
import { applyAction as applyPreparedAction } from '@/domain/actions/applyAction';
import { createTickAction } from '@/domain/actions/payloads';
import { prepareAction } from '@/domain/actions/prepareAction';
import { addDays } from '@/domain/dates';
import { getDay } from '@/domain/schedule/dayPlan';

import { catalog as starterCatalog } from './catalog';
import { applyWithDeclaredReads } from './declaredReads';

/** A Monday. */
const JOINED_DATE = '2027-01-04';

/** The date `dayOffset` days after she joined. */
export function getDate(dayOffset) {
  return addDays(JOINED_DATE, dayOffset);
}

/** An action taken `day` days after she joined. */
export function createLocalAction(payload, { day = 0, time = '09:00', zone = 'America/New_York' } = {}) {
  return buildAction(payload, { at: parseZonedTime(`${getDate(day)}T${time}`, zone), zone });
}

/** Orders `draft` by its `at` alone, so that a test can deliver an earlier action late. */
function applyAtWallTime(member, draft, environment) {
  const action = { ...prepareAction(member, draft, environment), logicalTime: draft.at };
  return applyPreparedAction(member, action, environment);
}

/** A member who exists only in memory, driven through the domain's own actions. */
export function createLocalMember(answers = {}) {
  let state = null;
  let actionCount = 0;

  /** Applies an action on `day`, and returns the reason if it is refused. Ids rise, so later calls win ties. */
  function tryAction(payload, { actor = 'member', catalog = starterCatalog, ...moment } = {}) {
    actionCount += 1;
    const action = {
      ...createLocalAction(payload, moment),
      id: `action-${String(actionCount).padStart(6, '0')}`,
    };
    const { member, refusals } = applyWithDeclaredReads(state, [action], { catalog, actor }, applyAtWallTime);
    state = member;
    return refusals[0]?.reason;
  }

  function applyAction(payload, options) {
    const reason = tryAction(payload, options);
    if (reason) throw new Error(`${payload.type} was refused with ${reason}`);
  }

  const readDay = (day) => getDay(state, getDate(day), starterCatalog);
  const listItems = (day, type) => readDay(day).items.filter((item) => item.type === type);

  applyAction({ type: 'completeOnboarding', answers: buildOnboardingAnswers(answers) }, { time: '00:00' });

  return {
    tryAction,
    applyAction,
    readDay,
    listItems,
    /** Ticks the first item of `type` on `day`. */
    tickItem: (day, type, options) =>
      applyAction(createTickAction(getDate(day), listItems(day, type)[0], true), { day, ...options }),
    get state() {
      return state;
    },
    get summary() {
      return state.summary;
    },
  };
}
