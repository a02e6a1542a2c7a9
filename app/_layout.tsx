import { Stack } from 'expo-router';

import { AppFrame } from '@/components/shell/AppFrame';
import { preloadLazyComponents } from '@/components/ui/layout/createLazyComponent';
import { useDeferredConnection } from '@/hooks/data/useDeferredConnection';
import { useHomePath } from '@/hooks/account/useHomePath';

// Inline requires would register these two for preloading only at their first render.
import '@/components/ui/charts/Chart';
import '@/components/ui/calendar/MonthCalendar';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

export default function RootLayout() {
  const homePath = useHomePath();
  useDeferredConnection(preloadLazyComponents);

  return (
    <AppFrame>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={homePath === '/'}>
          <Stack.Screen name="(member)" />
        </Stack.Protected>
        <Stack.Protected guard={homePath === '/coach'}>
          <Stack.Screen name="coach" />
        </Stack.Protected>
        <Stack.Protected guard={homePath === '/start'}>
          <Stack.Screen name="start" />
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
        <Stack.Protected guard={homePath !== '/welcome'}>
          <Stack.Screen name="messages/[threadId]" />
        </Stack.Protected>
        <Stack.Protected guard={homePath === '/' || homePath === '/start'}>
          <Stack.Screen name="delete-account" />
        </Stack.Protected>
        <Stack.Protected guard={homePath === '/welcome'}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
      </Stack>
    </AppFrame>
  );
}
