import type { Exercise } from '@/domain/catalog/schema';
import { buildTimeline, getTimelineSeconds } from '@/domain/player/timeline';

import { getGifId, getLessonLoopId, getLoopId, getPosterId, getVideoId, type LessonAngle } from '../mediaIds';
import { STARTER_PUBLISHED_AT } from './publishedAt';
import { deriveSuitability } from './suitability';
import { deriveTrainingEffect } from './trainingEffect';
import type { BuiltWorkout, ExerciseClip, MasterClassDefinition } from './types';
import { getMasterClassId } from '../moves/masterClassId';
import { moveDefinitions } from '../moves/moveDefinitions';
import { ONE_SIDED_MOVE_IDS, type MoveId } from '../moves/moveIds';

const SECOND_SIDE_CAPTION =
  'Now change sides and keep the same pace. One side often feels less steady, so give it a few slow repetitions first.';

interface Chapter extends Pick<Exercise, 'name' | 'caption' | 'seconds' | 'side'> {
  moveId: MoveId;
  /** Selects a half-speed lesson loop. Without it, the chapter plays the full-speed loop. */
  angle?: LessonAngle;
}

function buildPracticeChapters(moveId: MoveId, caption: string): Chapter[] {
  if (!ONE_SIDED_MOVE_IDS.includes(moveId)) return [{ name: 'Practise', caption, seconds: 60, moveId }];
  return [
    { name: 'Practise', caption, seconds: 30, moveId, side: 'right' },
    { name: 'Practise the other side', caption: SECOND_SIDE_CAPTION, seconds: 30, moveId, side: 'left' },
  ];
}

function buildChapters({ moveId, captions }: MasterClassDefinition): Chapter[] {
  const easierMoveId = moveDefinitions[moveId].easierOption.moveId;
  const easierDemonstration: Pick<Chapter, 'moveId' | 'angle'> = easierMoveId
    ? { moveId: easierMoveId }
    : { moveId, angle: 'primary' };
  return [
    { name: 'Set up', caption: captions.setUp, seconds: 30, moveId, angle: 'primary' },
    { name: 'The movement', caption: captions.movement, seconds: 40, moveId, angle: 'primary' },
    { name: 'From another angle', caption: captions.secondAngle, seconds: 35, moveId, angle: 'secondary' },
    { name: 'Common mistakes', caption: captions.mistakes, seconds: 35, moveId, angle: 'primary' },
    { name: 'Make it easier', caption: captions.easierOption, seconds: 30, ...easierDemonstration },
    ...buildPracticeChapters(moveId, captions.practice),
  ];
}

export function buildMasterClass(definition: MasterClassDefinition): BuiltWorkout {
  const { moveId, title, description, style } = definition;
  const { level, bodyAreas } = moveDefinitions[moveId];
  const workoutId = getMasterClassId(moveId);
  const chapters = buildChapters(definition);
  const clips: ExerciseClip[] = chapters.map(({ angle, ...chapter }, index) => ({
    exercise: {
      id: `${workoutId}-${index + 1}`,
      workoutId,
      order: index + 1,
      section: 'main',
      gifId: getGifId(chapter.moveId, 'standard'),
      posterId: getPosterId(chapter.moveId, 'standard'),
      restSeconds: 0,
      ...chapter,
    },
    loopId: angle
      ? getLessonLoopId(chapter.moveId, angle)
      : getLoopId(chapter.moveId, 'standard', chapter.side),
  }));
  const minutes = Math.round(getTimelineSeconds(buildTimeline(clips.map((clip) => clip.exercise))) / 60);
  const moveIds = chapters.map((chapter) => chapter.moveId);
  return {
    workout: {
      id: workoutId,
      title,
      description,
      style,
      level,
      bodyAreas,
      minutes,
      ...deriveSuitability({ style, level, minutes }, moveIds),
      ...deriveTrainingEffect({ style, level, bodyAreas }, moveIds),
      moveIds: [...new Set(moveIds)],
      format: 'video',
      mediaIds: [getVideoId(workoutId)],
      posterId: getPosterId(moveId, 'standard'),
      pacing: 'handsFree',
      mainLiftIds: [],
      isMasterClass: true,
      publishedAt: STARTER_PUBLISHED_AT,
    },
    clips,
  };
}
