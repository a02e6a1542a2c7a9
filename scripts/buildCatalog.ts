import { mkdir, writeFile } from 'node:fs/promises';

import { catalogContent, mediaLibrary } from '@/content';

import { validateCatalog } from './catalog/validateCatalog';
import { resolveFromRoot } from './support/paths';
import { runScript } from './support/runScript';

runScript(async () => {
  const content = validateCatalog(catalogContent, mediaLibrary);
  await mkdir(resolveFromRoot('dist'), { recursive: true });
  await writeFile(resolveFromRoot('dist/catalog.json'), JSON.stringify(content, null, 2));

  const entryCounts = Object.entries(content).map(([section, entries]) => `${entries.length} ${section}`);
  console.log(`Wrote dist/catalog.json: ${entryCounts.join(', ')}.`);
});
