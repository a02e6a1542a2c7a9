import { buildOnboardingAnswers } from '@/dev/backend/onboardingAnswers';
import { applyAction, applyActions } from '@/domain/actions/applyAction';
import { createTickAction } from '@/domain/actions/payloads';
import { prepareAction } from '@/domain/actions/prepareAction';
import { getDay } from '@/domain/schedule/dayPlan';

import { catalog } from './catalog';
import { createLocalAction, getDate } from './localMember';

/** An offline device that starts from the member `initialState`, and records its actions in `outbox`. */
export function createLocalDevice(name, initialState = null, actor = 'member') {
  const environment = { catalog, actor };
  const outbox = [];
  let state = initialState;

  function dispatchAction(payload, moment) {
    const draft = { ...createLocalAction(payload, moment), id: `${name}-${outbox.length}` };
    const action = prepareAction(state, draft, environment);
    state = applyAction(state, action, environment);
    outbox.push(action);
  }

  const listItems = (day, type) =>
    getDay(state, getDate(day), catalog).items.filter((item) => item.type === type);

  return {
    outbox,
    dispatchAction,
    listItems,
    completeOnboarding: (answers, moment) =>
      dispatchAction({ type: 'completeOnboarding', answers: buildOnboardingAnswers(answers) }, moment),
    tickItem: (day, item) => dispatchAction(createTickAction(getDate(day), item, true), { day }),
    get state() {
      return state;
    },
  };
}

/** Applies a member's `actions` to `state` in order. Throws if one is refused. */
export function deliverActions(state, actions) {
  const { member, refusals } = applyActions(state, actions, { catalog, actor: 'member' });
  if (refusals.length > 0) throw new Error(`Actions were refused: ${JSON.stringify(refusals)}`);
  return member;
}
