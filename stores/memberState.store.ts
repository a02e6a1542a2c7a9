import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';

import type { Actor } from '@/domain/actions/context';
import type { Catalog } from '@/domain/catalog/catalog';
import type { DateKey, Moment } from '@/domain/dates';
import type { EditableProfile, Profile } from '@/domain/member/profile';
import { getFirstOpenDate, getToday } from '@/domain/member/today';
import type { Member, Summary } from '@/domain/member/types';

import { useCatalogStore } from './catalog.store';
import { useDeviceStore } from './device.store';
import { dispatchAction, useMemberStore } from './member.store';

/** An onboarded member, with what a screen needs to show and change her. */
export interface MemberState {
  member: Member;
  summary: Summary;
  profile: Profile;
  catalog: Catalog;
  today: DateKey;
  /** Yesterday until 03:00, and then today. Streaks and habit strength are read as of this date. */
  firstOpenDate: DateKey;
  /** Who `dispatch` acts as: she herself, or her coach. */
  actor: Actor;
  dispatch: typeof dispatchAction;
}

export function createMemberState(
  fields: Pick<MemberState, 'member' | 'catalog' | 'actor' | 'dispatch'>,
  now: Omit<Moment, 'zone'>,
): MemberState {
  const { summary } = fields.member;
  return {
    ...fields,
    summary,
    profile: summary.profile,
    today: getToday(summary, now),
    firstOpenDate: getFirstOpenDate(summary, now),
  };
}

function deriveOwnMemberState(): MemberState | null {
  const { member } = useMemberStore.getState();
  const { catalog } = useCatalogStore.getState();
  if (!member || !catalog) return null;
  return createMemberState(
    { member, catalog, actor: 'member', dispatch: dispatchAction },
    useDeviceStore.getState(),
  );
}

/** Derived from the member, catalogue and device stores. Null unless an onboarded member is signed in. */
export const ownMemberStateStore = createStore(deriveOwnMemberState);

function refreshOwnMemberState(): void {
  const state = deriveOwnMemberState();
  if (!shallow(state, ownMemberStateStore.getState())) ownMemberStateStore.setState(state, true);
}

useMemberStore.subscribe(refreshOwnMemberState);
useCatalogStore.subscribe(refreshOwnMemberState);
useDeviceStore.subscribe(refreshOwnMemberState);

export function updateOwnProfile(changes: Partial<EditableProfile>): Promise<boolean> {
  return dispatchAction({ type: 'updateProfile', changes });
}
