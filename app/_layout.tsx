import { Stack } from 'expo-router';
import { useEffect } from 'react';

import { AppFrame } from '@/components/shell/AppFrame';
import { UpdateScreen } from '@/components/shell/UpdateScreen';
import { preloadLazyComponents } from '@/components/ui/layout/createLazyComponent';
import { useIsUpdatePromptShown } from '@/hooks/device/useUpdatePrompt';
import { startBackendSync, useAuthStore } from '@/stores/auth.store';
import { useMemberStore } from '@/stores/member.store';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

export const unstable_settings = { anchor: '(member)' };

/** The one part of the app that is open to the current user. */
function useAppArea(): 'auth' | 'coach' | 'consent' | 'onboarding' | 'member' {
  const isSignedIn = useAuthStore((auth) => auth.user !== null);
  const isCoach = useMemberStore((view) => view.account?.role === 'coach');
  const needsConsent = useMemberStore((view) => view.account !== null && !view.hasConsented);
  const isOnboarded = useMemberStore((view) => view.member !== null);
  if (!isSignedIn) return 'auth';
  if (isCoach) return 'coach';
  if (needsConsent) return 'consent';
  return isOnboarded ? 'member' : 'onboarding';
}

export default function RootLayout() {
  const area = useAppArea();
  const isUpdatePromptShown = useIsUpdatePromptShown();

  useEffect(() => {
    // This effect runs in the task of the first render, where evaluating Firebase would delay the first frame.
    const frameId = requestAnimationFrame(() => {
      // A phone's bundle has no lazy components.
      void startBackendSync().then(preloadLazyComponents);
    });
    return () => cancelAnimationFrame(frameId);
  }, []);

  if (isUpdatePromptShown) return <UpdateScreen />;
  return (
    <AppFrame>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={area === 'member'}>
          <Stack.Screen name="(member)" />
        </Stack.Protected>
        <Stack.Protected guard={area === 'coach'}>
          <Stack.Screen name="coach" />
        </Stack.Protected>
        <Stack.Protected guard={area === 'consent'}>
          <Stack.Screen name="consent" />
        </Stack.Protected>
        <Stack.Protected guard={area === 'onboarding'}>
          <Stack.Screen name="start" />
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
        <Stack.Protected guard={area !== 'auth' && area !== 'consent'}>
          <Stack.Screen name="messages/[threadId]" />
        </Stack.Protected>
        <Stack.Protected guard={area !== 'auth' && area !== 'coach'}>
          <Stack.Screen name="delete-account" />
        </Stack.Protected>
        <Stack.Protected guard={area === 'auth'}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
      </Stack>
    </AppFrame>
  );
}
