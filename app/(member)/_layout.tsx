import { Stack } from 'expo-router';
import { useMemo } from 'react';

import { MemberEffects } from '@/components/shell/MemberEffects';
import { AfterFirstDraw } from '@/components/ui/layout/FirstDraw';
import { getToday } from '@/domain/member/today';
import { MemberContext } from '@/hooks/member/useMember';
import { useCatalogStore } from '@/stores/catalog.store';
import { useDeviceStore } from '@/stores/device.store';
import { dispatchAction, useMemberStore } from '@/stores/member.store';

// Created once, so that an action re-renders the consumers of the context and not the navigator.
const navigator = (
  <Stack screenOptions={{ headerShown: false }}>
    <Stack.Screen name="(tabs)" />
  </Stack>
);

export default function MemberLayout() {
  const member = useMemberStore((view) => view.member);
  const catalog = useCatalogStore((state) => state.catalog);
  const today = useDeviceStore((device) => member && getToday(member.summary, device));
  const context = useMemo(
    () => member && catalog && today && { member, catalog, today, dispatch: dispatchAction },
    [member, catalog, today],
  );

  if (!context) return null;
  return (
    <MemberContext value={context}>
      <AfterFirstDraw>
        <MemberEffects />
      </AfterFirstDraw>
      {navigator}
    </MemberContext>
  );
}
