import type { Exercise, Workout } from '@/domain/catalog/schema';

import type { Shot } from '../mediaIds';
import type { MoveId } from '../moves/moveIds';

/** A timed set (`'wall-sit 30s'`) or a counted set (`'squat x12'`). For a one-sided move it is per side. */
export type SetNotation = `${MoveId} ${number}s` | `${MoveId} x${number}`;

/** A circuit: `sets` in order, repeated `rounds` times. */
export interface Block {
  /** Marks the straight sets of one move that recurs through a strength program. */
  isMainLift?: true;
  rounds: number;
  /** The rest after each set. */
  restSeconds: number;
  /** Replaces `restSeconds` after the last set of the last round. */
  finalRestSeconds?: number;
  /** Shown and spoken in each set instead of the move's cues. */
  caption?: string;
  /** Replaces `caption` in the first set of each round. */
  firstSetCaption?: string;
  /** Excludes the block from extra rounds. */
  hasFixedRounds?: boolean;
  sets: SetNotation[];
}

type AuthoredField = 'id' | 'title' | 'description' | 'style' | 'level' | 'bodyAreas' | 'minutes' | 'format';

export interface WorkoutDefinition extends Pick<Workout, AuthoredField> {
  /** Defaults to the purpose of its style. */
  purpose?: Workout['purpose'];
  posterMoveId: MoveId;
  warmUp: SetNotation[];
  main: Block[];
  coolDown: SetNotation[];
}

export interface MasterClassDefinition extends Pick<Workout, 'title' | 'description' | 'style'> {
  moveId: MoveId;
  /** The appearance of its instructor. See `createAppearance`. */
  appearanceIndex: number;
  captions: {
    setUp: string;
    movement: string;
    secondAngle: string;
    /** Starts with the fault that is drawn, from `MISTAKES`. */
    mistakes: string;
    easierOption: string;
    practice: string;
  };
}

/** An exercise with the shot that shows it in a video. `shot` is a build input and is not published. */
export interface ExerciseClip {
  exercise: Exercise;
  shot: Shot;
}

export interface BuiltWorkout {
  workout: Workout;
  clips: ExerciseClip[];
}
