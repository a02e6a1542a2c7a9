import CirclePause from 'lucide-react-native/icons/circle-pause';
import { useState } from 'react';

import { ConfirmSheet } from '@/components/ui/feedback/ConfirmSheet';
import { IconSquare } from '@/components/ui/display/Icon';
import { ListRow } from '@/components/ui/layout/List';
import { Notice } from '@/components/ui/feedback/Notice';
import { getCurrentStreak } from '@/domain/rewards/streak';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';
import { showToast } from '@/stores/toast.store';

export function PauseRow() {
  const dispatch = useMember((state) => state.dispatch);
  const [isConfirming, setIsConfirming] = useState(false);

  async function pausePlan(): Promise<void> {
    if (await dispatch({ type: 'setPaused', isPaused: true }))
      showToast({ kind: 'success', title: t('program.pausedToast') });
  }

  return (
    <>
      <ListRow
        leading={<IconSquare icon={CirclePause} accent="calm" />}
        title={t('program.pause')}
        subtitle={t('program.pauseHelp')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('program.pauseTitle')}
          message={t('program.pauseMessage')}
          confirmLabel={t('program.pauseConfirm')}
          onConfirm={pausePlan}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function PausedNotice({ canResume = true }: { canResume?: boolean }) {
  const dispatch = useMember((state) => state.dispatch);
  const isKeepingStreak = useMember(
    ({ summary, today }) => canResume && getCurrentStreak(summary, today) > 0,
  );
  const resumeAction = {
    label: t('program.resume'),
    onPress: () => dispatch({ type: 'setPaused', isPaused: false }),
  };
  return (
    <Notice
      icon={CirclePause}
      accent="calm"
      title={t(canResume ? 'program.pausedTitle' : 'program.paused')}
      message={t(isKeepingStreak ? 'program.pausedWithStreakMessage' : 'program.pausedMessage')}
      actions={canResume ? [resumeAction] : []}
    />
  );
}
