import { useState } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { Text } from '@/components/ui/display/Text';
import { Sheet } from '@/components/ui/feedback/Sheet';
import { ErrorNotice } from '@/components/ui/feedback/States';
import { Card } from '@/components/ui/layout/Card';
import { ListRow } from '@/components/ui/layout/List';
import { useMembership } from '@/hooks/account/useMembership';
import { t } from '@/locales';

export function MembershipRow() {
  const { isAvailable, isActive, hasRestored, task } = useMembership();
  const [isOpen, setIsOpen] = useState(false);
  if (!isAvailable) return null;
  const state = isActive ? 'active' : 'inactive';

  return (
    <Card>
      <ListRow
        title={t('settings.membership.title')}
        value={t(`settings.membership.${state}.label`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('settings.membership.title')} onClose={() => setIsOpen(false)}>
          <Text color="muted">{t(`settings.membership.${state}.message`)}</Text>
          {hasRestored && (
            <Text role="alert" variant="label">
              {t(`settings.membership.${state}.restored`)}
            </Text>
          )}
          <ErrorNotice message={task.errorMessage} />
          {!isActive && (
            <Button
              label={t('settings.membership.purchase')}
              isDisabled={task.isRunning}
              onPress={() => task.run('purchase')}
            />
          )}
          <Button
            variant="neutral"
            label={t('settings.membership.restore')}
            isDisabled={task.isRunning}
            onPress={() => task.run('restore')}
          />
        </Sheet>
      )}
    </Card>
  );
}
