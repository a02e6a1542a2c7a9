import { applyDraftAction } from '@/domain/actions/prepareAction';
import type { Action } from '@/domain/actions/schema';
import { listMemberExercises } from '@/domain/body/memberExercises';
import type { Catalog } from '@/domain/catalog/catalog';
import { getBaseWorkoutId } from '@/domain/catalog/extraRounds';
import { addDays, listDates } from '@/domain/dates';
import { listMealItems } from '@/domain/meals/items';
import type { Day, Member } from '@/domain/member/types';
import { listPlannedDays } from '@/domain/schedule/dayPlan';
import { findNextProgram } from '@/domain/schedule/programOverview';

import type { PlanRequest } from './planRequests';

function onboardMember({ joined, answers }: PlanRequest, catalog: Catalog): Member {
  const action: Action = {
    type: 'completeOnboarding',
    id: 'onboarding',
    at: Date.parse(`${joined}T09:00Z`),
    zone: 'UTC',
    utcOffsetMinutes: 0,
    answers,
  };
  return applyDraftAction(null, action, { catalog, actor: 'member' });
}

function listWorkoutReports({ date, items }: Day, member: Member, catalog: Catalog) {
  return items
    .filter(({ type }) => type === 'workout')
    .flatMap(({ refId }) => catalog.workouts.find(refId) ?? [])
    .map(({ id, minutes }) => ({
      workoutId: getBaseWorkoutId(id),
      minutes,
      exercises: listMemberExercises(member, { workoutId: id, date }, catalog).map(
        ({ moveId, section, side = null }) => ({ moveId, section, side }),
      ),
    }));
}

function listMealReports(day: Day) {
  return listMealItems(day).map(({ slot, refId, servings, leftoverOf }) => ({
    slot,
    recipeId: refId,
    servings,
    isLeftover: leftoverOf !== null,
  }));
}

/** Every day of the program that the member of `request` is enrolled in by onboarding. */
export function buildPlanReport(request: PlanRequest, catalog: Catalog) {
  const member = onboardMember(request, catalog);
  const { summary } = member;
  const { programId, startDate, weeks } = summary.enrollment;
  const dates = listDates(startDate, addDays(startDate, weeks * 7 - 1));
  return {
    programId,
    nextProgramId: findNextProgram(summary, catalog)?.id ?? null,
    days: listPlannedDays(member, dates, catalog).map((day) => ({
      date: day.date,
      workouts: listWorkoutReports(day, member, catalog),
      meals: listMealReports(day),
    })),
  };
}
