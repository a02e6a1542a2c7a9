import type { DateKey } from '../dates';
import type { Person } from './publicRows';

export const CONNECTION_OPERATIONS = [
  'request',
  'accept',
  'decline',
  'withdraw',
  'dismiss',
  'disconnect',
  'block',
  'unblock',
] as const;
export type ConnectionOperation = (typeof CONNECTION_OPERATIONS)[number];

/**
 * A request and its answer, stored at `connections/{pair id}`. Each block is a further document, at
 * `connections/{block id}`, so that it neither overwrites the request nor reveals the other member's block.
 */
export interface Connection {
  fromId: string;
  toId: string;
  state: 'pending' | 'accepted' | 'declined' | 'blocked';
  /** True if the sender closed the request. Its state is then `declined`, since a version 1 app fails on a new one. */
  isWithdrawn: boolean;
  memberIds: string[];
  readerIds: string[];
  /** A block holds only the blocked member, and only if the blocker could see her. */
  people: Record<string, Person>;
  /** By sender, the local date of her latest cheer. */
  cheerDates: Record<string, DateKey>;
}

/** The id of two members' connection and of their thread. */
export function getPairId(firstId: string, secondId: string): string {
  return [firstId, secondId].sort().join('_');
}

export function getBlockId(blockerId: string, blockedId: string): string {
  return `${getPairId(blockerId, blockedId)}_${blockerId}`;
}

/** Only an open connection receives its members' later names and photos. */
export function isOpenConnection({ state }: Connection): boolean {
  return state === 'pending' || state === 'accepted';
}

/** A date can only advance, so changing zones gives no second cheer for one date. */
export function canSendCheer(lastCheerDate: DateKey | undefined, today: DateKey): boolean {
  return lastCheerDate === undefined || lastCheerDate < today;
}

export type ConnectionStatus =
  'none' | 'sent' | 'received' | 'connected' | 'declined' | 'withdrawn' | 'blocked';

/** `userId` must be one of the connection's readers. */
export function getConnectionStatus(connection: Connection, userId: string): ConnectionStatus {
  if (connection.isWithdrawn) return 'withdrawn';
  const isSender = connection.fromId === userId;
  switch (connection.state) {
    case 'pending':
      return isSender ? 'sent' : 'received';
    case 'declined':
      return isSender ? 'declined' : 'none';
    case 'accepted':
      return 'connected';
    case 'blocked':
      return 'blocked';
  }
}

/** The other party of a connection or thread. Undefined in a coach thread with no coach assigned. */
export function findOtherPerson(
  { people }: Pick<Connection, 'people'>,
  userId: string,
): (Person & { id: string }) | undefined {
  return Object.entries(people)
    .map(([id, person]) => ({ ...person, id }))
    .find(({ id }) => id !== userId);
}
