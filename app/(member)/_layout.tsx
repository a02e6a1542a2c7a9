import { Stack } from 'expo-router';
import { useStore } from 'zustand';

import { MemberEffects } from '@/components/shell/MemberEffects';
import { ownMemberStateStore } from '@/stores/memberState.store';

export const unstable_settings = { anchor: '(tabs)' };

export default function MemberLayout() {
  // The root navigator removes this route one render after a sign-out.
  const hasMember = useStore(ownMemberStateStore, (state) => state !== null);
  if (!hasMember) return null;
  return (
    <>
      <MemberEffects />
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
      </Stack>
    </>
  );
}
