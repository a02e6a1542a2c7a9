import { once } from 'node:events';

import { planMeditationAudio } from '@/content/join/joinPlan';
import { createMediaLibrary } from '@/content/join/mediaLibrary';
import { buildMusicLoop } from '@/test/support/mediaFixtures';
import { createTempDirectory } from '@/test/support/tempDirectory';

import { createMediaApp } from './createMediaApp';

const JOINED_ID = 'meditations/rest.m4a';
const JOINED_PATH = `0123456789abcdef/${JOINED_ID}`;

let library;
let server;

beforeEach(async () => {
  const directory = createTempDirectory({
    'gifs/squat.gif': 'GIF89a',
    'music.m4a': await buildMusicLoop(['priming', 'a', 'b']),
  });
  library = createMediaLibrary(directory, new Map([[JOINED_ID, planMeditationAudio(1, 'music.m4a')]]));
  server = createMediaApp(library, createTempDirectory()).listen(0, '127.0.0.1');
  await once(server, 'listening');
});

afterEach(() => {
  server.close();
  server.closeAllConnections();
});

function requestMedia(mediaPath, headers = {}) {
  return fetch(`http://127.0.0.1:${server.address().port}/${mediaPath}?v=1`, { headers });
}

it('serves a committed file to any origin', async () => {
  const response = await requestMedia('gifs/squat.gif');
  expect(response.headers.get('Access-Control-Allow-Origin')).toBe('*');
  expect(await response.text()).toBe('GIF89a');
});

it('serves a byte range of a joined file', async () => {
  const response = await requestMedia(JOINED_PATH, { Range: 'bytes=4-7' });
  expect(response.status).toBe(206);
  expect(await response.text()).toBe('ftyp');
});

it('joins a file once for concurrent and later requests', async () => {
  const writeFile = jest.spyOn(library, 'writeFile');
  await Promise.all([requestMedia(JOINED_PATH), requestMedia(JOINED_PATH)]);
  await requestMedia(JOINED_PATH);
  expect(writeFile).toHaveBeenCalledTimes(1);
});

it('returns 404 for an unknown media id', async () => {
  expect((await requestMedia('0123456789abcdef/videos/unknown.mp4')).status).toBe(404);
});
