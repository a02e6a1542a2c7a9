import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { Button } from '@/components/ui/controls/Button';
import { ChipGroup } from '@/components/ui/controls/Chip';
import { Sheet } from '@/components/ui/feedback/Sheet';
import { FormField } from '@/components/ui/fields/FormField';
import { TimeRow } from '@/components/ui/fields/TimeRow';
import { Card } from '@/components/ui/layout/Card';
import { listLoggableDates } from '@/domain/actions/dateRules';
import { getEarlierDate, type DateKey } from '@/domain/dates';
import {
  activityFormSchema,
  DEFAULT_ACTIVITY_MINUTES,
  estimateActivityStart,
} from '@/domain/input/activityForm';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';
import { formatRelativeDate } from '@/locales/format';
import { healthStore } from '@/stores/health.store';
import { showToast } from '@/stores/toast.store';

interface LogActivitySheetProps {
  initialDate: DateKey;
  initialMinutes?: number;
  onClose: () => void;
}

export function LogActivitySheet({
  initialDate,
  initialMinutes = DEFAULT_ACTIVITY_MINUTES,
  onClose,
}: LogActivitySheetProps) {
  const loggableDates = useMember((state) => listLoggableDates(state.summary, state.today).reverse());
  const today = useMember((state) => state.today);
  const dispatch = useMember((state) => state.dispatch);
  const [date, setDate] = useState(initialDate);
  // One id per form, so that a double tap on Save makes one log.
  const [logId] = useState(randomUUID);
  const { control, handleSubmit, setValue, formState } = useSchemaForm(activityFormSchema, {
    title: t('activity.kinds.walk'),
    minutes: String(initialMinutes),
  });
  // With a start time, the log merges with her watch's record of the same activity.
  const isWatchSynced = healthStore.useStore(({ value }) => value.status === 'on');
  const [typedTitle, typedMinutes] = useWatch({ control, name: ['title', 'minutes'] });
  const [openedAt] = useState(Date.now);
  // A start time is on the device's clock, whose date is behind `today` after a flight west.
  const deviceDate = format(openedAt, 'yyyy-MM-dd');
  const [chosenStartTime, setChosenStartTime] = useState<string>();
  const isStartEstimated = chosenStartTime === undefined;
  const startTime =
    chosenStartTime ??
    format(estimateActivityStart(typedMinutes, openedAt, parseISO(deviceDate).getTime()), 'HH:mm');

  const submit = handleSubmit(async (values) => {
    // The estimate assumes that she has just finished, which cannot hold for an earlier date.
    const hasStart = isWatchSynced && (!isStartEstimated || date === today);
    const startedAt = hasStart
      ? parseISO(`${getEarlierDate(date, deviceDate)}T${startTime}`).getTime()
      : null;
    if (!(await dispatch({ type: 'logActivity', date, logId, startedAt, isStartEstimated, ...values })))
      return;
    onClose();
    showToast({ kind: 'success', title: t('activity.saved', values) });
  });

  return (
    <Sheet
      title={t('activity.log')}
      hasUnsavedInput={formState.isDirty || date !== initialDate || !isStartEstimated}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={submit} />}
    >
      <FormField control={control} name="title" label={t('activity.kind')} selectTextOnFocus />
      <ChipGroup
        isLabelHidden
        label={t('activity.suggestions')}
        options={Object.values(t('activity.kinds', { returnObjects: true }))}
        selection={typedTitle}
        getLabel={String}
        onPress={(title) => setValue('title', title, { shouldDirty: true, shouldValidate: true })}
      />
      <FormField
        control={control}
        name="minutes"
        label={t('activity.minutes')}
        inputMode="numeric"
        selectTextOnFocus
      />
      <ChipGroup
        label={t('activity.day')}
        options={loggableDates}
        selection={date}
        getLabel={(option) => formatRelativeDate(option, today)}
        onPress={setDate}
      />
      {isWatchSynced && (
        <Card>
          <TimeRow label={t('activity.startTime')} value={startTime} onChange={setChosenStartTime} />
        </Card>
      )}
    </Sheet>
  );
}
