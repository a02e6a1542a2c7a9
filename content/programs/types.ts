import type { Program } from '@/domain/catalog/schema';
import type { BodyArea, MeditationTheme, WorkoutStyle } from '@/domain/catalog/vocabulary';

export interface WorkoutDay {
  /** Day of the program week, 1 to 7. */
  day: number;
  /** In order of preference. */
  styles: WorkoutStyle[];
  bodyArea: BodyArea;
}

/** Consecutive weeks that share one schedule. A day that is absent from `workoutDays` is a rest day. */
export interface ProgramPhase {
  weekCount: number;
  workoutDays: WorkoutDay[];
}

export interface ProgramDefinition extends Omit<Program, 'weeks' | 'places' | 'days'> {
  /** Defaults to every place, since templates resolve to workouts for the member's own places. */
  places?: Program['places'];
  /** The `minutesRatio` of week 1. It rises linearly to 1 in the last week. */
  initialMinutesRatio: number;
  meditationThemes: { workoutDay: MeditationTheme; restDay: MeditationTheme; lastDayOfWeek: MeditationTheme };
  phases: ProgramPhase[];
}
