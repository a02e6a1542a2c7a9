import type { Move, Workout } from '../catalog/schema';
import type { MovementPattern } from '../catalog/vocabulary';

const PATTERNS_WITHOUT_BEEPS: MovementPattern[] = ['breathing', 'pelvicFloor'];

/** False in yoga workouts and for breathing and pelvic floor moves, which are cued by speech and haptics only. */
export function shouldPlayBeeps(workout: Pick<Workout, 'style'>, move: Pick<Move, 'pattern'>): boolean {
  return workout.style !== 'yoga' && !PATTERNS_WITHOUT_BEEPS.includes(move.pattern);
}
