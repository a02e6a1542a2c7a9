import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { createStore } from 'zustand';

import { RemoteContent } from '@/components/shell/RemoteContent';
import { Screen, ScreenHeader } from '@/components/ui/layout/Screen';
import { useCoachedMember } from '@/hooks/coach/useCoaching';
import { MemberStoreContext } from '@/hooks/member/useMember';
import type { MemberState } from '@/stores/memberState.store';

function MemberStoreProvider({ state, children }: { state: MemberState; children: ReactNode }) {
  const [store] = useState(() => createStore<MemberState | null>(() => state));
  useEffect(() => store.setState(state, true), [store, state]);
  return <MemberStoreContext value={store}>{children}</MemberStoreContext>;
}

/** Loads the member in the route's `id`, and provides her to `children`. */
export function CoachedMember({ children }: { children: ReactNode }) {
  const remote = useCoachedMember(useLocalSearchParams<{ id: string }>().id);
  if (remote.data) return <MemberStoreProvider state={remote.data}>{children}</MemberStoreProvider>;
  return (
    <Screen header={<ScreenHeader />}>
      <RemoteContent remote={remote}>{() => null}</RemoteContent>
    </Screen>
  );
}
