import { useState } from 'react';

import { EffortScale } from '@/components/player/EffortScale';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { isLoggableDate } from '@/domain/actions/dateRules';
import { listCorrectionActions, listRemovalActions } from '@/domain/actions/payloads';
import { correctionFormSchema } from '@/domain/input/activityForm';
import type { Day, WorkoutLog } from '@/domain/member/types';
import { useMember } from '@/hooks/useMember';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { t } from '@/locales';

export function LogSheet({ day, log, onClose }: { day: Day; log: WorkoutLog; onClose: () => void }) {
  const { summary, today, dispatch } = useMember();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useSchemaForm(correctionFormSchema, { minutes: String(log.minutes) });
  const target = { date: day.date, logId: log.id };

  const submit = handleSubmit(async ({ minutes }) => {
    const payloads = minutes === log.minutes ? [] : listCorrectionActions(day, log.id, minutes);
    if ((await Promise.all(payloads.map((payload) => dispatch(payload)))).every(Boolean)) onClose();
  });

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
      hasUnsavedInput={isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={submit} />}
    >
      {isLoggableDate(summary, day.date, today) && (
        <FormField
          control={control}
          name="minutes"
          label={t('activity.minutes')}
          inputMode="numeric"
          selectTextOnFocus
        />
      )}
      <Text variant="label">{t('player.summary.effortTitle')}</Text>
      <EffortScale
        value={log.effort}
        onChange={(effort) => dispatch({ type: 'rateEffort', ...target, effort })}
      />
      <Button
        label={t('activity.removeLog')}
        variant="plain"
        size="compact"
        onPress={() => setIsConfirmingRemoval(true)}
      />
    </Sheet>
  );
}
