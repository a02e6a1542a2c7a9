import { Stack } from 'expo-router';

import { AppFrame } from '@/components/shell/AppFrame';
import { preloadLazyComponents } from '@/components/ui/createLazyComponent';
import { useDeferredConnection } from '@/hooks/useDeferredConnection';
import { useMemberStore } from '@/stores/member.store';
import { useSessionStore } from '@/stores/session.store';

// Inline requires would register these two for preloading only at their first render.
import '@/components/ui/Chart';
import '@/components/ui/MonthCalendar';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

export default function RootLayout() {
  const isSignedIn = useSessionStore((session) => session.user !== null);
  const isCoach = useMemberStore((view) => view.account?.role === 'coach');
  const isOnboarded = useMemberStore((view) => view.member !== null);
  useDeferredConnection(preloadLazyComponents);

  return (
    <AppFrame>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isSignedIn && !isCoach && isOnboarded}>
          <Stack.Screen name="(member)" />
        </Stack.Protected>
        <Stack.Protected guard={isSignedIn && isCoach}>
          <Stack.Screen name="coach" />
        </Stack.Protected>
        <Stack.Protected guard={isSignedIn && !isCoach && !isOnboarded}>
          <Stack.Screen name="start" />
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="messages/[threadId]" />
          <Stack.Screen name="delete-account" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
      </Stack>
    </AppFrame>
  );
}
