import { catalogContent } from '@/content';
import { createCatalog } from '@/domain/catalog/catalog';

export function createTestCatalog(overrides = {}, version = 'test') {
  const content = { ...catalogContent, media: [], ...overrides };
  return createCatalog(version, (section) => content[section]);
}

/** The starter catalogue. */
export const catalog = createTestCatalog();
