import { router } from 'expo-router';
import { useState } from 'react';

import type { Workout } from '@/domain/catalog/schema';
import { getLocalDate } from '@/domain/dates';
import {
  getLoggedMinutes,
  getTrainedMinutes,
  needsMinutesAnswer,
  type PlayerSession,
} from '@/domain/player/session';
import { findPossibleDuplicate, type DatedAttempt, type LogReference } from '@/domain/player/sessionLog';
import { countCompletedSets } from '@/domain/player/setEntries';
import { useDisplayTitle } from '@/hooks/member/useDisplayTitle';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';
import { formatDate } from '@/locales/format';
import { workoutControls } from '@/stores/workoutControls';

import type { SaveQuestion } from './SaveQuestion';

type SaveStep = { kind: 'minutes' } | { kind: 'repeat'; minutes: number; duplicate: DatedAttempt };

export interface SaveCallbacks {
  onSaved?: (log: LogReference) => void;
  onDiscarded?: () => void;
}

export function showSummary(workout: Workout, log: LogReference): void {
  router.replace({ pathname: '/workouts/[id]/summary', params: { id: workout.id, ...log } });
}

/** Logs `session`, after asking her how much she did and whether she did it twice where either is in doubt. */
export function useSessionSave(
  session: PlayerSession,
  workout: Workout,
  { onSaved, onDiscarded }: SaveCallbacks,
) {
  const workoutTitle = useDisplayTitle(workout);
  const member = useMember((state) => state.member);
  const catalog = useMember((state) => state.catalog);
  const [step, setStep] = useState<SaveStep>();

  async function saveLog(minutes: number, isRepeat: boolean): Promise<void> {
    const log = await workoutControls.save(session, { minutes, isRepeat }, catalog);
    if (log) onSaved?.(log);
  }

  function submitMinutes(minutes: number): void {
    const duplicate = findPossibleDuplicate(member, session, catalog);
    if (duplicate) setStep({ kind: 'repeat', minutes, duplicate });
    else void saveLog(minutes, false);
  }

  function startSave(): void {
    if (needsMinutesAnswer(session, workout)) setStep({ kind: 'minutes' });
    else submitMinutes(getLoggedMinutes(session, workout));
  }

  function discardSession(): void {
    void workoutControls.discard();
    onDiscarded?.();
  }

  function createMinutesQuestion(): SaveQuestion {
    const minutes = getTrainedMinutes(session, workout);
    const hasSets = countCompletedSets(session.setEntries) > 0;
    return {
      title: t('player.minutesQuestion.title'),
      message: t(hasSets ? 'player.minutesQuestion.setsMessage' : 'player.minutesQuestion.message', {
        count: minutes,
        title: workoutTitle,
        listed: workout.minutes,
      }),
      answers: [
        { label: t('player.minutesQuestion.all'), onPress: () => submitMinutes(workout.minutes) },
        ...(minutes > 0
          ? [
              {
                label: t('player.minutesQuestion.trained', { minutes }),
                onPress: () => submitMinutes(minutes),
              },
            ]
          : []),
        { label: t('player.minutesQuestion.nothing'), onPress: discardSession },
      ],
    };
  }

  function createRepeatQuestion(minutes: number, duplicate: DatedAttempt): SaveQuestion {
    const isSameDate = duplicate.date === getLocalDate(session.start);
    return {
      title: t('player.repeatQuestion.title'),
      message: t(isSameDate ? 'player.repeatQuestion.message' : 'player.repeatQuestion.earlierMessage', {
        title: workoutTitle,
        date: formatDate(duplicate.date, 'long'),
      }),
      answers: [
        { label: t('player.repeatQuestion.once'), onPress: () => saveLog(minutes, false) },
        { label: t('player.repeatQuestion.twice'), onPress: () => saveLog(minutes, true) },
      ],
    };
  }

  const question =
    step &&
    (step.kind === 'minutes' ? createMinutesQuestion() : createRepeatQuestion(step.minutes, step.duplicate));
  return { question, startSave, cancelSave: () => setStep(undefined), discardSession };
}
