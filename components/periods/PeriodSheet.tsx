import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { Segmented } from '@/components/ui/controls/Segmented';
import { SwitchRow } from '@/components/ui/controls/SwitchRow';
import { Text } from '@/components/ui/display/Text';
import { Sheet } from '@/components/ui/feedback/Sheet';
import { Card } from '@/components/ui/layout/Card';
import { clampToToday } from '@/domain/periods/periods';
import { PERIOD_KINDS, type Period, type PeriodKind, type PeriodSettings } from '@/domain/periods/types';
import { useAsyncTask } from '@/hooks/data/useAsyncTask';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';
import { showToast } from '@/stores/toast.store';

import { PeriodDatesField } from './PeriodDatesField';
import { describePeriodDates } from './periodText';

/** Creates a period, or changes or cancels `period`. */
export function PeriodSheet({ period, onClose }: { period?: Period; onClose: () => void }) {
  const today = useMember((state) => state.today);
  const actor = useMember((state) => state.actor);
  const dispatch = useMember((state) => state.dispatch);
  // Constant, so that a coach's retry after a lost reply creates no second period.
  const [periodId] = useState(() => period?.id ?? randomUUID());
  const [draft, setDraft] = useState<PeriodSettings>(
    period ?? { kind: 'away', fromDate: today, toDate: today },
  );
  const settings = clampToToday(draft, today);
  const { kind, fromDate, toDate } = settings;
  const hasBegun = period !== undefined && period.fromDate <= today;

  const saving = useAsyncTask(async () => {
    if (!(await dispatch({ type: 'savePeriod', periodId, settings }))) return;
    onClose();
    showToast({
      kind: 'success',
      title: t(`periods.kinds.${kind}`),
      body: describePeriodDates(settings, today),
    });
  });

  const cancelling = useAsyncTask(async () => {
    if (!(await dispatch({ type: 'cancelPeriod', periodId }))) return;
    onClose();
    showToast({ kind: 'success', title: t(hasBegun ? `periods.ended.${period.kind}` : 'periods.removed') });
  });

  function selectKind(newKind: PeriodKind): void {
    setDraft({ kind: newKind, fromDate, toDate: newKind === 'pause' ? toDate : (toDate ?? fromDate) });
  }

  return (
    <Sheet
      title={t(period ? 'periods.editTitle' : `periods.${actor}.adjust`)}
      onClose={onClose}
      footer={
        <>
          <Button label={t('common.save')} isLoading={saving.isRunning} onPress={saving.run} />
          {period && (
            <Button
              variant="plain"
              size="compact"
              label={t(hasBegun ? 'periods.end' : 'periods.cancel')}
              isLoading={cancelling.isRunning}
              onPress={cancelling.run}
            />
          )}
        </>
      }
    >
      <Segmented
        label={t('periods.kindLabel')}
        options={PERIOD_KINDS}
        value={kind}
        getLabel={(option) => t(`periods.kinds.${option}`)}
        onChange={selectKind}
      />
      <Text variant="small" color="muted">
        {t(`periods.${actor}.${kind}`)}
      </Text>
      <PeriodDatesField settings={settings} initialBound={hasBegun ? 'to' : 'from'} onChange={setDraft} />
      {kind === 'pause' && (
        <Card>
          <SwitchRow
            title={t('periods.noEndDate')}
            isOn={toDate === null}
            onChange={(isOn) => setDraft({ ...settings, toDate: isOn ? null : fromDate })}
          />
        </Card>
      )}
    </Sheet>
  );
}
