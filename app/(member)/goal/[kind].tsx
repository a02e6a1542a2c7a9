import { Redirect, useLocalSearchParams } from 'expo-router';

import { GoalForm } from '@/components/goal/GoalForm';
import { NotFoundScreen } from '@/components/ui/feedback/States';
import { isGoalLift } from '@/domain/goal/draft';
import { GOAL_KINDS } from '@/domain/goal/schema';
import { isGoalKindSuspended } from '@/domain/goal/suspension';
import { useMember } from '@/hooks/member/useMember';

export default function GoalFormScreen() {
  const { kind: kindParam, moveId = '' } = useLocalSearchParams<{ kind: string; moveId?: string }>();
  const kind = GOAL_KINDS.find((option) => option === kindParam);
  const hasValidMove = useMember(({ catalog }) => isGoalLift(catalog.moves.find(moveId)));
  const isSuspended = useMember(({ summary, today }) => kind && isGoalKindSuspended(kind, summary, today));

  if (!kind || (kind === 'lift' && !hasValidMove)) return <NotFoundScreen />;
  if (isSuspended) return <Redirect href="/goal" />;
  return <GoalForm subject={kind === 'lift' ? { kind, moveId } : { kind }} />;
}
