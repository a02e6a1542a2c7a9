import { findById, groupByKey } from '../collections';
import { memoizeByIdentity } from '../memoize';
import { addExtraRounds, getBaseWorkoutId, listWorkoutVariants } from './extraRounds';
import type { CatalogIngredient } from './ingredientSchema';
import type { CatalogSection, PublishedContent } from './published';
import type { Badge, Exercise, Habit, Meditation, Move, Program, Recipe, Tip, Workout } from './schema';

type Retirable<Entry> = Entry & { isRetired?: boolean };

export interface CatalogTable<Entry> {
  /** The entries on offer. */
  list(): Entry[];
  /** Also finds an entry that an earlier version published and this one has retired. */
  find(id: string): Retirable<Entry> | undefined;
}

export interface Catalog {
  version: string;
  moves: CatalogTable<Move>;
  workouts: CatalogTable<Workout>;
  exercises: CatalogTable<Exercise>;
  programs: CatalogTable<Program>;
  recipes: CatalogTable<Recipe>;
  ingredients: CatalogTable<CatalogIngredient>;
  tips: CatalogTable<Tip>;
  meditations: CatalogTable<Meditation>;
  habits: CatalogTable<Habit>;
  badges: CatalogTable<Badge>;
  media: CatalogTable<PublishedContent['media'][number]>;
}

function createTable<Entry extends { id: string }>(
  loadEntries: () => Retirable<Entry>[],
): CatalogTable<Entry> {
  let entriesById: Map<string, Retirable<Entry>> | undefined;
  let offeredEntries: Entry[] | undefined;
  const getEntriesById = () => (entriesById ??= new Map(loadEntries().map((entry) => [entry.id, entry])));
  return {
    list: () => (offeredEntries ??= [...getEntriesById().values()].filter((entry) => !entry.isRetired)),
    find: (id) => getEntriesById().get(id),
  };
}

/** Its `find` also resolves the id of a variant with extra rounds. */
function createWorkoutTable(loadEntries: () => Retirable<Workout>[]): CatalogTable<Workout> {
  const published = createTable(loadEntries);
  function findVariant(id: string) {
    const base = published.find(getBaseWorkoutId(id));
    return base && findById(listWorkoutVariants(base), id);
  }
  return { list: published.list, find: (id) => published.find(id) ?? findVariant(id) };
}

/** Each section is loaded on first use, so a launch pays only for the sections that Today shows. */
export function createCatalog(
  version: string,
  loadSection: <Section extends CatalogSection>(section: Section) => PublishedContent[Section],
): Catalog {
  return {
    version,
    moves: createTable(() => loadSection('moves')),
    workouts: createWorkoutTable(() => loadSection('workouts')),
    exercises: createTable(() => loadSection('exercises')),
    programs: createTable(() => loadSection('programs')),
    recipes: createTable(() => loadSection('recipes')),
    ingredients: createTable(() => loadSection('ingredients')),
    tips: createTable(() => loadSection('tips')),
    meditations: createTable(() => loadSection('meditations')),
    habits: createTable(() => loadSection('habits')),
    badges: createTable(() => loadSection('badges')),
    media: createTable(() => loadSection('media')),
  };
}

const groupExercisesByWorkout = memoizeByIdentity((exercises: Exercise[]) =>
  groupByKey(exercises, ({ workoutId }) => workoutId),
);

/** One exercise per set, in order, with the extra rounds of a variant. */
export function listExercises(catalog: Catalog, workoutId: string): Exercise[] {
  const published = groupExercisesByWorkout(catalog.exercises.list()).get(getBaseWorkoutId(workoutId)) ?? [];
  const exercises = [...published].sort((first, second) => first.order - second.order);
  const workout = catalog.workouts.find(workoutId);
  return workout?.extraRoundCount ? addExtraRounds(exercises, workout) : exercises;
}
