import isEqual from 'fast-deep-equal/es6';
import { createContext, use } from 'react';
import { useStoreWithEqualityFn } from 'zustand/traditional';

import { ownMemberStateStore, type MemberState } from '@/stores/memberState.store';

/** The store that `useMember` reads. A coach's screens provide that of the member whom they show. */
export const MemberStoreContext = createContext(ownMemberStateStore);

/** Re-renders only when the result of `selector` changes. Results are compared deeply, so it can build objects. */
export function useMember<Value>(selector: (state: MemberState) => Value): Value {
  return useStoreWithEqualityFn(
    use(MemberStoreContext),
    (state) => {
      if (!state) throw new Error('useMember was called while MemberStoreContext holds no member');
      return selector(state);
    },
    isEqual,
  );
}
