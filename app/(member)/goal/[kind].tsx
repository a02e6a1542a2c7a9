import { Redirect, router, useLocalSearchParams } from 'expo-router';
import CirclePause from 'lucide-react-native/icons/circle-pause';

import { GoalForm } from '@/components/goal/GoalForm';
import { EmptyState, NotFoundScreen } from '@/components/ui/feedback/States';
import { Screen, ScreenHeader } from '@/components/ui/layout/Screen';
import { isGoalLift } from '@/domain/goal/draft';
import { GOAL_KINDS } from '@/domain/goal/schema';
import { isGoalKindSuspended, isLiftDisallowed } from '@/domain/goal/suspension';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

function DisallowedLiftScreen() {
  return (
    <Screen header={<ScreenHeader title={t('goal.kinds.lift.title')} />}>
      <EmptyState
        icon={CirclePause}
        title={t('goal.liftNotAllowed')}
        message={t('goal.liftNotAllowedMessage')}
        action={{ label: t('goal.form.chooseAnother'), onPress: () => router.replace('/goal') }}
      />
    </Screen>
  );
}

export default function GoalFormScreen() {
  const { kind: kindParam, moveId = '' } = useLocalSearchParams<{ kind: string; moveId?: string }>();
  const kind = GOAL_KINDS.find((option) => option === kindParam);
  const hasValidMove = useMember(({ catalog }) => isGoalLift(catalog.moves.find(moveId)));
  const isSuspended = useMember(({ summary, today }) => kind && isGoalKindSuspended(kind, summary, today));
  const isMoveDisallowed = useMember(
    ({ summary, today, catalog }) =>
      kind === 'lift' && isLiftDisallowed({ kind, moveId }, summary, today, catalog),
  );

  if (!kind || (kind === 'lift' && !hasValidMove)) return <NotFoundScreen />;
  if (isSuspended) return <Redirect href="/goal" />;
  if (isMoveDisallowed) return <DisallowedLiftScreen />;
  return <GoalForm subject={kind === 'lift' ? { kind, moveId } : { kind }} />;
}
