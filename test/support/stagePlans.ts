import { listMemberExercises } from '@/domain/body/memberExercises';
import { sumBy } from '@/domain/collections';
import { countDaysBetween } from '@/domain/dates';
import { listWeekWorkouts } from '@/domain/schedule/programOverview';

import { catalog } from './catalog';
import { createLocalMember, getDate } from './localMember';

/** She joins on the first day of pregnancy week `week`. */
export function createPregnantMember(week, answers = {}) {
  return createLocalMember({ pregnancyStatus: 'pregnant', dueDate: getDate((40 - week) * 7), ...answers });
}

/** She joins `daysSinceBirth` days after the birth. */
export function createPostnatalMember(daysSinceBirth, answers = {}) {
  return createLocalMember({
    pregnancyStatus: 'postnatal',
    birthDate: getDate(-daysSinceBirth),
    hadCaesarean: false,
    ...answers,
  });
}

/** The workouts of program week `week`. `day` counts from the date on which she joined. */
export function listPlannedWeek(member, week) {
  return listWeekWorkouts(member.state, week, catalog).map(({ date, workoutId, role }) => ({
    ...catalog.workouts.find(workoutId),
    date,
    day: countDaysBetween(getDate(0), date),
    role,
  }));
}

export function listPlannedWeeks(member) {
  return Array.from({ length: member.summary.enrollment.weeks }, (_, index) =>
    listPlannedWeek(member, index + 1),
  );
}

/** The distinct moves that she does in `workouts`, after replacements. */
export function listPlannedMoves(member, workouts) {
  const exercises = workouts.flatMap(({ id, date }) =>
    listMemberExercises(member.state, { workoutId: id, date }, catalog),
  );
  return [...new Set(exercises.map(({ moveId }) => catalog.moves.find(moveId)))];
}

export const sumMinutes = (workouts) => sumBy(workouts, ({ minutes }) => minutes);
