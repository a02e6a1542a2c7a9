import type { Refusal } from './refusal';

export interface SyncResponse {
  /** The member's revision after the batch. A mirror at this revision holds every accepted action. */
  revision: number;
  refusals: Refusal[];
}
