import { listUnique } from '../collections';
import type { Person } from './publicRows';

export const CONNECTION_OPERATIONS = [
  'request',
  'accept',
  'decline',
  'withdraw',
  'block',
  'unblock',
] as const;
export type ConnectionOperation = (typeof CONNECTION_OPERATIONS)[number];

export interface Relation {
  fromId: string;
  toId: string;
  state: 'pending' | 'accepted' | 'declined' | 'blocked';
  /** Both members, or only those who blocked, which keeps a block private. */
  readerIds: string[];
}

/** Stored at `connections/{pair id}`. */
export interface Connection extends Relation {
  memberIds: string[];
  people: Record<string, Person>;
}

/** The id of two members' connection and of their thread. */
export function getPairId(firstId: string, secondId: string): string {
  return [firstId, secondId].sort().join('_');
}

/** The relation after `actorId` applies `operation`: null if there is none, `refused` if she may not. */
export function changeRelation(
  relation: Relation | null,
  operation: ConnectionOperation,
  actorId: string,
  otherId: string,
): Relation | null | 'refused' {
  const request: Relation = {
    fromId: actorId,
    toId: otherId,
    state: 'pending',
    readerIds: [actorId, otherId],
  };

  if (operation === 'block' || relation?.state === 'blocked') {
    const blockerIds = relation?.state === 'blocked' ? relation.readerIds : [];
    if (operation !== 'block' && operation !== 'unblock') return 'refused';
    const readerIds =
      operation === 'block'
        ? listUnique([...blockerIds, actorId])
        : blockerIds.filter((id) => id !== actorId);
    return readerIds.length > 0 ? { ...request, state: 'blocked', readerIds } : null;
  }

  const isRecipient = relation?.toId === actorId;
  switch (operation) {
    case 'request':
      return isRecipient ? { ...relation, state: 'accepted' } : (relation ?? request);
    case 'accept':
      return isRecipient ? { ...relation, state: 'accepted' } : 'refused';
    case 'decline':
      return isRecipient && relation.state !== 'accepted' ? { ...relation, state: 'declined' } : 'refused';
    case 'withdraw':
      // A declined request stays, so that it cannot be withdrawn and sent again.
      return !isRecipient && relation?.state === 'pending' ? null : relation;
    case 'unblock':
      return relation;
  }
}

export type ConnectionStatus = 'none' | 'sent' | 'received' | 'connected' | 'blocked' | 'closed';

export function getConnectionStatus(relation: Relation | undefined, userId: string): ConnectionStatus {
  const isSender = relation?.fromId === userId;
  switch (relation?.state) {
    case undefined:
      return 'none';
    case 'pending':
      return isSender ? 'sent' : 'received';
    case 'declined':
      return isSender ? 'closed' : 'none';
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
