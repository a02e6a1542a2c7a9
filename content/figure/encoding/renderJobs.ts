import {
  getGifId,
  getLessonLoopId,
  getLoopId,
  getPosterId,
  type FigureVariant,
  type LessonAngle,
} from '../../mediaIds';
import {
  MASTER_CLASS_MOVE_IDS,
  ONE_SIDED_MOVE_IDS,
  PREGNANT_FIGURE_MOVE_IDS,
  type MoveId,
} from '../../moves/moveIds';
import { MOVE_ANIMATIONS } from '../poses';

export const FRAMES_PER_SECOND = 25;
const LESSON_SLOWDOWN = 2;

export type OutputFormat = 'gif' | 'poster' | 'loop' | 'mirrored-loop';

/** One sequence of frames and the files that are encoded from it. */
export interface RenderJob {
  moveId: MoveId;
  variant: FigureVariant;
  cameraYaw: number;
  frameCount: number;
  outputs: { format: OutputFormat; mediaId: string }[];
}

export function getFrameCount(moveId: MoveId): number {
  return Math.round(MOVE_ANIMATIONS[moveId].durationSeconds * FRAMES_PER_SECOND);
}

function createMoveJob(moveId: MoveId, variant: FigureVariant): RenderJob {
  const outputs: RenderJob['outputs'] = [
    { format: 'gif', mediaId: getGifId(moveId, variant) },
    { format: 'poster', mediaId: getPosterId(moveId, variant) },
    { format: 'loop', mediaId: getLoopId(moveId, variant) },
  ];
  if (ONE_SIDED_MOVE_IDS.includes(moveId)) {
    outputs.push({ format: 'mirrored-loop', mediaId: getLoopId(moveId, variant, 'left') });
  }
  return {
    moveId,
    variant,
    cameraYaw: MOVE_ANIMATIONS[moveId].cameraYaw,
    frameCount: getFrameCount(moveId),
    outputs,
  };
}

function createLessonJob(moveId: MoveId, angle: LessonAngle): RenderJob {
  const animation = MOVE_ANIMATIONS[moveId];
  const cameraYaw = angle === 'primary' ? animation.cameraYaw : animation.secondaryYaw;
  if (cameraYaw === undefined)
    throw new Error(`The animation of master class move "${moveId}" has no secondaryYaw`);
  return {
    moveId,
    variant: 'standard',
    cameraYaw,
    frameCount: getFrameCount(moveId) * LESSON_SLOWDOWN,
    outputs: [{ format: 'loop', mediaId: getLessonLoopId(moveId, angle) }],
  };
}

export function getRenderJobs(moveId: MoveId): RenderJob[] {
  const jobs = [createMoveJob(moveId, 'standard')];
  if (PREGNANT_FIGURE_MOVE_IDS.includes(moveId)) jobs.push(createMoveJob(moveId, 'pregnant'));
  if (MASTER_CLASS_MOVE_IDS.includes(moveId)) {
    jobs.push(createLessonJob(moveId, 'primary'), createLessonJob(moveId, 'secondary'));
  }
  return jobs;
}
