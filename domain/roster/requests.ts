import { z } from 'zod/v3';

import { idSchema } from '../validation';
import { ALERT_REASONS } from './alertReasons';

export const dismissalRequestSchema = z
  .object({ memberId: idSchema, reasons: z.array(z.enum(ALERT_REASONS)).min(1).max(ALERT_REASONS.length) })
  .strict();

export type DismissalRequest = z.infer<typeof dismissalRequestSchema>;
