import { isOpenConnection, type Connection, type ConnectionOperation } from './connections';
import type { Person } from './publicRows';

/** The connection documents of two members. */
export interface Relation {
  connection: Connection | null;
  blocks: Connection[];
}

export interface Participant {
  id: string;
  person: Person;
  /** False if she can neither send nor accept a request, nor be sent one. She can still block and be blocked. */
  canConnect: boolean;
  /** True if she has public rows. */
  isVisible: boolean;
}

type RequestOperation = Exclude<ConnectionOperation, 'block' | 'unblock'>;

/** These are refused alike for a blocking, deleted or unknown member and for a hidden stranger. The rest succeed. */
export function requiresAvailableMember(operation: ConnectionOperation): boolean {
  return operation === 'request' || operation === 'accept' || operation === 'decline';
}

function createConnection(fromId: string, toId: string, state: Connection['state']): Connection {
  return {
    fromId,
    toId,
    state,
    isWithdrawn: false,
    memberIds: [fromId, toId],
    readerIds: [fromId],
    people: {},
    cheerDates: {},
  };
}

function changeRequest(
  stored: Connection | null,
  operation: RequestOperation,
  actor: Participant,
  other: Participant,
): Connection | null | 'refused' {
  const request = stored?.isWithdrawn ? null : stored;
  const isRecipient = request?.toId === actor.id;
  const canConnect = actor.canConnect && other.canConnect;

  switch (operation) {
    case 'request':
      if (!canConnect) return 'refused';
      if (request) return isRecipient ? { ...request, state: 'accepted' } : request;
      return other.isVisible ? createConnection(actor.id, other.id, 'pending') : 'refused';
    case 'accept':
      return canConnect && isRecipient ? { ...request, state: 'accepted' } : 'refused';
    case 'decline':
      return isRecipient && request.state !== 'accepted' ? { ...request, state: 'declined' } : 'refused';
    case 'withdraw':
      // A declined request stays declined, so that it cannot be withdrawn and sent again.
      if (isRecipient || request?.state !== 'pending') return stored;
      return { ...request, state: 'declined', isWithdrawn: true };
    case 'dismiss':
      return stored?.isWithdrawn && stored.toId === actor.id ? null : stored;
    case 'disconnect':
      return stored?.state === 'accepted' ? null : stored;
  }
}

/** The name and photo of `other` that the app of `viewerId` can already show. */
function findKnownPerson(
  { connection, blocks }: Relation,
  viewerId: string,
  other: Participant,
): Person | undefined {
  if (connection?.readerIds.includes(viewerId)) return connection.people[other.id];
  return other.isVisible && blocks.length === 0 ? other.person : undefined;
}

function addBlock(relation: Relation, blockerId: string, other: Participant): Relation {
  if (relation.blocks.some(({ fromId }) => fromId === blockerId)) return relation;
  const person = findKnownPerson(relation, blockerId, other);
  const block = {
    ...createConnection(blockerId, other.id, 'blocked'),
    people: person ? { [other.id]: person } : {},
  };
  return { ...relation, blocks: [...relation.blocks, block] };
}

function applyOperation(
  relation: Relation,
  operation: ConnectionOperation,
  actor: Participant,
  other: Participant,
): Relation | 'refused' {
  if (operation === 'block') return addBlock(relation, actor.id, other);
  if (operation === 'unblock')
    return { ...relation, blocks: relation.blocks.filter(({ fromId }) => fromId !== actor.id) };
  if (relation.blocks.length > 0) return requiresAvailableMember(operation) ? 'refused' : relation;

  const connection = changeRequest(relation.connection, operation, actor, other);
  return connection === 'refused' ? 'refused' : { ...relation, connection };
}

/** A withdrawn request stays readable to its recipient, so that she can block or report a hidden sender. */
function listReaderIds(connection: Connection, blocks: Connection[]): string[] {
  if (blocks.length > 0) return [];
  return connection.isWithdrawn ? [connection.toId] : connection.memberIds;
}

/** The relation after `actor` applies `operation`, or `refused` if she may not. */
export function changeRelation(
  relation: Relation,
  operation: ConnectionOperation,
  actor: Participant,
  other: Participant,
): Relation | 'refused' {
  const changed = applyOperation(relation, operation, actor, other);
  if (changed === 'refused' || !changed.connection) return changed;

  const { connection, blocks } = changed;
  const people = isOpenConnection(connection)
    ? { [actor.id]: actor.person, [other.id]: other.person }
    : connection.people;
  return { connection: { ...connection, people, readerIds: listReaderIds(connection, blocks) }, blocks };
}
