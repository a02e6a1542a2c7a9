import { useNavigationState, useRoute } from '@react-navigation/native';
import { Stack } from 'expo-router';
import { useStore } from 'zustand';

import { MemberEffects } from '@/components/shell/MemberEffects';
import { ownMemberStateStore } from '@/stores/memberState.store';

export const unstable_settings = { anchor: '(tabs)' };

export default function MemberLayout() {
  // The root navigator removes this route one render after a sign-out.
  const hasMember = useStore(ownMemberStateStore, (state) => state !== null);
  // A screen that is opened from a thread is in a second instance of this layout.
  const route = useRoute();
  const isFirstInstance = useNavigationState(
    ({ routes }) => routes.find(({ name }) => name === route.name)?.key === route.key,
  );
  if (!hasMember) return null;
  return (
    <>
      {isFirstInstance && <MemberEffects />}
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
      </Stack>
    </>
  );
}
