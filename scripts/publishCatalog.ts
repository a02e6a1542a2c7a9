import { getFirestore } from 'firebase-admin/firestore';

import { catalogContent, mediaLibrary } from '@/content';

import { createCatalogStore } from './catalog/catalogStore';
import { listMediaIds } from './catalog/mediaReferences';
import { publishContent } from './catalog/publishContent';
import { getMediaUrl, writeMediaDirectory } from './catalog/publishMedia';
import { parsePublishOptions } from './catalog/publishOptions';
import { addRetiredEntries } from './catalog/retiredEntries';
import { validateCatalog } from './catalog/validateCatalog';
import { initializeAdminApp } from './support/firebaseTarget';
import { runScript } from './support/runScript';

runScript(async () => {
  const { mediaDirectory, target } = parsePublishOptions(process.argv.slice(2));
  const content = validateCatalog(catalogContent, mediaLibrary);
  const mediaIds = listMediaIds(content);

  console.log(`Writing the media to ${mediaDirectory}…`);
  await writeMediaDirectory(mediaIds, mediaDirectory, mediaLibrary);
  if (!target) return;

  const media = mediaIds.map((id) => ({ id, url: getMediaUrl(id, target.mediaBaseUrl, mediaLibrary) }));
  initializeAdminApp(target);
  const store = createCatalogStore(getFirestore());
  const manifest = await publishContent(await addRetiredEntries({ ...content, media }, store), store);
  console.log(`Published catalogue ${manifest.version} to ${target.projectId}.`);
  console.log(`It expects the contents of ${mediaDirectory} at ${target.mediaBaseUrl}.`);
});
