import { MINUTE_MS } from '@/domain/dates';
import { shareExportFile } from '@/lib/exportFile';

import { contentsByUri } from './support/fakeFileSystem';

jest.mock('expo-sharing', () => ({ shareAsync: async () => {} }));

const listFileContents = () => [...contentsByUri.values()];

beforeEach(() => {
  jest.useFakeTimers();
});

it('removes the export file after 10 minutes', async () => {
  await shareExportFile('first');
  jest.advanceTimersByTime(10 * MINUTE_MS);

  expect(listFileContents()).toEqual([]);
});

it('keeps a second export for its own 10 minutes', async () => {
  await shareExportFile('first');
  jest.advanceTimersByTime(9 * MINUTE_MS);
  await shareExportFile('second');
  jest.advanceTimersByTime(9 * MINUTE_MS);

  expect(listFileContents()).toEqual(['second']);
});
