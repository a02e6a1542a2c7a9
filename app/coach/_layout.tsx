import { Stack } from 'expo-router';

import { usePresence } from '@/hooks/coach/useCoaching';

export const unstable_settings = { anchor: '(tabs)' };

export default function CoachLayout() {
  usePresence();
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
}
