import '@expo/metro-runtime';
import './global.css';

import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { ignoreNewerFormatError } from './lib/newerData';
import { reloadOnZoneChange } from './lib/reloadOnZoneChange';
import { setServices, type Services } from './lib/services';
import { routeContext } from './routes';
import { restoreAuthUser } from './stores/auth.store';
import { watchDevice } from './stores/device.store';
import { restoreMediaCache } from './stores/mediaCache.store';
import { playerStore } from './stores/player.store';
import { restorePreferences } from './stores/preferences.store';
import { queryClient } from './stores/queryClient';

/** Reads all that the first screen shows from this device's storage. */
async function restoreDeviceData(): Promise<void> {
  await Promise.all([restorePreferences(), restoreAuthUser(), restoreMediaCache().catch(console.error)]);
  await playerStore.waitUntilLoaded();
}

/** Builds the root component around the services that an entry point hands in. */
export function createApp(services: Services) {
  setServices(services);
  void SplashScreen.preventAutoHideAsync();
  const restoration = restoreDeviceData().catch(ignoreNewerFormatError);

  // Re-rendering `ExpoRoot` rebuilds its route tree and loses a tap in progress, so it is created once.
  const routes = (
    <QueryClientProvider client={queryClient}>
      <ExpoRoot context={routeContext} />
    </QueryClientProvider>
  );

  return function App() {
    const [isRestored, setIsRestored] = useState(false);
    const [hasFonts, fontError] = useFonts({ Inter_400Regular, Inter_600SemiBold, Inter_700Bold });
    // A browser redraws text when its font arrives. A phone does not, so it waits behind the splash screen.
    const isReady = isRestored && (hasFonts || fontError !== null || Platform.OS === 'web');

    useEffect(() => {
      void restoration.finally(() => setIsRestored(true));
      return watchDevice();
    }, []);

    useEffect(reloadOnZoneChange, []);

    useEffect(() => {
      if (isReady) SplashScreen.hide();
    }, [isReady]);

    return isReady ? routes : null;
  };
}
