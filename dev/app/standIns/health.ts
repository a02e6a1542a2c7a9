import type { HealthPermission, HealthSource } from '@/types/health';

import { readControls } from './controls';

async function getPermission(): Promise<HealthPermission> {
  return (await readControls()).isHealthDenied ? 'denied' : 'granted';
}

export const healthStandIn: HealthSource = {
  requestPermission: getPermission,
  getPermission,

  async readWorkouts(since) {
    const { isHealthDenied, watchWorkouts } = await readControls();
    if (isHealthDenied) throw new Error('readWorkouts was refused because isHealthDenied is set');
    return watchWorkouts.filter((workout) => workout.startedAt >= since.getTime());
  },
};
