import type { Connection } from '../community/connections';
import type { Relation } from '../community/relation';

/** Version 1 stores a block in place of the pair's request. Its `readerIds` are the members who blocked. */
type Version1Block = Connection & { wasDeclined?: boolean };

/** Restates a version 1 block as one block per blocker and the request beneath. Only an accepted pair has a thread. */
export function splitVersion1Block({ wasDeclined, ...stored }: Version1Block, hasThread: boolean): Relation {
  const blocks = stored.readerIds.map((blockerId) => ({
    ...stored,
    fromId: blockerId,
    toId: blockerId === stored.fromId ? stored.toId : stored.fromId,
    readerIds: [blockerId],
  }));
  if (!wasDeclined && !hasThread) return { connection: null, blocks };
  return { connection: { ...stored, state: wasDeclined ? 'declined' : 'accepted', readerIds: [] }, blocks };
}
