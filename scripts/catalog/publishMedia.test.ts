import { readdirSync } from 'node:fs';

import { planMeditationAudio } from '@/content/join/joinPlan';
import { createMediaLibrary } from '@/content/join/mediaLibrary';
import { buildMusicLoop } from '@/test/support/mediaFixtures';
import { createTempDirectory } from '@/test/support/tempDirectory';

import { getMediaUrl, writeMediaDirectory } from './publishMedia';

const BASE_URL = 'https://example.com/media';
const EXTERNAL_URL = 'https://video.example.com/filmed.mp4?token=1';

function createLibrary(files) {
  const plans = new Map([['meditations/rest.m4a', planMeditationAudio(1, 'music.m4a')]]);
  return createMediaLibrary(createTempDirectory(files), plans);
}

it.each([BASE_URL, `${BASE_URL}/`])('addresses a file under %s', (baseUrl) => {
  expect(getMediaUrl('gifs/squat.gif', baseUrl, createLibrary({ 'gifs/squat.gif': 'frames' }))).toMatch(
    /^https:\/\/example\.com\/media\/gifs\/squat\.gif\?v=[0-9a-f]{16}$/,
  );
});

it('changes the URL when the content of the file changes', () => {
  const originalUrl = getMediaUrl('squat.gif', BASE_URL, createLibrary({ 'squat.gif': 'original' }));
  expect(getMediaUrl('squat.gif', BASE_URL, createLibrary({ 'squat.gif': 'redrawn' }))).not.toBe(originalUrl);
});

it('changes the path of a joined file when its source changes', () => {
  const getPath = (music) =>
    new URL(getMediaUrl('meditations/rest.m4a', BASE_URL, createLibrary({ 'music.m4a': music }))).pathname;
  expect(getPath('rearranged')).not.toBe(getPath('original'));
});

it('passes an https media id through', () => {
  expect(getMediaUrl(EXTERNAL_URL, BASE_URL, createLibrary({}))).toBe(EXTERNAL_URL);
});

it('writes committed and joined files, and skips external ones', async () => {
  const library = createLibrary({
    'squat.gif': 'frames',
    'music.m4a': await buildMusicLoop(['priming', 'a']),
  });
  const outputDirectory = createTempDirectory();
  await writeMediaDirectory(['squat.gif', 'meditations/rest.m4a', EXTERNAL_URL], outputDirectory, library);
  const hash = library.getHash('meditations/rest.m4a');
  expect(readdirSync(outputDirectory, { recursive: true }).sort()).toEqual([
    hash,
    `${hash}/meditations`,
    `${hash}/meditations/rest.m4a`,
    'squat.gif',
  ]);
});
