import type { HealthWorkout } from '@/domain/health/imports';

import type { PermissionStatus } from './permission';

/** `unavailable` if the phone has no health store. iOS reports `granted` even when she denies reading. */
export type HealthPermission = PermissionStatus | 'unavailable';

export interface HealthSource {
  requestPermission(): Promise<HealthPermission>;
  /** The current permission. Shows no prompt. */
  getPermission(): Promise<HealthPermission>;
  /** Every workout that started at or after `since`, from all pages. Rejects if the store cannot be read. */
  readWorkouts(since: Date): Promise<HealthWorkout[]>;
}
