import type { HealthSource } from '@/types/health';

/** Browsers have no health store. */
export const healthSource: HealthSource | undefined = undefined;
