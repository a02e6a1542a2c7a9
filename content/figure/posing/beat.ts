import { UPBEAT_BEATS_PER_MINUTE } from '../../audio/tempo';

/** One beat of the music of dance and kickboxing workouts. */
export const BEAT_SECONDS = 60 / UPBEAT_BEATS_PER_MINUTE;
