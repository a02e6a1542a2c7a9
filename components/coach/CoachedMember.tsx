import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { LiveContent } from '@/components/shell/LiveContent';
import { Screen, ScreenHeader } from '@/components/ui/Screen';
import { useCoachedMember } from '@/hooks/useCoaching';
import { MemberContext } from '@/hooks/useMember';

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
