import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { HealthHelp } from '@/components/progress/HealthHelp';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { ErrorNotice } from '@/components/ui/States';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAsyncTask } from '@/hooks/useAsyncTask';
import { useHealthSync } from '@/hooks/useHealthSync';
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
