import { initializeApp } from 'firebase-admin/app';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

import { catalogContent, mediaLibrary } from '@/content';

import { createCatalogStore } from './catalog/catalogStore';
import { listMediaIds } from './catalog/mediaReferences';
import { publishContent } from './catalog/publishContent';
import { getMediaUrl, writeMediaDirectory } from './catalog/publishMedia';
import { parsePublishOptions, type PublishTarget } from './catalog/publishOptions';
import { validateCatalog } from './catalog/validateCatalog';
import { runScript } from './support/runScript';

/** A real project is reached with Application Default Credentials. */
function connectFirestore({ projectId, emulatorHost }: PublishTarget): Firestore {
  if (emulatorHost) {
    process.env.FIRESTORE_EMULATOR_HOST = emulatorHost;
    process.env.METADATA_SERVER_DETECTION = 'none';
  }
  return getFirestore(initializeApp({ projectId }));
}

runScript(async () => {
  const { mediaDirectory, target } = parsePublishOptions(process.argv.slice(2));
  const content = validateCatalog(catalogContent, mediaLibrary);
  const mediaIds = listMediaIds(content);

  console.log(`Writing the media to ${mediaDirectory}…`);
  await writeMediaDirectory(mediaIds, mediaDirectory, mediaLibrary);
  if (!target) return;

  const media = mediaIds.map((id) => ({ id, url: getMediaUrl(id, target.mediaBaseUrl, mediaLibrary) }));
  const manifest = await publishContent({ ...content, media }, createCatalogStore(connectFirestore(target)));
  console.log(`Published catalogue ${manifest.version} to ${target.projectId}.`);
  console.log(`It expects the contents of ${mediaDirectory} at ${target.mediaBaseUrl}.`);
});
