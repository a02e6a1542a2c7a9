import {
  getGifId,
  getLoopId,
  getPosterId,
  getShotGifId,
  getShotPosterId,
  type FigureVariant,
  type Shot,
} from '../../mediaIds';
import { MOVE_IDS, PREGNANT_FIGURE_MOVE_IDS, type MoveId } from '../../moves/moveIds';
import { exercises, videoShots, workouts } from '../../workouts';
import { getMoveFigure } from '../appearance';

/** One sequence of frames and the files that are encoded from it. Both sides of a loop share their frames. */
export interface RenderJob {
  format: 'gif' | 'poster' | 'loop';
  shot: Shot;
  outputs: { mediaId: string; isMirrored: boolean }[];
}

function createPictureJob(format: 'gif' | 'poster', shot: Shot, mediaId: string): RenderJob {
  return { format, shot, outputs: [{ mediaId, isMirrored: false }] };
}

function listMovePictureJobs(moveId: MoveId, variant: FigureVariant): RenderJob[] {
  const shot = { moveId, figure: getMoveFigure(moveId, variant) };
  return [
    createPictureJob('gif', shot, getGifId(moveId, variant)),
    createPictureJob('poster', shot, getPosterId(moveId, variant)),
  ];
}

/** Returns the jobs of every file that can be made from `shot`. */
function listShotJobs(shot: Shot): RenderJob[] {
  const loopOutputs = [
    { mediaId: getLoopId({ ...shot, side: 'right' }), isMirrored: false },
    { mediaId: getLoopId({ ...shot, side: 'left' }), isMirrored: true },
  ];
  return [
    createPictureJob('gif', shot, getShotGifId(shot)),
    createPictureJob('poster', shot, getShotPosterId(shot)),
    { format: 'loop', shot, outputs: loopOutputs },
  ];
}

/** Keeps the outputs that satisfy `isIncluded`, and the jobs that then have any. */
export function filterJobOutputs(jobs: RenderJob[], isIncluded: (mediaId: string) => boolean): RenderJob[] {
  return jobs
    .map((job) => ({ ...job, outputs: job.outputs.filter(({ mediaId }) => isIncluded(mediaId)) }))
    .filter((job) => job.outputs.length > 0);
}

function listInstructorJobs(): RenderJob[] {
  const usedMediaIds = new Set([
    ...videoShots.map(getLoopId),
    ...workouts.map((workout) => workout.posterId),
    ...exercises.flatMap((exercise) => [exercise.gifId, exercise.posterId]),
  ]);
  const distinctShots = new Map(videoShots.map((shot) => [getShotPosterId(shot), shot])).values();
  return filterJobOutputs([...distinctShots].flatMap(listShotJobs), (mediaId) => usedMediaIds.has(mediaId));
}

/** Returns the jobs of every drawn file that the catalogue uses. */
export function listRenderJobs(): RenderJob[] {
  return [
    ...MOVE_IDS.flatMap((moveId) => listMovePictureJobs(moveId, 'standard')),
    ...PREGNANT_FIGURE_MOVE_IDS.flatMap((moveId) => listMovePictureJobs(moveId, 'pregnant')),
    ...listInstructorJobs(),
  ];
}

export function listOutputIds(jobs: RenderJob[]): string[] {
  return jobs.flatMap((job) => job.outputs.map(({ mediaId }) => mediaId));
}
