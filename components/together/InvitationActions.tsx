import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/controls/Button';
import { ConfirmSheet } from '@/components/ui/feedback/ConfirmSheet';
import { ErrorNotice } from '@/components/ui/feedback/States';
import { isSameBaseWorkout } from '@/domain/catalog/extraRounds';
import type { Workout } from '@/domain/catalog/schema';
import { isStyleHidden } from '@/domain/pregnancy/gentlePlan';
import { getDayProfile } from '@/domain/schedule/dayProfile';
import { isWorkoutAllowed } from '@/domain/schedule/suitability';
import { canStartInvitation, listAllowedAnswers, type Invitation } from '@/domain/together/invitations';
import { useMember } from '@/hooks/member/useMember';
import { useUnfinishedWorkout } from '@/hooks/player/useUnfinishedWorkout';
import { useInvitationAnswer } from '@/hooks/together/useInvitations';
import { t } from '@/locales';
import { selectUserId, useAuthStore } from '@/stores/auth.store';
import { useDeviceStore } from '@/stores/device.store';

import { getInvitationPartner } from './invitationText';

function StartTogetherButton({ workout }: { workout: Workout }) {
  // The detail screen has the warnings for her limits and her pregnancy or recovery.
  const opensDetail = useMember(
    ({ summary, today, catalog }) =>
      !isWorkoutAllowed(workout, getDayProfile(summary, today), catalog) ||
      isStyleHidden(workout.style, summary),
  );
  // A session begun from her plan can be of a variant with extra rounds, which has an id of its own.
  const unfinished = useUnfinishedWorkout();
  const isResuming = unfinished?.isResumable && isSameBaseWorkout(unfinished.workout.id, workout.id);

  function openWorkout(): void {
    if (isResuming) router.navigate(`/workouts/${unfinished.workout.id}/play`);
    else router.navigate(`/workouts/${workout.id}${opensDetail ? '' : '/play'}`);
  }

  return (
    <Button
      variant="tinted"
      size="compact"
      className="grow"
      icon={Play}
      label={t(isResuming ? 'together.card.resume' : 'together.card.start')}
      onPress={openWorkout}
    />
  );
}

export function InvitationActions({ invitation, workout }: { invitation: Invitation; workout: Workout }) {
  const userId = useAuthStore(selectUserId);
  const now = useDeviceStore((device) => device.at);
  const task = useInvitationAnswer(invitation.id);
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);
  const answers = listAllowedAnswers(invitation, userId, now);
  if (answers.length === 0) return null;

  return (
    <View className="gap-2 px-4 pb-3">
      <ErrorNotice message={task.errorMessage} />
      <View className="flex-row flex-wrap gap-2">
        {canStartInvitation(invitation, userId, now) && <StartTogetherButton workout={workout} />}
        {answers.map((answer) => (
          <Button
            key={answer}
            variant={answer === 'accepted' ? 'tinted' : 'neutral'}
            size="compact"
            className="grow"
            label={t(`together.card.answers.${answer}`)}
            isDisabled={task.isRunning}
            onPress={answer === 'cancelled' ? () => setIsConfirmingCancel(true) : () => task.run(answer)}
          />
        ))}
      </View>
      {isConfirmingCancel && (
        <ConfirmSheet
          title={t('together.card.cancelTitle', { name: getInvitationPartner(invitation, userId).name })}
          message={t('together.card.cancelMessage')}
          confirmLabel={t('together.card.confirmCancel')}
          cancelLabel={t('together.card.keep')}
          onConfirm={() => task.run('cancelled')}
          onClose={() => setIsConfirmingCancel(false)}
        />
      )}
    </View>
  );
}
