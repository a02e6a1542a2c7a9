import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { sumBy } from '@/domain/collections';

import { readVideoTrack } from '../join/readTrack';
import { getLoopId } from '../mediaIds';
import { videoShots } from '../workouts';
import { listDrawnMediaIds, MEDIA_DIRECTORY } from './encoding/drawnFiles';
import { countFrames } from './encoding/frameRate';
import { listOutputIds, listRenderJobs } from './encoding/renderJobs';
import { MOVE_ANIMATIONS } from './poses';

const SIZE_BUDGET_BYTES = 100_000_000;

const jobs = listRenderJobs();
const loopJobs = jobs.filter((job) => job.format === 'loop');
const expectedMediaIds = listOutputIds(jobs);
const getMediaPath = (mediaId) => path.join(MEDIA_DIRECTORY, mediaId);
const readMedia = (mediaId) => readFileSync(getMediaPath(mediaId));

/** Returns the MP4 `avcC` box, which holds the SPS and the PPS, as hexadecimal. */
function readDecoderConfiguration(mediaId) {
  const bytes = readMedia(mediaId);
  const boxOffset = bytes.indexOf('avcC') - 4;
  return bytes.toString('hex', boxOffset, boxOffset + bytes.readUInt32BE(boxOffset));
}

test('exactly the loops that a video plays are rendered, once each', () => {
  expect(listOutputIds(loopJobs).sort()).toEqual([...new Set(videoShots.map(getLoopId))].sort());
});

test('the media directories hold exactly the expected files', () => {
  expect(listDrawnMediaIds().sort()).toEqual([...expectedMediaIds].sort());
});

test('no two animations have the same content', () => {
  const animationIds = listOutputIds(jobs.filter((job) => job.format !== 'poster'));
  const hashes = animationIds.map((mediaId) => createHash('sha256').update(readMedia(mediaId)).digest('hex'));
  expect(new Set(hashes).size).toBe(animationIds.length);
});

test('all loops share one decoder configuration', () => {
  expect(new Set(listOutputIds(loopJobs).map(readDecoderConfiguration)).size).toBe(1);
});

test('every full-speed loop has the frame count of its animation', async () => {
  for (const { shot, outputs } of loopJobs.filter((job) => !job.shot.lessonView)) {
    const [{ mediaId }] = outputs;
    const { packets } = await readVideoTrack(getMediaPath(mediaId));
    expect([mediaId, packets.length]).toEqual([
      mediaId,
      countFrames(MOVE_ANIMATIONS[shot.moveId].durationSeconds),
    ]);
  }
});

test('the media stays within its size budget', () => {
  const filePaths = readdirSync(MEDIA_DIRECTORY, { recursive: true }).map(getMediaPath);
  expect(sumBy(filePaths, (filePath) => statSync(filePath).size)).toBeLessThan(SIZE_BUDGET_BYTES);
});
