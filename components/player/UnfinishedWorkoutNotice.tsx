import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';

import { ConfirmSheet } from '@/components/ui/feedback/ConfirmSheet';
import { Notice } from '@/components/ui/feedback/Notice';
import type { Workout } from '@/domain/catalog/schema';
import {
  getLoggedMinutes,
  getTrainedMinutes,
  needsMinutesAnswer,
  type PlayerSession,
} from '@/domain/player/session';
import { useDisplayTitle } from '@/hooks/member/useDisplayTitle';
import { t } from '@/locales';

import { SaveQuestionSheet } from './SaveQuestion';
import { useSessionSave, type SaveCallbacks } from './useSessionSave';

interface UnfinishedWorkoutNoticeProps extends SaveCallbacks {
  session: PlayerSession;
  workout: Workout;
  onResume?: () => void;
}

export function UnfinishedWorkoutNotice({
  session,
  workout,
  onResume,
  ...callbacks
}: UnfinishedWorkoutNoticeProps) {
  const title = useDisplayTitle(workout);
  const { question, startSave, cancelSave, discardSession } = useSessionSave(session, workout, callbacks);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const minutes = getLoggedMinutes(session, workout);
  const needsAnswer = needsMinutesAnswer(session, workout);
  if (minutes === 0 && !onResume) return null;

  const saveLabel = needsAnswer ? t('player.answerMinutes') : t('player.saveMinutes', { minutes });
  return (
    <>
      <Notice
        icon={Timer}
        accent="primary"
        title={t('player.unfinishedTitle', { title })}
        message={
          needsAnswer ? t('player.unansweredMessage') : t('player.unfinishedMessage', { count: minutes })
        }
        actions={[
          ...(onResume ? [{ label: t('today.resume'), onPress: onResume }] : []),
          ...(minutes > 0 ? [{ label: saveLabel, onPress: startSave }] : []),
          {
            label: t('player.discardUnfinished'),
            onPress: minutes > 0 ? () => setIsConfirmingDiscard(true) : discardSession,
          },
        ]}
      />
      {question && <SaveQuestionSheet question={question} onClose={cancelSave} />}
      {isConfirmingDiscard && (
        <ConfirmSheet
          title={t('player.discardTitle')}
          message={t('player.discardMessage', { count: getTrainedMinutes(session, workout) })}
          confirmLabel={t('player.discardWorkout')}
          cancelLabel={t('today.keep')}
          onConfirm={discardSession}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}
