import { Stack } from 'expo-router';

import { CoachEffects } from '@/components/shell/CoachEffects';

export const unstable_settings = { anchor: '(tabs)' };

export default function CoachLayout() {
  return (
    <>
      <CoachEffects />
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
      </Stack>
    </>
  );
}
