import type { z } from 'zod/v3';

import { onboardingAnswersSchema } from '../member/profile';
import { trainingDaysSchema } from '../member/trainingDays';

/** The profile fields that her staff may change. */
export const trainingSettingsSchema = onboardingAnswersSchema
  .pick({ level: true, minutesPerDay: true })
  .extend({ trainingDays: trainingDaysSchema })
  .partial();

export type TrainingSettings = z.infer<typeof trainingSettingsSchema>;

export const TRAINING_FIELDS = trainingSettingsSchema.keyof().options;
