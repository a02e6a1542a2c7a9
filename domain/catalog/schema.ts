import { z } from 'zod/v3';

import { MAX_PROGRAM_WEEKS } from '../limits';
import { ingredientLineSchema, ingredientSchema } from './ingredientSchema';
import {
  ALLERGENS,
  BADGE_RULES,
  BODY_AREAS,
  BODY_REGIONS,
  EQUIPMENT,
  GOALS,
  HABIT_CATEGORIES,
  LEVELS,
  LOAD_KINDS,
  LOAD_TAGS,
  MEDITATION_THEMES,
  MOVEMENT_PATTERNS,
  PACINGS,
  PLACES,
  POSTNATAL_STAGE_KINDS,
  PREGNANCY_STATUSES,
  RECIPE_CATEGORIES,
  RECIPE_DIETS,
  SAFETY_TAGS,
  SET_MEASURES,
  WORKOUT_PURPOSES,
  WORKOUT_STYLES,
} from './vocabulary';

const id = z
  .string()
  .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'Expected a kebab-case id')
  .max(64);
const text = z.string().trim().min(1);
const mediaId = text;
const positiveInteger = z.number().int().positive();

const moveProgressionSchema = z.object({
  loadKind: z.enum(LOAD_KINDS),
  measure: z.enum(SET_MEASURES),
  /** The range of one set, and its increase per session, in `measure`. */
  min: positiveInteger,
  max: positiveInteger,
  step: positiveInteger,
  /** A light weight for a first session. */
  startWeightKg: z.number().positive().optional(),
  /** The adjacent steps of the move's ladder. */
  easierMoveId: id.optional(),
  harderMoveId: id.optional(),
});

export const moveSchema = z.object({
  id,
  name: text,
  level: z.enum(LEVELS),
  bodyAreas: z.enum(BODY_AREAS).array().min(1),
  equipment: z.enum(EQUIPMENT).array(),
  safetyTags: z.enum(SAFETY_TAGS).array(),
  pattern: z.enum(MOVEMENT_PATTERNS),
  loadTags: z.enum(LOAD_TAGS).array(),
  isOneSided: z.boolean(),
  isOnFloor: z.boolean(),
  /** A static position or a carry, which is timed and never counted. */
  isHold: z.boolean(),
  needsChair: z.boolean(),
  /** The tempo of a counted set. */
  secondsPerRep: z.number().positive(),
  /** Set on a move that is allowed before the strength stage. */
  earliestPostnatalStage: z.enum(POSTNATAL_STAGE_KINDS).optional(),
  /** `min` and `max` bound its range of reps or seconds. Absent for a move that she does not progress on. */
  progression: moveProgressionSchema.optional(),
  setupSteps: text.array().min(1),
  cues: text.array().min(1),
  commonMistake: text,
  easierOption: z.object({
    text,
    /** Set when the option is another illustrated move. */
    moveId: id.optional(),
    /** The demands that an option without a `moveId` adds to the move's own. */
    loadTags: z.enum(LOAD_TAGS).array().optional(),
  }),
  gifId: mediaId,
  posterId: mediaId,
  pregnantFigure: z.object({ gifId: mediaId, posterId: mediaId }).optional(),
  masterClassId: id.optional(),
});

