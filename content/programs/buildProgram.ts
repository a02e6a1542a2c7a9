import type { Program } from '@/domain/catalog/schema';
import { PLACES, type MeditationTheme } from '@/domain/catalog/vocabulary';

import type { ProgramDefinition, WorkoutDay } from './types';

type ProgramDay = Program['days'][number];
type MeditationThemes = ProgramDefinition['meditationThemes'];

const DAYS_OF_WEEK = [1, 2, 3, 4, 5, 6, 7];

function getMinutesRatio(initialRatio: number, weekIndex: number, weekCount: number): number {
  const ratio = initialRatio + ((1 - initialRatio) * weekIndex) / (weekCount - 1);
  return Math.round(ratio * 100) / 100;
}

function getMeditationTheme(themes: MeditationThemes, day: number, hasWorkout: boolean): MeditationTheme {
  if (day === DAYS_OF_WEEK.length) return themes.lastDayOfWeek;
  return hasWorkout ? themes.workoutDay : themes.restDay;
}

function buildWeek(
  week: number,
  workoutDays: WorkoutDay[],
  minutesRatio: number,
  themes: MeditationThemes,
): ProgramDay[] {
  return DAYS_OF_WEEK.map((day) => {
    const workoutDay = workoutDays.find((candidate) => candidate.day === day);
    const items: ProgramDay['items'] = [];
    if (workoutDay) {
      items.push({ type: 'workout', styles: workoutDay.styles, bodyArea: workoutDay.bodyArea, minutesRatio });
    }
    items.push({ type: 'meditation', theme: getMeditationTheme(themes, day, workoutDay !== undefined) });
    return { week, day, items };
  });
}

export function buildProgram(definition: ProgramDefinition): Program {
  const {
    initialMinutesRatio,
    meditationThemes,
    phases,
    places = [...PLACES],
    ...publishedFields
  } = definition;
  const weeklySchedules = phases.flatMap((phase) =>
    Array.from({ length: phase.weekCount }, () => phase.workoutDays),
  );
  return {
    ...publishedFields,
    weeks: weeklySchedules.length,
    places,
    days: weeklySchedules.flatMap((workoutDays, weekIndex) => {
      const minutesRatio = getMinutesRatio(initialMinutesRatio, weekIndex, weeklySchedules.length);
      return buildWeek(weekIndex + 1, workoutDays, minutesRatio, meditationThemes);
    }),
  };
}
