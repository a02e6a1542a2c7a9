import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { MOVE_IDS } from '../moves/moveIds';
import { getRenderJobs } from './encoding/renderJobs';

const MEDIA_DIRECTORY = path.join(__dirname, '..', 'media');
const SIZE_BUDGET_BYTES = 40_000_000;

const getMediaIds = (moveId) =>
  getRenderJobs(moveId).flatMap(({ outputs }) => outputs.map(({ mediaId }) => mediaId));
const readMedia = (mediaId) => readFileSync(path.join(MEDIA_DIRECTORY, mediaId));
const expectedMediaIds = MOVE_IDS.flatMap(getMediaIds);

/** Returns the MP4 `avcC` box, which holds the SPS and the PPS, as hexadecimal. */
function readDecoderConfiguration(mediaId) {
  const bytes = readMedia(mediaId);
  const boxOffset = bytes.indexOf('avcC') - 4;
  return bytes.toString('hex', boxOffset, boxOffset + bytes.readUInt32BE(boxOffset));
}

test('a one-sided move has a left loop for each figure variant', () => {
  expect(getMediaIds('clamshell').filter((mediaId) => mediaId.includes('-left'))).toEqual([
    'loops/clamshell-left.mp4',
    'loops/clamshell-pregnant-left.mp4',
  ]);
});

test('a master class move has two lesson loops in addition to its GIF, poster and loop', () => {
  expect(getMediaIds('squat')).toEqual([
    'gifs/squat.gif',
    'posters/squat.webp',
    'loops/squat.mp4',
    'loops/squat-lesson-primary.mp4',
    'loops/squat-lesson-secondary.mp4',
  ]);
});

test('the media directories hold exactly the expected files', () => {
  const actualMediaIds = ['gifs', 'posters', 'loops'].flatMap((directory) =>
    readdirSync(path.join(MEDIA_DIRECTORY, directory)).map((fileName) => `${directory}/${fileName}`),
  );
  expect(actualMediaIds.sort()).toEqual([...expectedMediaIds].sort());
});

test('no two files have the same content', () => {
  const hashes = expectedMediaIds.map((mediaId) =>
    createHash('sha256').update(readMedia(mediaId)).digest('hex'),
  );
  expect(new Set(hashes).size).toBe(expectedMediaIds.length);
});

test('all loops share one decoder configuration', () => {
  const loopIds = expectedMediaIds.filter((mediaId) => mediaId.startsWith('loops/'));
  expect(new Set(loopIds.map(readDecoderConfiguration)).size).toBe(1);
});

test('the media stays within its size budget', () => {
  const sizes = expectedMediaIds.map((mediaId) => statSync(path.join(MEDIA_DIRECTORY, mediaId)).size);
  expect(sizes.reduce((total, size) => total + size)).toBeLessThan(SIZE_BUDGET_BYTES);
});
