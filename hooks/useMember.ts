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

/** The onboarded member whose screens these are. */
export function useMember() {
  const value = use(MemberContext);
  if (!value) throw new Error('useMember was called outside MemberContext');
  const { summary } = value.member;
  const updateProfile = (changes: Partial<EditableProfile>) =>
    value.dispatch({ type: 'updateProfile', changes });
  return { ...value, summary, profile: summary.profile, updateProfile };
}
