import {
  getConnectionStatus,
  type Connection,
  type ConnectionOperation,
  type ConnectionStatus,
} from '@/domain/community/connections';
import type { Person } from '@/domain/community/publicRows';
import type { DateKey } from '@/domain/dates';
import { getBackend } from '@/lib/services';
import { t } from '@/locales';
import { selectUserId, useAuthStore } from '@/stores/auth.store';
import { useMemberStore } from '@/stores/member.store';

import { useAsyncTask } from '../data/useAsyncTask';
import { useRemoteSubscription } from '../data/useRemoteData';

export interface Contact extends Person {
  id: string;
  status: ConnectionStatus;
  /** The date on which the signed-in member last cheered her. */
  lastCheerDate?: DateKey;
}

/** The members whom a block, by either side, takes out of her lists, ranks and counts. */
export function useHiddenUserIds(): string[] {
  return useMemberStore((view) => view.account?.hiddenUserIds) ?? [];
}

function toContact(connection: Connection, userId: string): Contact {
  const id = connection.fromId === userId ? connection.toId : connection.fromId;
  const person = connection.people[id] ?? { displayName: t('community.hiddenMember'), photoId: null };
  return {
    ...person,
    id,
    status: getConnectionStatus(connection, userId),
    lastCheerDate: connection.cheerDates[userId],
  };
}

export function useContacts() {
  const userId = useAuthStore(selectUserId);
  const connections = useRemoteSubscription<Connection[]>(
    ['connections', userId],
    ({ community }, observer) => community.watchConnections(userId, observer),
  );
  return { ...connections, data: connections.data?.map((connection) => toContact(connection, userId)) };
}

export function useConnectionChange(otherId: string, onChanged?: (operation: ConnectionOperation) => void) {
  return useAsyncTask(async (operation: ConnectionOperation) => {
    await (await getBackend()).callables.changeConnection({ otherId, operation });
    onChanged?.(operation);
  });
}
