import { isDeepStrictEqual } from 'node:util';

import { applyAction, applyActions, type ActionEnvironment } from '@/domain/actions/applyAction';
import { applyDraftAction } from '@/domain/actions/prepareAction';
import type { Action } from '@/domain/actions/schema';
import type { SyncResponse } from '@/domain/actions/sync';
import { isCommunityMember } from '@/domain/community/membership';
import { toPerson } from '@/domain/community/publicRows';
import { addMissingPortions } from '@/domain/format/version2Portions';
import type { Account } from '@/domain/member/account';
import { replaceOffensiveName } from '@/domain/moderation/publicName';
import type { Transaction } from 'firebase-admin/firestore';

import { writePersonCopies, writePublicDocuments } from './community/publicCopies';
import { readMember, writeMember } from './store/members';
import { writeChangedRosterEntry } from './store/roster';

interface Batch extends Omit<ActionEnvironment, 'serverTimes'> {
  userId: string;
  account: Account;
  actions: Action[];
  now: number;
}

/** Loads a member, runs the domain, and stores the result with everything that is derived from it. */
export async function commitActions(
  transaction: Transaction,
  { userId, account, actions, now, catalog, actor }: Batch,
): Promise<SyncResponse> {
  const loaded = await readMember(transaction, userId, actions, catalog.version);
  const serverTimes = { now, accountCreatedAt: account.createdAt };
  // A member's actions were prepared on her phone.
  const applyEachAction = actor === 'coach' ? applyDraftAction : applyAction;
  const { member: appliedMember, refusals } = applyActions(
    loaded.member && addMissingPortions(loaded.member, catalog),
    actions,
    { catalog, actor, serverTimes },
    applyEachAction,
  );
  if (!appliedMember) return { revision: loaded.revision, refusals };
  const previousName = loaded.member?.summary.profile.displayName;
  const member = { ...appliedMember, summary: replaceOffensiveName(appliedMember.summary, previousName) };

  if (isCommunityMember(account)) {
    const before = loaded.member?.summary;
    const person = toPerson(member.summary.profile);
    if (before && !isDeepStrictEqual(person, toPerson(before.profile)))
      await writePersonCopies(transaction, userId, person, now);
    writePublicDocuments(transaction, userId, before, member.summary);
  }
  writeChangedRosterEntry(
    transaction,
    userId,
    { account, catalog, summary: member.summary, previousSummary: loaded.member?.summary },
    now,
  );
  return { revision: writeMember(transaction, userId, loaded, member), refusals };
}
