import type { Meditation } from '@/domain/catalog/schema';

/** Pregnant members use every script, so none may ask for breath-holding or lying flat on the back. */
export type MeditationScript = Omit<Meditation, 'audioId'>;
