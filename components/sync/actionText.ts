import type { ActionPayload } from '@/domain/actions/schema';
import type { Catalog } from '@/domain/catalog/catalog';
import { findById } from '@/domain/collections';
import { getHabitTitle } from '@/domain/habits/memberHabits';
import type { Summary } from '@/domain/member/types';
import { t } from '@/locales';

function findSubject(action: ActionPayload, summary: Summary, catalog: Catalog): string | undefined {
  if ('title' in action) return action.title;
  if ('workoutId' in action && action.workoutId) return catalog.workouts.find(action.workoutId)?.title;
  if ('recipeId' in action) return catalog.recipes.find(action.recipeId)?.title;
  if ('meditationId' in action) return catalog.meditations.find(action.meditationId)?.title;
  const habit = 'habitId' in action && findById(summary.habits, action.habitId);
  if (habit) return getHabitTitle(habit, catalog);
  if ('logId' in action) return t('sync.deferred.subjects.log');
  if ('entry' in action || 'entryId' in action) return t('sync.deferred.subjects.progress');
  if (action.type === 'saveGoal' || action.type === 'endGoal') return t('sync.deferred.subjects.goal');
  if ('changes' in action || 'answers' in action) return t('sync.deferred.subjects.profile');
  return undefined;
}

/** Names what `action` changes. It goes by the action's fields, so a new action type needs no entry. */
export function formatActionSubject(action: ActionPayload, summary: Summary, catalog: Catalog): string {
  return findSubject(action, summary, catalog) ?? t('sync.deferred.subjects.plan');
}
