import type { Catalog } from '../catalog/catalog';
import { sumBy } from '../collections';
import { DAY_MS, getLocalDate } from '../dates';
import type { Actor } from './context';
import { MAX_TOGGLE_EVENTS } from '../limits';
import { assertValidHeldDate } from './dateRules';
import { getEarliestSyncInstant } from './deferral';
import { recordOpenedUtcOffset } from '../member/today';
import type { Member, Summary } from '../member/types';
import { awardBadges } from '../rewards/badges';
import { extendSchedule, replanIfDisallowed } from '../schedule/dayPlan';
import { getEnrollmentState } from '../schedule/enrollment';
import { getLatestOpenedDate } from '../schedule/horizon';
import { ActionRefusedError, refuseUnless, type Refusal } from './refusal';
import { findActionDefinition } from './registry';
import type { Action } from './schema';
import { createStamp } from './stamp';

export interface ActionEnvironment {
  catalog: Catalog;
  actor: Actor;
  /** The server's own times, which bound how far a device's clock is trusted. The phone has none. */
  serverTimes?: { now: number; accountCreatedAt: number };
}

function countToggleEvents({ pauseEvents, habits }: Summary): number {
  return pauseEvents.length + sumBy(habits, (habit) => habit.events.length);
}

/** Applies one action, on the phone and on the server alike. Throws `ActionRefusedError` if it is refused. */
export function applyAction(member: Member | null, action: Action, environment: ActionEnvironment): Member {
  const { catalog, actor, serverTimes } = environment;
  const definition = findActionDefinition(action.type);
  refuseUnless(definition, 'invalidAction');
  if (serverTimes) {
    refuseUnless(serverTimes.now >= getEarliestSyncInstant(action), 'clockAhead');
    refuseUnless(action.at >= serverTimes.accountCreatedAt - DAY_MS, 'beforeJoining');
  }
  assertValidHeldDate(action);
  const context = { catalog, actor, today: getLocalDate(action), stamp: createStamp(action) };
  const current = member ?? definition.createMember?.(action, context);
  refuseUnless(current, 'notOnboarded');
  const opened = { ...current, summary: recordOpenedUtcOffset(current.summary, action) };

  const handled = definition.handleAction(extendSchedule(opened, context.today, catalog), action, context);
  const updated = definition.canReopenItems?.(action, current.summary)
    ? replanIfDisallowed(handled, context.today, catalog)
    : handled;
  refuseUnless(countToggleEvents(updated.summary) <= MAX_TOGGLE_EVENTS, 'limitReached');

  const state = getEnrollmentState(updated.summary, getLatestOpenedDate(updated.summary));
  const adjustedByCoach = updated.summary.enrollment.adjustedByCoach || actor === 'coach';
  const summary = {
    ...updated.summary,
    enrollment: { ...updated.summary.enrollment, state, adjustedByCoach },
  };
  return { ...updated, summary: awardBadges(summary, catalog, action.at) };
}

/** Applies `actions` in order. A refused action is reported and blocks no other. */
export function applyActions(
  initialMember: Member | null,
  actions: Action[],
  environment: ActionEnvironment,
): { member: Member | null; refusals: Refusal[] } {
  let member = initialMember;
  const refusals: Refusal[] = [];
  for (const action of actions) {
    try {
      member = applyAction(member, action, environment);
    } catch (error) {
      if (!(error instanceof ActionRefusedError)) throw error;
      refusals.push({ actionId: action.id, reason: error.reason });
    }
  }
  return { member, refusals };
}
