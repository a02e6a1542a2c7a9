import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { HealthHelp } from '@/components/progress/HealthHelp';
import { Card } from '@/components/ui/layout/Card';
import { Section } from '@/components/ui/layout/Section';
import { ErrorNotice } from '@/components/ui/feedback/States';
import { SwitchRow } from '@/components/ui/controls/SwitchRow';
import { useAsyncTask } from '@/hooks/data/useAsyncTask';
import { useHealthSync } from '@/hooks/device/useHealthSync';
import { t } from '@/locales';

export function HealthSettings() {
  const { isAvailable, status, setHealthSync, syncHealth } = useHealthSync();
  useFocusEffect(useCallback(() => void syncHealth(), [syncHealth]));
  const task = useAsyncTask(setHealthSync);
  if (!isAvailable) return null;
  return (
    <Section title={t('settings.watch')}>
      <Card>
        <SwitchRow
          title={t('health.title')}
          subtitle={t('health.toggleHelp')}
          isOn={status === 'on'}
          onChange={task.run}
        />
      </Card>
      <ErrorNotice message={task.errorMessage} />
      <HealthHelp />
    </Section>
  );
}
