import type { Block, SetNotation } from './types';
import type { MoveId } from '../moves/moveIds';

/** Eight 8-counts. */
const PRACTICE_SECONDS = 32;
/** Four 8-counts. */
const ROUTINE_STEP_SECONDS = 16;

interface DanceRoutine extends Pick<Block, 'rounds' | 'finalRestSeconds'> {
  steps: MoveId[];
}

function createPracticeBlock(step: MoveId): Block {
  return { rounds: 1, restSeconds: 0, hasFixedRounds: true, sets: [`${step} ${PRACTICE_SECONDS}s`] };
}

function createRunThroughBlock(steps: MoveId[]): Block {
  return {
    rounds: 1,
    restSeconds: 0,
    hasFixedRounds: true,
    firstSetCaption: 'From the top. Join up the steps so far.',
    sets: listRoutineSets(steps),
  };
}

function listRoutineSets(steps: MoveId[]): SetNotation[] {
  return steps.map((step): SetNotation => `${step} ${ROUTINE_STEP_SECONDS}s`);
}

/** Each of `steps` is practised alone, then appended to those before it. The complete routine repeats `rounds` times. */
export function buildDanceRoutine({ steps, rounds, finalRestSeconds }: DanceRoutine): Block[] {
  const buildUpBlocks = steps.flatMap((step, index) => {
    const isPartialRoutine = index > 0 && index < steps.length - 1;
    return isPartialRoutine
      ? [createPracticeBlock(step), createRunThroughBlock(steps.slice(0, index + 1))]
      : [createPracticeBlock(step)];
  });
  return [
    ...buildUpBlocks,
    {
      rounds,
      restSeconds: 0,
      finalRestSeconds,
      firstSetCaption: 'The whole routine, from the top.',
      sets: listRoutineSets(steps),
    },
  ];
}
