import type { Exercise } from '@/domain/catalog/schema';

import { getGifId, getMusicLoopId, getPosterId, getShotPosterId, getVideoId } from '../mediaIds';
import { expandBlock } from './expandBlock';
import { deriveExtraRound } from './extraRound';
import { getGapSeconds } from './gapSeconds';
import { INSTRUCTOR_BY_STYLE } from './instructors';
import { derivePacing, getMainLiftFields, listMainLiftIds } from './mainLifts';
import { getWorkoutMusicTrack } from './musicTrack';
import { STARTER_PUBLISHED_AT } from './publishedAt';
import { deriveSuitability } from './suitability';
import { deriveTrainingEffect } from './trainingEffect';
import type { Block, BuiltWorkout, ExerciseClip, WorkoutDefinition } from './types';
import { moveDefinitions } from '../moves/moveDefinitions';

function expandSection(section: Exercise['section'], block: Block, sideSwitchSeconds: number) {
  return expandBlock(block, sideSwitchSeconds).map((set) => ({ ...set, section }));
}

/** Marks the first round of `block` as the one that an extra round repeats. */
function expandMainBlock(block: Block, blockIndex: number, sideSwitchSeconds: number) {
  const sets = expandSection('main', block, sideSwitchSeconds);
  if (block.hasFixedRounds) return sets;
  const setsPerRound = sets.length / block.rounds;
  return sets.map((set, index) => (index < setsPerRound ? { ...set, roundGroup: blockIndex + 1 } : set));
}

export function buildWorkout(definition: WorkoutDefinition): BuiltWorkout {
  const { posterMoveId, warmUp, main, coolDown, ...publishedFields } = definition;
  const instructor = INSTRUCTOR_BY_STYLE[definition.style];
  const { variant } = instructor;
  const gapSeconds = getGapSeconds(definition.style);
  const mainSets = main.flatMap((block, index) => expandMainBlock(block, index, gapSeconds.sideSwitch));
  const sets = [
    ...expandSection(
      'warmUp',
      { rounds: 1, restSeconds: gapSeconds.warmUp, sets: warmUp },
      gapSeconds.sideSwitch,
    ),
    ...mainSets,
    ...expandSection(
      'coolDown',
      { rounds: 1, restSeconds: gapSeconds.coolDown, finalRestSeconds: 0, sets: coolDown },
      gapSeconds.sideSwitch,
    ),
  ];
  const mainLiftIds = listMainLiftIds(definition);
  const clips: ExerciseClip[] = sets.map((set, index) => ({
    exercise: {
      id: `${definition.id}-${index + 1}`,
      workoutId: definition.id,
      order: index + 1,
      name: moveDefinitions[set.moveId].name,
      gifId: getGifId(set.moveId, variant),
      posterId: getPosterId(set.moveId, variant),
      ...set,
      ...getMainLiftFields(set, mainLiftIds),
    },
    shot: { moveId: set.moveId, figure: instructor, side: set.side },
  }));
  const moveIds = [...new Set(sets.map((set) => set.moveId))];
  const gifIds = moveIds.map((moveId) => getGifId(moveId, variant));
  return {
    workout: {
      ...publishedFields,
      ...deriveSuitability(definition, moveIds),
      ...deriveTrainingEffect(
        definition,
        mainSets.map((set) => set.moveId),
      ),
      ...deriveExtraRound(
        definition,
        clips.map((clip) => clip.exercise),
      ),
      moveIds,
      mediaIds: definition.format === 'video' ? [getVideoId(definition.id)] : gifIds,
      posterId:
        definition.format === 'video'
          ? getShotPosterId({ moveId: posterMoveId, figure: instructor })
          : getPosterId(posterMoveId, variant),
      musicId: getMusicLoopId(getWorkoutMusicTrack({ style: definition.style, isMasterClass: false })),
      pacing: derivePacing(definition),
      mainLiftIds,
      isMasterClass: false,
      publishedAt: STARTER_PUBLISHED_AT,
    },
    clips,
  };
}