export const workoutSchema = z.object({
  id,
  title: text,
  description: text,
  style: z.enum(WORKOUT_STYLES),
  level: z.enum(LEVELS),
  bodyAreas: z.enum(BODY_AREAS).array().min(1),
  equipment: z.enum(EQUIPMENT).array(),
  /** A chair is named beside the equipment, and does not restrict who is given the workout. */
  needsChair: z.boolean().optional(),
  places: z.enum(PLACES).array().min(1),
  minutes: positiveInteger.max(90),
  format: z.enum(['video', 'gif']),
  /** One MP4 for the `video` format; the distinct GIFs for the `gif` format. */
  mediaIds: mediaId.array().min(1),
  posterId: mediaId,
  /** Accompanies its GIFs. A video has this only if music is all of its sound, which she can then turn off. */
  musicId: mediaId.optional(),
  isMasterClass: z.boolean(),
  pregnancySafe: z.boolean(),
  /** Low enough in load for a member who has not had her postnatal check. */
  isGentle: z.boolean(),
  purpose: z.enum(WORKOUT_PURPOSES),
  /** The distinct moves of all its sections. Empty if they are unknown, as for a video without chapters. */
  moveIds: id.array(),
  /** The regions that need a day to recover from it. Empty for a light workout. */
  loadedRegions: z.enum(BODY_REGIONS).array(),
  /** The player's default. */
  pacing: z.enum(PACINGS),
  /** The lifts that it is built around, which a program repeats so that she can progress on them. */
  mainLiftIds: id.array(),
  pushSetCount: z.number().int().nonnegative(),
  pullSetCount: z.number().int().nonnegative(),
  /** The length of one more round of every circuit, and how many a plan may add. Absent if it may add none. */
  extraRound: z.object({ seconds: positiveInteger, maxCount: positiveInteger }).optional(),
  publishedAt: z.string().datetime(),
});

export const exerciseSchema = z
  .object({
    id,
    workoutId: id,
    order: positiveInteger,
    name: text,
    moveId: id,
    section: z.enum(['warmUp', 'main', 'coolDown']),
    /** Pictures show the right side; the player mirrors the GIF for `left`. */
    side: z.enum(['left', 'right']).optional(),
    gifId: mediaId,
    posterId: mediaId,
    reps: positiveInteger.optional(),
    secondsPerRep: z.number().positive().optional(),
    seconds: positiveInteger.optional(),
    restSeconds: z.number().int().nonnegative(),
    /** Shared by the sets of one round of a circuit, which an extra round repeats. */
    roundGroup: positiveInteger.optional(),
    isMainLift: z.literal(true).optional(),
    /** Teaching text, shown and spoken instead of the move's cues. */
    caption: text.optional(),
  })
  .refine((exercise) => (exercise.reps === undefined) !== (exercise.seconds === undefined), {
    path: ['seconds'],
    message: 'Expected exactly one of reps and seconds',
  })
  .refine((exercise) => (exercise.reps === undefined) === (exercise.secondsPerRep === undefined), {
    path: ['secondsPerRep'],
    message: 'Expected secondsPerRep exactly when reps is set',
  });

const workoutTemplateSchema = z.object({
  type: z.literal('workout'),
  /** In order of preference. */
  styles: z.enum(WORKOUT_STYLES).array().min(1),
  bodyArea: z.enum(BODY_AREAS),
  /** Target length as a fraction of the member's `minutesPerDay`. It grows week by week. */
  minutesRatio: z.number().min(0.3).max(1),
});

const meditationTemplateSchema = z.object({
  type: z.literal('meditation'),
  theme: z.enum(MEDITATION_THEMES),
});

export const programSchema = z.object({
  id,
  title: text,
  description: text,
  weeks: z.number().int().min(4).max(MAX_PROGRAM_WEEKS),
  level: z.enum(LEVELS),
  goals: z.enum(GOALS).array().min(1),
  pregnancyStatus: z.enum(PREGNANCY_STATUSES),
  places: z.enum(PLACES).array().min(1),
  /** The daily minutes that the program is designed around; the last criterion of assignment. */
  typicalMinutes: positiveInteger,
  /** A member starts on the first two and is offered the others in order. */
  habitIds: id.array().min(3),
  /** Meals and habits are scheduled every day, so they have no template. */
  days: z
    .object({
      week: positiveInteger,
      day: positiveInteger.max(7),
      items: z.discriminatedUnion('type', [workoutTemplateSchema, meditationTemplateSchema]).array(),
    })
    .array(),
});

/** An SVG path in a 200 by 200 square centred on the origin. It is stroked if `strokeWidth` is set, else filled. */
const illustrationLayerSchema = z.object({
  path: text,
  color: text,
  strokeWidth: positiveInteger.optional(),
});

