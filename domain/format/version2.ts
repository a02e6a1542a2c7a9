import { addDefaults, type MigrationStep } from './step';
import { addDayPlanFacts, addSummaryPlanFacts } from './version2Plan';
import type { Move, Recipe, Workout } from '../catalog/schema';
import { PURPOSE_BY_STYLE, REGIONS_BY_AREA } from '../catalog/vocabulary';
import { listUnique } from '../collections';
import type { Thread } from '../community/threads';
import { isMealItem } from '../meals/items';
import { DEFAULT_OPTIONAL_ANSWERS } from '../member/profile';
import type { StoredDay, StoredSummary } from '../member/storedFormat';
import type { PlayerSession } from '../player/session';
import { EMPTY_OWNED_WEIGHTS } from '../progression/ownedWeights';
import type { OrdinaryEnrollment } from '../schedule/types';
import { encodeSetLogs } from '../sets/encoding';

/** Version 1 kept no record of the program that a pregnant or postnatal member was on before. */
function findOrdinaryEnrollment({ profile, enrollment }: StoredSummary): OrdinaryEnrollment | null {
  const { stamp, programId, startDate, assignedByCoach } = enrollment;
  return profile.pregnancyStatus === 'none' ? { stamp, programId, startDate, assignedByCoach } : null;
}

function migrateSummary(summary: StoredSummary): StoredSummary {
  const profile = addDefaults(summary.profile, {
    ...DEFAULT_OPTIONAL_ANSWERS,
    gymEquipment: [],
    meditationOn: true,
    isWeekShared: false,
    ownedWeightsKg: EMPTY_OWNED_WEIGHTS,
  });
  const habits = summary.habits.map((habit) => addDefaults(habit, { edits: [], deletionStamp: null }));
  return addDefaults(addSummaryPlanFacts({ ...summary, profile, habits }), {
    hasLeftPerinatalPlan: false,
    attemptDates: [],
    ordinaryEnrollment: findOrdinaryEnrollment(summary),
    periodEvents: [],
    optionalWorkoutDates: [],
    habitOrder: null,
    staffEdits: [],
    seenStaffEditStamp: null,
    watchedMasterClassIds: [],
    menus: [],
    shoppingTicks: [],
    goal: null,
    goalStamp: null,
    goalSuspensions: [],
    strengthDigests: {},
    moveReplacements: [],
    openedUtcOffsetMinutes: summary.profile.utcOffsetMinutes,
  });
}

function migrateDay(day: StoredDay): StoredDay {
  return {
    ...addDefaults(day, { pickedUpIds: [], emptyMealSlots: [], needsPortions: true }),
    items: day.items.map((item) =>
      isMealItem(item) ? addDefaults(item, { servings: 1, leftoverOf: null }) : item,
    ),
    facts: addDefaults(addDayPlanFacts(day).facts, { matchAnswers: [], countChanges: [], mealSkips: [] }),
  };
}

/** A thread that version 1 flagged has no cover grant, and so no covering staff, until the next sweep. */
function migrateThread(thread: Thread): Thread {
  return addDefaults(thread, { unreadCounts: {}, hasUnread: {}, coverGrant: null, formerStaffIds: null });
}

function migrateWorkout(workout: Workout): Workout {
  const purpose = PURPOSE_BY_STYLE[workout.style];
  const regions = listUnique(workout.bodyAreas.flatMap((area) => REGIONS_BY_AREA[area]));
  return addDefaults(workout, {
    purpose,
    moveIds: [],
    loadedRegions: purpose === 'strength' ? regions : [],
    pacing: 'handsFree',
    mainLiftIds: [],
    pushSetCount: 0,
    pullSetCount: 0,
  });
}

function migrateMove(move: Move): Move {
  return addDefaults(move, {
    pattern: 'other',
    loadTags: [],
    isOneSided: false,
    isOnFloor: false,
    isHold: false,
    needsChair: false,
    secondsPerRep: 3,
  });
}

/** Version 1 has no ingredient table, so a line's name serves as its id. */
function migrateRecipe(recipe: Recipe): Recipe {
  const ingredients = recipe.ingredients.map((line) => addDefaults(line, { id: line.name }));
  return addDefaults(
    { ...recipe, ingredients },
    {
      hasIncompleteAllergens: true,
      keepDays: 0,
      hasRice: ingredients.some(({ name }) => /\brice$/.test(name)),
      isOvernight: recipe.steps.some((step) => /overnight|freeze/i.test(step)),
      hasOilyFish: recipe.allergens.includes('fish'),
      illustration: [],
    },
  );
}

/** From release 1.0 to 1.1. To add a stored field, make it required in its type and give its default here. */
export const STEP_TO_VERSION_2: MigrationStep = {
  documents: {
    users: (account) =>
      addDefaults(account, {
        hasUnreadCounts: false,
        alertDismissals: { trainer: {}, nutritionist: {} },
        consent: null,
        suspendedAt: null,
      }),
    members: migrateSummary,
    days: migrateDay,
    progress: (year) => addDefaults(year, { encodedSetLogs: encodeSetLogs([]) }),
    threads: migrateThread,
    peers: (row) => addDefaults(row, { trainedUntil: null }),
    connections: (connection) => addDefaults(connection, { isWithdrawn: false, cheerDates: {} }),
    messages: (message) => addDefaults(message, { event: null }),
  },
  actions: {},
  deviceRecords: {
    'catalog/index': (index: object) => ({ ...index, chunkFormatVersion: 1 }),
    threads: (threads: Thread[] | null) => threads && threads.map(migrateThread),
    'unsent/messages': (messages: object[]) =>
      messages.map((message) => ({ ...message, needsReencoding: true })),
    player: (session: PlayerSession | null) =>
      session &&
      addDefaults(session, {
        priorAttemptIds: [],
        moveReplacements: {},
        pacing: 'handsFree',
        setEntries: [],
      }),
  },
  catalogEntries: { workouts: migrateWorkout, moves: migrateMove, recipes: migrateRecipe },
};
