import { onlineManager, QueryClient } from '@tanstack/react-query';

import { useAuthStore } from './auth.store';
import { useDeviceStore } from './device.store';

/** The in-memory cache of the remote data that is not in the mirror. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // A Firestore listener waits for the network by itself, and her own photos resolve offline.
      networkMode: 'always',
      refetchOnReconnect: true,
      refetchOnWindowFocus: false,
      retry: false,
    },
  },
});

useDeviceStore.subscribe(({ isOnline }) => onlineManager.setOnline(isOnline));

useAuthStore.subscribe(({ user }, previous) => {
  if (user?.id !== previous.user?.id) queryClient.clear();
});
