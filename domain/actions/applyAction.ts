import type { Catalog } from '../catalog/catalog';
import { DAY_MS } from '../dates';
import { createActionContext, type ActionContext, type Actor } from './context';
import { assertValidHeldDate } from './dateRules';
import { getEarliestSyncInstant } from './deferral';
import type { ActionBehaviour } from './definition';
import { ActionRefusedError, refuseUnless, type Refusal } from './refusal';
import { findActionDefinition } from './registry';
import type { Action } from './schema';
import { getStampLogicalTime, isNewerStamp } from './stamp';
import { recordOpenedUtcOffset } from '../member/today';
import { assertToggleLimit } from '../member/toggleLimit';
import type { Member, Summary } from '../member/types';
import { awardBadges } from '../rewards/badges';
import { extendSchedule } from '../schedule/dayPlan';
import { addMissingOrdinaryEnrollment } from '../schedule/ordinaryEnrollment';
import { compactPlanHistory, deriveEnrollments } from '../schedule/planHistory';

export interface ActionEnvironment {
  catalog: Catalog;
  actor: Actor;
  /** The server's own times, which bound how far a device's clock is trusted. The phone has none. */
  serverTimes?: { now: number; accountCreatedAt: number };
}

function recordStamp(
  summary: Summary,
  { affectsOnlyMeals }: ActionBehaviour<object>,
  { actor, stamp }: ActionContext,
): Summary {
  const { logicalTime, latestCoachStamp } = summary;
  const isCoachAdjustment = actor === 'coach' && !affectsOnlyMeals;
  return {
    ...summary,
    logicalTime: Math.max(logicalTime, getStampLogicalTime(stamp)),
    latestCoachStamp: isCoachAdjustment && isNewerStamp(stamp, latestCoachStamp) ? stamp : latestCoachStamp,
  };
}

/** Applies one action, on the phone and on the server alike. Throws `ActionRefusedError` if it is refused. */
export function applyAction(member: Member | null, action: Action, environment: ActionEnvironment): Member {
  const { catalog, serverTimes } = environment;
  const definition = findActionDefinition(action.type);
  refuseUnless(definition, 'invalidAction');
  if (serverTimes) {
    refuseUnless(serverTimes.now >= getEarliestSyncInstant(action), 'clockAhead');
    refuseUnless(action.at >= serverTimes.accountCreatedAt - DAY_MS, 'beforeJoining');
  }
  assertValidHeldDate(action);
  const context = createActionContext(action, environment);
  const current = member ?? definition.createMember?.(action, context);
  refuseUnless(current, 'notOnboarded');
  const decisions =
    'resolved' in action && action.resolved ? {} : definition.resolveDecisions?.(current, action, context);

  const migratedSummary = addMissingOrdinaryEnrollment(current.summary, catalog);
  const opened = {
    ...current,
    summary: recordStamp(recordOpenedUtcOffset(migratedSummary, action), definition, context),
  };
  const updated = definition.handleAction(
    extendSchedule(opened, context.today, catalog),
    { ...action, ...decisions },
    context,
  );
  assertToggleLimit(current.summary, updated.summary);

  const summary = compactPlanHistory(deriveEnrollments(updated.summary, catalog), catalog);
  return { ...updated, summary: awardBadges(summary, catalog, action.at) };
}

/** Applies `actions` in order. A refused action is reported and blocks no other. */
export function applyActions(
  initialMember: Member | null,
  actions: Action[],
  environment: ActionEnvironment,
  applyEachAction = applyAction,
): { member: Member | null; refusals: Refusal[] } {
  let member = initialMember;
  const refusals: Refusal[] = [];
  for (const action of actions) {
    try {
      member = applyEachAction(member, action, environment);
    } catch (error) {
      if (!(error instanceof ActionRefusedError)) throw error;
      refusals.push({ actionId: action.id, reason: error.reason });
    }
  }
  return { member, refusals };
}
