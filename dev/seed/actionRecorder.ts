import { applyAction } from '@/domain/actions/applyAction';
import type { Action, ActionPayload } from '@/domain/actions/schema';
import type { Catalog } from '@/domain/catalog/catalog';
import { MINUTE_MS, SECOND_MS, type DateKey } from '@/domain/dates';
import type { Member } from '@/domain/member/types';

import { buildAction, parseZonedTime } from '../backend/buildAction';

/** Applies actions to a member in memory on a simulated clock, and records them with sequential ids. */
export function createActionRecorder(catalog: Catalog, zone: string, idPrefix: string) {
  const actions: Action[] = [];
  let member: Member | null = null;
  let now = 0;
  let idCount = 0;

  function createId(): string {
    idCount += 1;
    return `${idPrefix}-${String(idCount).padStart(6, '0')}`;
  }

  return {
    actions,
    createId,

    getNow: () => now,

    getMember(): Member {
      if (!member) throw new Error('getMember was called before completeOnboarding was recorded.');
      return member;
    },

    /** Does nothing if the clock is already past `localTime` (HH:mm) on `date`. */
    advanceClockTo(date: DateKey, localTime: string): void {
      now = Math.max(now, parseZonedTime(`${date}T${localTime}`, zone));
    },

    advanceClockBy(minutes: number): void {
      now += minutes * MINUTE_MS;
    },

    /** Throws `ActionRefusedError` if the domain refuses `payload`. */
    recordAction(payload: ActionPayload): void {
      const action = { ...buildAction(payload, { at: now, zone }), id: createId() };
      member = applyAction(member, action, { catalog, actor: 'member' });
      actions.push(action);
      now += SECOND_MS;
    },
  };
}

export type ActionRecorder = ReturnType<typeof createActionRecorder>;
