import type { HealthSource } from '@/types/health';

import { readControls } from './controls';

export const healthStandIn: HealthSource = {
  requestPermission: async () => ((await readControls()).isHealthDenied ? 'denied' : 'granted'),

  async readWorkouts(since) {
    const { isHealthDenied, watchWorkouts } = await readControls();
    if (isHealthDenied) throw new Error('readWorkouts was refused because isHealthDenied is set');
    return watchWorkouts.filter((workout) => workout.startedAt >= since.getTime());
  },
};
