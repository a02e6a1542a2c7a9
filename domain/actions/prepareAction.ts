import { applyAction, type ActionEnvironment } from './applyAction';
import { createActionContext } from './context';
import { findActionDefinition } from './registry';
import type { Action } from './schema';
import { getLogicalTime } from './stamp';
import type { Member } from '../member/types';

/**
 * Runs once per action, on the `member` state that its author sees: on her phone, or on the server for a coach.
 * Stamps `draft` after everything in that state and in `outboxActions`, and records its state-dependent decisions.
 * Throws `ActionRefusedError` if a precondition fails.
 */
export function prepareAction(
  member: Member | null,
  draft: Action,
  environment: ActionEnvironment,
  outboxActions: Action[] = [],
): Action {
  const seenTime = Math.max(member?.summary.logicalTime ?? 0, ...outboxActions.map(getLogicalTime));
  const action = { ...draft, logicalTime: Math.max(draft.at, seenTime + 1) };
  if (!member) return action;

  const definition = findActionDefinition(action.type);
  const context = createActionContext(action, environment);
  definition?.assertPreconditions?.(member, action, context);
  return { ...action, ...definition?.resolveDecisions?.(member, action, context) };
}

/** Prepares and applies an action that is never queued, such as a coach's. */
export function applyDraftAction(
  member: Member | null,
  draft: Action,
  environment: ActionEnvironment,
): Member {
  return applyAction(member, prepareAction(member, draft, environment), environment);
}
