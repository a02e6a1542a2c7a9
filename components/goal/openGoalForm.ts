import { router } from 'expo-router';

import type { GoalSubject } from '@/domain/goal/schema';

export function openGoalForm(subject: GoalSubject): void {
  router.push(subject.kind === 'lift' ? `/goal/lift?moveId=${subject.moveId}` : `/goal/${subject.kind}`);
}
