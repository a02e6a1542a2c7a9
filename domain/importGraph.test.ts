import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Includes type imports, which ESLint's `import/no-cycle` ignores. */
function listImportedFiles(file) {
  const source = readFileSync(path.join(__dirname, file), 'utf8');
  return [...source.matchAll(/from '(\.[^']+)'/g)].map(([, specifier]) =>
    path.join(path.dirname(file), `${specifier}.ts`),
  );
}

function isInCycle(file, importsByFile) {
  const reachedFiles = new Set(importsByFile.get(file));
  for (const reachedFile of reachedFiles) {
    importsByFile.get(reachedFile).forEach((importedFile) => reachedFiles.add(importedFile));
  }
  return reachedFiles.has(file);
}

it('has no import cycle in domain/', () => {
  const files = readdirSync(__dirname, { recursive: true }).filter((file) => file.endsWith('.ts'));
  const importsByFile = new Map(files.map((file) => [file, listImportedFiles(file)]));
  expect(files.filter((file) => isInCycle(file, importsByFile))).toEqual([]);
});