export const recipeSchema = z.object({
  id,
  title: text,
  description: text,
  category: z.enum(RECIPE_CATEGORIES),
  diets: z.enum(RECIPE_DIETS).array(),
  allergens: z.enum(ALLERGENS).array(),
  /** Set on a recipe that version 1 published, whose `allergens` can omit those of bought products such as stock. */
  hasIncompleteAllergens: z.literal(true).optional(),
  pregnancySafe: z.boolean(),
  servings: positiveInteger,
  prepMinutes: positiveInteger,
  /** The days for which a made portion keeps in the fridge. 0 if it is eaten at once, and at most 1 with rice. */
  keepDays: z.number().int().min(0).max(2),
  hasRice: z.boolean(),
  /** It needs an unattended wait of an hour or more, which `prepMinutes` excludes. */
  isOvernight: z.boolean(),
  hasOilyFish: z.boolean(),
  /** Quantities make `servings` servings. */
  ingredients: ingredientLineSchema.array().min(1),
  steps: text.array().min(1),
  /** Energy and macros are per serving. */
  kcal: positiveInteger,
  proteinG: z.number().nonnegative(),
  carbsG: z.number().nonnegative(),
  fatG: z.number().nonnegative(),
  /** From back to front. Empty for a recipe that version 1 published. */
  illustration: illustrationLayerSchema.array(),
});

const tipSchema = z.object({
  id,
  text,
  /** The statuses that it is shown to. Absent if it applies to all. */
  pregnancyStatuses: z.enum(PREGNANCY_STATUSES).array().min(1).optional(),
  /** The last week of pregnancy in which it is shown, if her due date is known. */
  lastPregnancyWeek: positiveInteger.optional(),
  /** The allergens of the foods that it recommends. */
  allergens: z.enum(ALLERGENS).array().optional(),
});

export const meditationSchema = z.object({
  id,
  title: text,
  description: text,
  theme: z.enum(MEDITATION_THEMES),
  minutes: positiveInteger,
  audioId: mediaId,
  /** One sentence per entry, in time order. */
  guidance: z.object({ atSeconds: z.number().int().nonnegative(), text }).array().min(1),
});

export const habitSchema = z.object({
  id,
  title: text.max(60),
  category: z.enum(HABIT_CATEGORIES),
  reason: text,
  twoMinuteVersion: text,
  /** Example endings of "After I …" and "I will …". */
  exampleCue: text,
  exampleRoutine: text,
});

export const badgeSchema = z.object({
  id,
  name: text,
  rule: z.enum(BADGE_RULES),
  /** A percentage for `habitStrength`; a count for every other rule. */
  threshold: positiveInteger,
  criteria: text,
  /** Inline, so that a badge earned offline can be drawn. */
  artworkSvg: text,
});

export const catalogContentSchema = z.object({
  moves: moveSchema.array(),
  workouts: workoutSchema.array(),
  exercises: exerciseSchema.array(),
  programs: programSchema.array(),
  recipes: recipeSchema.array(),
  ingredients: ingredientSchema.array(),
  tips: tipSchema.array(),
  meditations: meditationSchema.array(),
  habits: habitSchema.array(),
  badges: badgeSchema.array(),
});

export type MoveProgression = z.infer<typeof moveProgressionSchema>;
export type Move = z.infer<typeof moveSchema>;
/** `extraRoundCount` is set on a variant with extra rounds, which is derived and never published. */
export type Workout = z.infer<typeof workoutSchema> & { extraRoundCount?: number };
export type Exercise = z.infer<typeof exerciseSchema>;
export type WorkoutTemplate = z.infer<typeof workoutTemplateSchema>;
export type Program = z.infer<typeof programSchema>;
export type IllustrationLayer = z.infer<typeof illustrationLayerSchema>;
export type Recipe = z.infer<typeof recipeSchema>;
export type Tip = z.infer<typeof tipSchema>;
export type Meditation = z.infer<typeof meditationSchema>;
export type Habit = z.infer<typeof habitSchema>;
export type Badge = z.infer<typeof badgeSchema>;
export type CatalogContent = z.infer<typeof catalogContentSchema>;
