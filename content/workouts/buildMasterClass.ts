import type { Exercise } from '@/domain/catalog/schema';
import { buildTimeline, getTimelineSeconds } from '@/domain/player/timeline';

import {
  getGifId,
  getMusicLoopId,
  getPosterId,
  getShotGifId,
  getShotPosterId,
  getVideoId,
  type Figure,
  type Shot,
} from '../mediaIds';
import { getWorkoutMusicTrack } from './musicTrack';
import { STARTER_PUBLISHED_AT } from './publishedAt';
import { deriveSuitability } from './suitability';
import { deriveTrainingEffect } from './trainingEffect';
import type { BuiltWorkout, ExerciseClip, MasterClassDefinition } from './types';
import { getMasterClassId } from '../moves/masterClassId';
import { moveDefinitions } from '../moves/moveDefinitions';
import { ONE_SIDED_MOVE_IDS, type MoveId } from '../moves/moveIds';

const SECOND_SIDE_CAPTION =
  'Now change sides and keep the same pace. One side often feels less steady, so give it a few slow repetitions first.';

type Demonstration = Pick<Shot, 'moveId' | 'lessonView'>;
type Chapter = Demonstration & Pick<Exercise, 'name' | 'caption' | 'seconds' | 'side'>;

function buildPracticeChapters(moveId: MoveId, caption: string): Chapter[] {
  if (!ONE_SIDED_MOVE_IDS.includes(moveId)) return [{ name: 'Practise', caption, seconds: 60, moveId }];
  return [
    { name: 'Practise', caption, seconds: 30, moveId, side: 'right' },
    { name: 'Practise the other side', caption: SECOND_SIDE_CAPTION, seconds: 30, moveId, side: 'left' },
  ];
}

function buildChapters({ moveId, captions }: MasterClassDefinition): Chapter[] {
  const easierMoveId = moveDefinitions[moveId].easierOption.moveId;
  const easierDemonstration: Demonstration = easierMoveId
    ? { moveId: easierMoveId }
    : { moveId, lessonView: 'slow-primary' };
  return [
    { name: 'Set up', caption: captions.setUp, seconds: 30, moveId, lessonView: 'set-up' },
    { name: 'The movement', caption: captions.movement, seconds: 40, moveId, lessonView: 'slow-primary' },
    {
      name: 'From another angle',
      caption: captions.secondAngle,
      seconds: 35,
      moveId,
      lessonView: 'slow-secondary',
    },
    { name: 'Common mistakes', caption: captions.mistakes, seconds: 35, moveId, lessonView: 'mistake' },
    { name: 'Make it easier', caption: captions.easierOption, seconds: 30, ...easierDemonstration },
    ...buildPracticeChapters(moveId, captions.practice),
  ];
}

/** The pictures of a chapter, for when the class is played as GIFs. */
function getChapterPictures(shot: Shot): Pick<Exercise, 'gifId' | 'posterId'> {
  switch (shot.lessonView) {
    case 'set-up':
      return { gifId: getShotPosterId(shot), posterId: getShotPosterId(shot) };
    case 'mistake':
      return { gifId: getShotGifId(shot), posterId: getShotPosterId(shot) };
    default:
      return { gifId: getGifId(shot.moveId, 'standard'), posterId: getPosterId(shot.moveId, 'standard') };
  }
}

export function buildMasterClass(definition: MasterClassDefinition): BuiltWorkout {
  const { moveId, title, description, style, appearanceIndex } = definition;
  const figure: Figure = { appearanceIndex, variant: 'standard' };
  const { level, bodyAreas } = moveDefinitions[moveId];
  const workoutId = getMasterClassId(moveId);
  const chapters = buildChapters(definition);
  const clips = chapters.map(({ lessonView, ...chapter }, index): ExerciseClip => {
    const shot = { moveId: chapter.moveId, figure, lessonView, side: chapter.side };
    return {
      exercise: {
        id: `${workoutId}-${index + 1}`,
        workoutId,
        order: index + 1,
        section: 'main',
        ...getChapterPictures(shot),
        restSeconds: 0,
        ...chapter,
      },
      shot,
    };
  });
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
      posterId: getShotPosterId({ moveId, figure }),
      musicId: getMusicLoopId(getWorkoutMusicTrack({ style, isMasterClass: true })),
      pacing: 'handsFree',
      mainLiftIds: [],
      isMasterClass: true,
      publishedAt: STARTER_PUBLISHED_AT,
    },
    clips,
  };
}
