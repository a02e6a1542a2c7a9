import { toEasierExercise } from './easierOption';
import type { PlayerSession } from './session';
import type { PlannedSet } from './setEntries';
import { isSideSwitch, type Segment } from './timeline';
import type { Catalog } from '../catalog/catalog';
import type { Exercise, Workout } from '../catalog/schema';
import type { Member } from '../member/types';
import { suggestSet } from '../progression/suggestSet';
import type { DayProfile } from '../schedule/types';
import { listMoveSessions } from '../sets/history';
import { getMeasuredMove, isLoggedExercise } from '../sets/loggedExercises';
import { isSameMove } from '../sets/moveSets';

export interface SetPlanInput {
  member: Member;
  profile: DayProfile;
  easierMoveIds: string[];
}

interface SetExercises {
  first: Exercise;
  secondSide?: Exercise;
}

/** A circuit that plays hands-free logs no sets, since she is not asked for its reps or weights. */
export function isLoggingSets(workout: Workout, session: Pick<PlayerSession, 'pacing'>): boolean {
  return workout.pacing === 'selfPaced' || session.pacing === 'selfPaced';
}

/** True if `workout` has a counted set that can wait for her confirmation. */
export function canChoosePacing(workout: Workout, exercises: Exercise[]): boolean {
  return (
    workout.format === 'gif' &&
    exercises.some(({ section, reps }) => section === 'main' && reps !== undefined)
  );
}

function groupBySet(exercises: Exercise[]): SetExercises[] {
  const groups: SetExercises[] = [];
  for (const exercise of exercises) {
    const lastGroup = groups.at(-1);
    if (lastGroup && isSideSwitch(lastGroup.first, exercise)) lastGroup.secondSide = exercise;
    else groups.push({ first: exercise });
  }
  return groups;
}

function getSetsByExerciseId(
  exercises: Exercise[],
  { member, profile, easierMoveIds }: SetPlanInput,
  catalog: Catalog,
): Map<string, PlannedSet> {
  const groups = groupBySet(exercises.filter((exercise) => isLoggedExercise(exercise, catalog)));
  const setsByExerciseId = new Map<string, PlannedSet>();
  for (const group of groups) {
    const { first, secondSide } = group;
    const moveGroups = groups.filter((other) =>
      isSameMove(getMeasuredMove(other.first), getMeasuredMove(first)),
    );
    const exercise = easierMoveIds.includes(first.moveId) ? toEasierExercise(first, profile, catalog) : first;
    const move = catalog.moves.find(exercise.moveId);
    if (!move) continue;
    const { moveId, measure } = getMeasuredMove(exercise);
    const set = {
      id: `${exercise.id}/${moveId}`,
      move,
      moveId,
      measure,
      number: moveGroups.indexOf(group) + 1,
      count: moveGroups.length,
      suggestion: suggestSet(member, { exercise, date: profile.date }, catalog),
      lastSession: listMoveSessions(member.progress, moveId).findLast(
        (session) => session.measure === measure,
      ),
    };
    setsByExerciseId.set(first.id, { ...set, hasSecondSide: secondSide !== undefined });
    if (secondSide) setsByExerciseId.set(secondSide.id, { ...set, hasSecondSide: false });
  }
  return setsByExerciseId;
}

/** Gives each segment of a logged exercise its `set`. A set done with Easier is a set of the easier move. */
export function addPlannedSets(timeline: Segment[], input: SetPlanInput, catalog: Catalog): Segment[] {
  const exercises = timeline.filter(({ kind }) => kind === 'work').map(({ exercise }) => exercise);
  const setsByExerciseId = getSetsByExerciseId(exercises, input, catalog);
  return timeline.map((segment) => ({ ...segment, set: setsByExerciseId.get(segment.exercise.id) }));
}
