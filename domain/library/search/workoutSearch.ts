import { createSearch, type Search } from './createSearch';
import { buildTextIndex, type SearchTexts, type TextIndex } from './textIndex';
import { WORKOUT_THESAURUS } from './workoutThesaurus';
import type { Catalog } from '../../catalog/catalog';
import type { Move, Workout } from '../../catalog/schema';
import type { BodyArea, Equipment, Level, Place, WorkoutStyle } from '../../catalog/vocabulary';
import { listLibraryPlaces } from '../workoutFilters';

interface WorkoutLabels {
  style: Record<WorkoutStyle, string>;
  level: Record<Level, string>;
  format: Record<Workout['format'], string>;
  bodyArea: Record<BodyArea, string>;
  place: Record<Place, string>;
  equipment: Record<Equipment | 'none', string>;
}

interface WorkoutMoves {
  main: Set<Move>;
  all: Set<Move>;
}

/** The areas of "legs, bums and tums", a British class. */
const LBT_AREAS: BodyArea[] = ['legs', 'glutes', 'abs'];
const SLOW_STYLES: WorkoutStyle[] = ['yoga', 'stretching'];

const TAG_RULES = Object.entries<(workout: Workout, moves: Move[]) => boolean>({
  workout: (workout) => !workout.isMasterClass,
  masterclass: (workout) => workout.isMasterClass,
  quick: (workout) => workout.minutes <= 10 && !workout.isMasterClass,
  long: (workout) => workout.minutes >= 30,
  gentle: ({ isGentle, level, style }) => isGentle || (level === 'beginner' && SLOW_STYLES.includes(style)),
  lbt: (workout) => workout.bodyAreas.filter((area) => LBT_AREAS.includes(area)).length > 1,
  'pregnancy safe': (workout) => workout.pregnancySafe && workout.style !== 'postnatal',
  'low impact': (_, moves) => moves.length > 0 && !moves.some((move) => move.safetyTags.includes('jump')),
});

function groupMovesByWorkoutId(catalog: Catalog): Map<string, WorkoutMoves> {
  const movesByWorkoutId = new Map<string, WorkoutMoves>();
  for (const { workoutId, moveId, section } of catalog.exercises.list()) {
    const move = catalog.moves.find(moveId);
    if (!move) continue;
    const moves = movesByWorkoutId.get(workoutId) ?? { main: new Set(), all: new Set() };
    moves.all.add(move);
    if (section === 'main') moves.main.add(move);
    movesByWorkoutId.set(workoutId, moves);
  }
  return movesByWorkoutId;
}

function listWorkoutTexts(
  workout: Workout,
  moves: WorkoutMoves | undefined,
  labels: WorkoutLabels,
): SearchTexts {
  const allMoves = [...(moves?.all ?? [])];
  const equipment = workout.equipment.length > 0 ? workout.equipment : (['none'] as const);
  const taughtMoves = allMoves.filter(({ masterClassId }) => masterClassId === workout.id);
  return {
    // A second title ranks a master class above the workouts that are named after its move.
    title: [workout.title, ...taughtMoves.map(({ name }) => name)],
    category: [
      labels.style[workout.style],
      labels.level[workout.level],
      labels.format[workout.format],
      ...workout.bodyAreas.map((area) => labels.bodyArea[area]),
      ...listLibraryPlaces(workout).map((place) => labels.place[place]),
      ...equipment.map((item) => labels.equipment[item]),
    ],
    tag: [
      String(workout.minutes),
      ...TAG_RULES.filter(([, appliesTo]) => appliesTo(workout, allMoves)).map(([tag]) => tag),
    ],
    part: allMoves.filter((move) => moves?.main.has(move)).map(({ name }) => name),
    minorPart: allMoves.filter((move) => !moves?.main.has(move)).map(({ name }) => name),
  };
}

function buildWorkoutIndex(catalog: Catalog, labels: WorkoutLabels): TextIndex<Workout> {
  const movesByWorkoutId = groupMovesByWorkoutId(catalog);
  return buildTextIndex(
    catalog.workouts.list(),
    (workout) => listWorkoutTexts(workout, movesByWorkoutId.get(workout.id), labels),
    WORKOUT_THESAURUS,
  );
}

/** Searches workouts and master classes. */
export function createWorkoutSearch(catalog: Catalog, labels: WorkoutLabels): Search<Workout> {
  return createSearch({
    entries: catalog.workouts.list(),
    buildIndex: () => buildWorkoutIndex(catalog, labels),
    quantities: { minutes: { getValue: (workout) => workout.minutes, defaultComparison: 'exact' } },
  });
}
