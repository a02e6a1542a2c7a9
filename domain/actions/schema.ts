import { z } from 'zod/v3';

import { MEAL_SLOTS } from '../catalog/vocabulary';
import { MAX_UTC_OFFSET_MINUTES } from '../dates';
import { habitPlanSchema } from '../habits/plan';
import { MAX_LOG_MINUTES } from '../limits';
import { editableProfileSchema, onboardingAnswersSchema } from '../member/profile';
import { progressEntrySchema } from '../progress/schema';
import { dateKeySchema, idSchema, titleSchema } from '../validation';

const instant = z.number().int().min(0).max(Date.UTC(2200, 0));
const workoutItemId = idSchema.startsWith('workout:');
const logMinutes = z.number().min(0.5).max(MAX_LOG_MINUTES);
/** The photos that she removed from a progress entry. A format version 1 action lacks this field. */
const removedPhotoIds = idSchema.array().max(100).optional();

function defineAction<Type extends string, Shape extends z.ZodRawShape>(type: Type, shape: Shape) {
  return z
    .object({
      id: idSchema.max(64),
      at: instant,
      zone: z.string().regex(/^[\w+:/-]{1,64}$/),
      utcOffsetMinutes: z.number().int().min(-720).max(MAX_UTC_OFFSET_MINUTES),
      heldDate: dateKeySchema.optional(),
      type: z.literal(type),
      ...shape,
    })
    .strict();
}

export const actionSchema = z.discriminatedUnion('type', [
  defineAction('completeOnboarding', { answers: onboardingAnswersSchema }),
  defineAction('updateProfile', {
    changes: editableProfileSchema.partial(),
    /** True keeps her program where another matches `changes` better. An unsafe one is always replaced. */
    keepsProgram: z.boolean().optional(),
  }),
  /** Sent when the date, the zone or the catalogue has changed since her last action. */
  defineAction('openDay', {}),

  defineAction('tickHabit', { date: dateKeySchema, done: z.boolean(), habitId: idSchema }),
  defineAction('tickMeditation', { date: dateKeySchema, done: z.boolean(), meditationId: idSchema }),
  defineAction('tickMeal', {
    date: dateKeySchema,
    done: z.boolean(),
    slot: z.enum(MEAL_SLOTS),
    recipeId: idSchema,
    /** True for a recipe eaten in addition to the slot's planned one. */
    isExtra: z.boolean().optional(),
  }),
  defineAction('tickWorkout', {
    date: dateKeySchema,
    done: z.boolean(),
    itemId: workoutItemId,
    workoutId: idSchema,
    /** A watch record to use instead of a new log, or null if she said that none is this workout. */
    watchRecordId: idSchema.nullish(),
  }),

  // For these two, `at` is the instant she started, which decides the date.
  defineAction('finishWorkout', {
    logId: idSchema,
    workoutId: idSchema,
    minutes: logMinutes,
    /** The schedule item that the workout was on her device, on any date. */
    itemId: workoutItemId.optional(),
    /** True if the log counts beside any other of the workout. Defaults to true only without `itemId`. */
    isRepeat: z.boolean().optional(),
  }),
  defineAction('finishMeditation', { logId: idSchema, meditationId: idSchema }),
  defineAction('logActivity', {
    date: dateKeySchema,
    logId: idSchema,
    title: titleSchema,
    minutes: logMinutes,
    startedAt: instant.nullable(),
    /** True if she left `startedAt` at the form's default. */
    isStartEstimated: z.boolean().optional(),
  }),
  defineAction('importWatchRecord', {
    date: dateKeySchema,
    recordId: idSchema,
    title: titleSchema,
    startedAt: instant,
    endedAt: instant,
    pausedSeconds: z.number().int().min(0).optional(),
    /** True if the health store has deleted or superseded the record. */
    isRetracted: z.boolean().optional(),
    /** Where an earlier version of the record is stored, if the device knows of one. */
    previousDate: dateKeySchema.optional(),
  }),
  defineAction('answerWatchMatch', {
    date: dateKeySchema,
    logId: idSchema,
    recordId: idSchema,
    isSame: z.boolean(),
  }),
  defineAction('correctLogMinutes', { date: dateKeySchema, logId: idSchema, minutes: logMinutes }),
  defineAction('rateEffort', {
    date: dateKeySchema,
    logId: idSchema,
    effort: z.number().int().min(1).max(5),
  }),
  defineAction('removeLog', { date: dateKeySchema, logId: idSchema }),

  defineAction('startProgram', { programId: idSchema }),
  defineAction('setPaused', { isPaused: z.boolean() }),
  defineAction('swapWorkout', { date: dateKeySchema, itemId: idSchema, workoutId: idSchema }),
  defineAction('moveWorkout', { date: dateKeySchema, itemId: idSchema, toDate: dateKeySchema }),
  defineAction('planMeal', { date: dateKeySchema, slot: z.enum(MEAL_SLOTS), recipeId: idSchema }),
  defineAction('answerEffortOffer', {
    answer: z.enum(['easier', 'harder', 'keep']),
    ratedWorkoutIds: z.array(idSchema).max(2).optional(),
  }),

  defineAction('adoptHabit', { habitId: idSchema, customTitle: titleSchema.optional() }),
  defineAction('dropHabit', { habitId: idSchema }),
  defineAction('declineHabit', { habitId: idSchema }),
  defineAction('setHabitPlan', { habitId: idSchema, plan: habitPlanSchema }),

  defineAction('saveProgressEntry', {
    entry: progressEntrySchema,
    previousDate: dateKeySchema.optional(),
    removedPhotoIds,
  }),
  defineAction('removeProgressEntry', { date: dateKeySchema, entryId: idSchema, removedPhotoIds }),

  defineAction('markReview', { weekStart: dateKeySchema, state: z.enum(['seen', 'accepted']) }),
  defineAction('setFavourite', {
    kind: z.enum(['workout', 'recipe']),
    contentId: idSchema,
    isFavourite: z.boolean(),
  }),
  defineAction('markMasterClassWatched', { workoutId: idSchema }),
  defineAction('markBadgesAnnounced', { badgeIds: idSchema.array().max(100) }),
]);

export type Action = z.infer<typeof actionSchema>;
export type ActionType = Action['type'];
export type ActionOf<Type extends ActionType> = Extract<Action, { type: Type }>;

/** An action without the id and moment that are added when it is dispatched. */
export type ActionPayload = {
  [Type in ActionType]: Omit<ActionOf<Type>, 'id' | 'at' | 'zone' | 'utcOffsetMinutes'>;
}[ActionType];
