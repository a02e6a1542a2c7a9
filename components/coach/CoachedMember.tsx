import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { LiveContent } from '@/components/shell/LiveContent';
import { Screen, ScreenHeader } from '@/components/ui/layout/Screen';
import { useCoachedMember } from '@/hooks/coach/useCoaching';
import { MemberContext } from '@/hooks/member/useMember';

/** Loads the member in the route's `id`, and provides her to `children`. */
export function CoachedMember({ children }: { children: ReactNode }) {
  const live = useCoachedMember(useLocalSearchParams<{ id: string }>().id);
  if (live.data) return <MemberContext value={live.data}>{children}</MemberContext>;
  return (
    <Screen header={<ScreenHeader />}>
      <LiveContent live={live}>{() => null}</LiveContent>
    </Screen>
  );
}
