import { router } from 'expo-router';
import { View } from 'react-native';

import { PersonAvatar } from '@/components/photos/PersonAvatar';
import { Button } from '@/components/ui/controls/Button';
import { Sheet } from '@/components/ui/feedback/Sheet';
import { ErrorNotice } from '@/components/ui/feedback/States';
import { Text } from '@/components/ui/display/Text';
import { getPairId, type ConnectionOperation, type ConnectionStatus } from '@/domain/community/connections';
import { useConnectionChange, type Contact } from '@/hooks/community/useCommunity';
import { t } from '@/locales';
import { selectUserId, useAuthStore } from '@/stores/auth.store';

const OPERATIONS_BY_STATUS: Record<ConnectionStatus, ConnectionOperation[]> = {
  none: ['request', 'block'],
  sent: ['withdraw', 'block'],
  received: ['accept', 'decline', 'block'],
  connected: ['block'],
  closed: ['block'],
  blocked: ['unblock'],
};

export function PersonSheet({ contact, onClose }: { contact: Contact; onClose: () => void }) {
  const userId = useAuthStore(selectUserId);
  const { id, displayName, status } = contact;
  const task = useConnectionChange(
    id,
    (operation) => operation !== 'request' && operation !== 'accept' && onClose(),
  );

  function openThread(): void {
    onClose();
    router.push(`/messages/${getPairId(userId, id)}`);
  }

  return (
    <Sheet title={displayName} onClose={onClose}>
      <View className="items-center gap-2">
        <PersonAvatar person={contact} size={80} />
        {status !== 'none' && (
          <Text variant="label" color="muted">
            {t(`community.status.${status}`)}
          </Text>
        )}
      </View>
      <ErrorNotice message={task.errorMessage} />
      {status === 'connected' && <Button label={t('community.message')} onPress={openThread} />}
      {OPERATIONS_BY_STATUS[status].map((operation) => (
        <Button
          key={operation}
          variant={operation === 'request' || operation === 'accept' ? 'filled' : 'neutral'}
          label={t(`community.operations.${operation}`)}
          isDisabled={task.isRunning}
          onPress={() => task.run(operation)}
        />
      ))}
      <Text variant="caption" color="muted" className="text-center">
        {t('community.blockHelp')}
      </Text>
    </Sheet>
  );
}
