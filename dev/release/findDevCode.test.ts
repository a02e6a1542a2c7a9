import { createTempDirectory } from '@/test/support/tempDirectory';

import { findDevCode } from './findDevCode';

function createExport(code, sources) {
  return createTempDirectory({ 'index.js': code, 'index.js.map': JSON.stringify({ sources }) });
}

it("accepts a bundle with a package's own dev directory", () => {
  expect(findDevCode(createExport('', ['/index.ts', '/node_modules/expo/dev/index.js']))).toEqual([]);
});

it.each(['/dev/ports.ts', '../../dev/ports.ts'])('reports the source %s', (source) => {
  expect(findDevCode(createExport('', [source]))).toEqual([expect.stringContaining(source)]);
});

it('reports a sample login that was copied into shipped code', () => {
  const directory = createExport('signIn("maya@example.com")', ['/index.ts']);
  expect(findDevCode(directory)).toEqual([expect.stringContaining('maya@example.com')]);
});

it('reports a bundle without a source map', () => {
  expect(findDevCode(createTempDirectory({ 'index.hbc': '' }))).toEqual([
    expect.stringContaining('no source map'),
  ]);
});

it('reports a directory without a bundle', () => {
  expect(findDevCode(createTempDirectory())).toEqual([expect.stringContaining('no bundle')]);
});
