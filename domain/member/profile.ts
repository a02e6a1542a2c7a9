import { z } from 'zod/v3';

import {
  ALLERGENS,
  BODY_LIMITS,
  DIETS,
  GOALS,
  HOME_EQUIPMENT,
  LEVELS,
  MEAL_SLOTS,
  PLACES,
  PREGNANCY_STATUSES,
} from '../catalog/vocabulary';
import { MAX_HOUSEHOLD_SIZE, MAX_NAME_LENGTH, MIN_NAME_LENGTH } from '../limits';
import { UNITS } from '../progress/measures';
import { ownedWeightsSchema } from '../progression/ownedWeights';
import { createLineSchema, dateKeySchema, idSchema, timeOfDaySchema } from '../validation';
import { dayMinutesSchema, trainingDaysSchema } from './trainingDays';

export const displayNameSchema = createLineSchema(MIN_NAME_LENGTH, MAX_NAME_LENGTH, 'nameLength');

const optionalAnswersSchema = z.object({
  /** Null follows her program's own days. */
  trainingDays: trainingDaysSchema.nullable(),
  limits: z.enum(BODY_LIMITS).array().max(BODY_LIMITS.length),
  dueDate: dateKeySchema.nullable(),
  birthDate: dateKeySchema.nullable(),
  hadCaesarean: z.boolean().nullable(),
  /** Null follows `reminderTime`. */
  weekendReminderTime: timeOfDaySchema.nullable(),
  avoidedAllergens: z.enum(ALLERGENS).array().max(ALLERGENS.length),
  /** How many she cooks dinner for, herself included. */
  dinnerHouseholdSize: z.number().int().min(1).max(MAX_HOUSEHOLD_SIZE),
  /** Empty turns meals off. */
  plannedMealSlots: z.enum(MEAL_SLOTS).array().max(MEAL_SLOTS.length),
});

type OptionalAnswers = z.infer<typeof optionalAnswersSchema>;

export const DEFAULT_OPTIONAL_ANSWERS: OptionalAnswers = {
  trainingDays: null,
  limits: [],
  dueDate: null,
  birthDate: null,
  hadCaesarean: null,
  weekendReminderTime: null,
  avoidedAllergens: [],
  dinnerHouseholdSize: 1,
  plannedMealSlots: [...MEAL_SLOTS],
};

export const onboardingAnswersSchema = z
  .object({
    displayName: displayNameSchema,
    goals: z.enum(GOALS).array().min(1, 'goalRequired').max(GOALS.length),
    level: z.enum(LEVELS),
    places: z.enum(PLACES).array().min(1, 'placeRequired').max(PLACES.length),
    equipment: z.enum(HOME_EQUIPMENT).array().max(HOME_EQUIPMENT.length),
    /** The part of `equipment` that selecting the gym added, and that deselecting it removes. */
    gymEquipment: z.enum(HOME_EQUIPMENT).array().max(HOME_EQUIPMENT.length).optional(),
    minutesPerDay: dayMinutesSchema,
    diet: z.enum(DIETS),
    pregnancyStatus: z.enum(PREGNANCY_STATUSES),
    hasHadPostnatalCheck: z.boolean(),
    reminderTime: timeOfDaySchema,
    leaderboardVisible: z.boolean(),
    ...optionalAnswersSchema.partial().shape,
  })
  .strict();

export const editableProfileSchema = onboardingAnswersSchema.extend({
  hasSeenSafetyAdvice: z.boolean(),
  classRemindersOn: z.boolean(),
  habitRemindersOn: z.boolean(),
  habitReminderTime: timeOfDaySchema,
  meditationOn: z.boolean(),
  /** Her `plannedMealSlots` when she last turned meals off. */
  previousMealSlots: z.enum(MEAL_SLOTS).array().min(1).max(MEAL_SLOTS.length).optional(),
  isVisibleToPregnancyPeers: z.boolean(),
  isWeekShared: z.boolean(),
  units: z.enum(UNITS),
  ownedWeightsKg: ownedWeightsSchema,
  photoId: idSchema.nullable(),
});

export type OnboardingAnswers = z.infer<typeof onboardingAnswersSchema>;
export type EditableProfile = z.infer<typeof editableProfileSchema>;

export interface Profile extends Omit<EditableProfile, keyof OptionalAnswers>, OptionalAnswers {
  timezone: string;
  utcOffsetMinutes: number;
}

/** The profile fields that decide a member's program and workouts. */
export const WORKOUT_PLAN_FIELDS = [
  'goals',
  'level',
  'places',
  'equipment',
  'minutesPerDay',
  'pregnancyStatus',
  'hasHadPostnatalCheck',
  'trainingDays',
  'limits',
  'dueDate',
  'birthDate',
  'hadCaesarean',
] as const;

/** The profile fields that decide a member's plan. */
export const PLAN_FIELDS = [...WORKOUT_PLAN_FIELDS, 'diet', 'avoidedAllergens', 'plannedMealSlots'] as const;

export type PlanProfile = Pick<Profile, (typeof PLAN_FIELDS)[number]>;
