import { createContext, use } from 'react';

import type { Catalog } from '@/domain/catalog/catalog';
import type { DateKey } from '@/domain/dates';
import type { EditableProfile } from '@/domain/member/profile';
import type { Member } from '@/domain/member/types';
import type { dispatchAction } from '@/stores/member.store';

export interface MemberContextValue {
  member: Member;
  catalog: Catalog;
  today: DateKey;
  dispatch: typeof dispatchAction;
}

export const MemberContext = createContext<MemberContextValue | null>(null);

/** Where this is provided, `useMember` returns its value, which follows `MemberContext` by one frame. */
export const DeferredMemberContext = createContext<MemberContextValue | null>(null);

function toMemberView(value: MemberContextValue | null) {
  if (!value) throw new Error('A member hook was called outside MemberContext');
  const { summary } = value.member;
  const updateProfile = (changes: Partial<EditableProfile>) =>
    value.dispatch({ type: 'updateProfile', changes });
  return { ...value, summary, profile: summary.profile, updateProfile };
}

/** The onboarded member whose screens these are. */
export function useMember() {
  return toMemberView(use(DeferredMemberContext) ?? use(MemberContext));
}

/** Like `useMember`, but never deferred. It is for what must change in the same frame as her tap. */
export function useLatestMember() {
  return toMemberView(use(MemberContext));
}
