import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { HealthHelp } from '@/components/progress/HealthHelp';
import { getHealthStoreText } from '@/components/progress/healthText';
import { SwitchRow } from '@/components/ui/controls/SwitchRow';
import { ErrorNotice } from '@/components/ui/feedback/States';
import { Card } from '@/components/ui/layout/Card';
import { Section } from '@/components/ui/layout/Section';
import { useAsyncTask } from '@/hooks/data/useAsyncTask';
import { hasService } from '@/lib/services';
import { t } from '@/locales';
import { healthStore, setHealthSync, syncHealth } from '@/stores/health.store';

export function HealthSettings() {
  const status = healthStore.useStore(({ value }) => value.status);
  useFocusEffect(useCallback(() => void syncHealth(), []));
  const task = useAsyncTask(setHealthSync);
  if (!hasService('health')) return null;
  return (
    <Section title={t('settings.watch')}>
      <Card>
        <SwitchRow
          title={t('health.title', getHealthStoreText())}
          subtitle={t('health.toggleHelp', getHealthStoreText())}
          isOn={status === 'on'}
          onChange={task.run}
        />
      </Card>
      <ErrorNotice message={task.errorMessage} />
      <HealthHelp />
    </Section>
  );
}
