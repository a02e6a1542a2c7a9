import type { HealthWorkout } from '@/domain/health/imports';

import type { PermissionStatus } from './permission';

export interface HealthSource {
  /** `unavailable` if the phone has no health store. iOS reports `granted` even when she denies reading. */
  requestPermission(): Promise<PermissionStatus | 'unavailable'>;
  /** Every workout that started at or after `since`, from all pages. Rejects if the store cannot be read. */
  readWorkouts(since: Date): Promise<HealthWorkout[]>;
}
