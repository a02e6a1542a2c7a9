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
  /** True while blocked if the request had been declined, which unblocking must not undo. */
  wasDeclined?: boolean;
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

function addBlock(relation: Relation, blockerId: string): Relation {
  if (relation.state === 'blocked')
    return { ...relation, readerIds: listUnique([...relation.readerIds, blockerId]) };
  return {
    ...relation,
    state: 'blocked',
    readerIds: [blockerId],
    wasDeclined: relation.state === 'declined',
  };
}

function removeBlock(relation: Relation, blockerId: string): Relation | null {
  const readerIds = relation.readerIds.filter((id) => id !== blockerId);
  if (readerIds.length > 0) return { ...relation, readerIds };
  return relation.wasDeclined
    ? { ...relation, state: 'declined', readerIds: [relation.fromId, relation.toId] }
    : null;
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

  if (operation === 'block') return addBlock(relation ?? request, actorId);
  if (relation?.state === 'blocked')
    return operation === 'unblock' ? removeBlock(relation, actorId) : 'refused';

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
