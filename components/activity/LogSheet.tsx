import { useState } from 'react';

import { EffortScale } from '@/components/player/EffortScale';
import { SetLogRow, showSets } from '@/components/sets/SetLogRow';
import { Button } from '@/components/ui/controls/Button';
import { Text } from '@/components/ui/display/Text';
import { Sheet } from '@/components/ui/feedback/Sheet';
import { FormField } from '@/components/ui/fields/FormField';
import { isLoggableDate } from '@/domain/actions/dateRules';
import { listCorrectionActions, listRemovalActions } from '@/domain/actions/payloads';
import type { WorkoutLog } from '@/domain/activity/types';
import { listPendingMatches } from '@/domain/activity/watchMatches';
import { correctionFormSchema } from '@/domain/input/activityForm';
import { findLoggedMasterClass } from '@/domain/library/masterClasses';
import { MAX_BACKDATE_DAYS } from '@/domain/limits';
import type { Day } from '@/domain/member/types';
import { findSetLog } from '@/domain/sets/history';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { useMember } from '@/hooks/member/useMember';
import { useNavigateWhenFocused } from '@/hooks/navigation/useNavigateWhenFocused';
import { t } from '@/locales';

import { WatchMatchNotice } from './WatchMatchNotice';

export function LogSheet({ day, log, onClose }: { day: Day; log: WorkoutLog; onClose: () => void }) {
  const catalog = useMember((state) => state.catalog);
  const today = useMember((state) => state.today);
  const dispatch = useMember((state) => state.dispatch);
  const setLog = useMember(({ member }) => findSetLog(member, day.date, log.id));
  const navigateWhenFocused = useNavigateWhenFocused();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useSchemaForm(correctionFormSchema, { minutes: String(log.minutes) });
  const [chosenEffort, setChosenEffort] = useState<number>();
  const isEffortChanged = chosenEffort !== undefined && chosenEffort !== log.effort;
  const isMasterClass = findLoggedMasterClass(log, catalog) !== undefined;
  const canCorrectMinutes = useMember(({ summary }) => isLoggableDate(summary, day.date, today));
  const pendingMatch = listPendingMatches(day).find(({ watchLog }) => watchLog.id === log.id);

  async function saveChanges(minutes: number, onSaved: () => void): Promise<void> {
    const payloads = minutes === log.minutes ? [] : listCorrectionActions(day, log.id, minutes, setLog);
    if (isEffortChanged)
      payloads.push({ type: 'rateEffort', date: day.date, logId: log.id, effort: chosenEffort });
    if ((await Promise.all(payloads.map((payload) => dispatch(payload)))).every(Boolean)) onSaved();
  }

  // Untouched minutes are not validated, since a watch log can be longer than the form's maximum.
  function submitForm(onSaved: () => void): Promise<void> {
    return isDirty
      ? handleSubmit(({ minutes }) => saveChanges(minutes, onSaved))()
      : saveChanges(log.minutes, onSaved);
  }

  function openSets(): void {
    navigateWhenFocused(() => showSets({ date: day.date, logId: log.id }));
    onClose();
  }

  function removeLog(): void {
    onClose();
    listRemovalActions(day, log.id).forEach((payload) => dispatch(payload));
  }

  // The question reuses the open sheet, since iOS cannot present one modal while dismissing another.
  if (isConfirmingRemoval) {
    return (
      <Sheet title={t('activity.removeTitle', { title: log.title })} onClose={onClose}>
        <Text color="muted">{t('activity.removeMessage')}</Text>
        <Button label={t('common.remove')} onPress={removeLog} />
        <Button label={t('today.keep')} variant="neutral" onPress={() => setIsConfirmingRemoval(false)} />
      </Sheet>
    );
  }

  return (
    <Sheet
      title={log.title}
      hasUnsavedInput={isDirty || isEffortChanged}
      onClose={onClose}
      footer={
        (canCorrectMinutes || !isMasterClass) && (
          <Button label={t('common.save')} onPress={() => submitForm(onClose)} />
        )
      }
    >
      {pendingMatch && <WatchMatchNotice match={pendingMatch} />}
      {canCorrectMinutes ? (
        <FormField
          control={control}
          name="minutes"
          label={t('activity.minutes')}
          inputMode="numeric"
          selectTextOnFocus
        />
      ) : (
        <Text color="muted">
          {t('activity.minutesLocked', { minutes: log.minutes, days: MAX_BACKDATE_DAYS })}
        </Text>
      )}
      {!isMasterClass && (
        <>
          <Text variant="label">{t('player.summary.effortTitle')}</Text>
          <EffortScale value={chosenEffort ?? log.effort} onChange={setChosenEffort} />
        </>
      )}
      <SetLogRow date={day.date} logId={log.id} onPress={() => submitForm(openSets)} />
      <Button
        label={t('activity.removeLog')}
        variant="plain"
        size="compact"
        onPress={() => setIsConfirmingRemoval(true)}
      />
    </Sheet>
  );
}
