import { randomUUID } from 'node:crypto';

import { catalogContent } from '@/content';
import { FORMAT_VERSION } from '@/domain/limits';
import { createAccount } from '@/domain/member/account';
import { createConsent } from '@/domain/member/consent';
import { encodeDocument, encodeSummary } from '@/domain/member/storedFormat';
import { downloadCatalog } from '@/lib/catalogCache';
import { writeRecord } from '@/lib/storage';
import { writeMirror } from '@/lib/sync/mirror';
import { buildChunks } from '@/scripts/catalog/buildChunks';
import { listMediaIds } from '@/scripts/catalog/mediaReferences';

const REVISION = 1;

export const media = listMediaIds(catalogContent).map((id) => ({ id, url: `https://media.test/${id}` }));
const chunksById = buildChunks({ ...catalogContent, media });

export async function storeCatalog() {
  await downloadCatalog(
    { version: 'test', chunkFormatVersion: FORMAT_VERSION, chunkIds: [...chunksById.keys()] },
    async (id) => chunksById.get(id),
  );
}

/** Writes what an earlier sign-in leaves in AsyncStorage. `member` is null before onboarding. */
export async function storeSignedInUser(member, accountChanges = {}) {
  const user = { id: randomUUID(), email: 'member@example.test', displayName: 'Test Member' };
  const mirror = {
    account: {
      ...createAccount(user.email, 0),
      consent: createConsent(0),
      isOnboarded: member !== null,
      ...accountChanges,
    },
    summary: member && encodeSummary(member.summary, REVISION, 0),
    days: Object.values(member?.days ?? {}).map((day) => encodeDocument(day, REVISION)),
    progress: Object.values(member?.progress ?? {}).map((year) => encodeDocument(year, REVISION)),
  };
  await storeCatalog();
  await writeMirror(user.id, mirror, null);
  await writeRecord('session', user);
}
