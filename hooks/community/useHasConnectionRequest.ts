import type { Connection } from '@/domain/community/connections';
import { selectUserId, useAuthStore } from '@/stores/auth.store';

import { useRemoteSubscription } from '../data/useRemoteData';

export function useHasConnectionRequest(): boolean {
  const userId = useAuthStore(selectUserId);
  const { data: requests = [] } = useRemoteSubscription<Connection[]>(
    ['firstReceivedRequest', userId],
    ({ community }, observer) => community.watchFirstReceivedRequest(userId, observer),
  );
  return requests.length > 0;
}
