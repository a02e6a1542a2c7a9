import { View } from 'react-native';

import { Button } from '@/components/ui/controls/Button';
import { FieldError } from '@/components/ui/fields/TextField';
import type { OutgoingMessage } from '@/hooks/community/useUnsentMessages';
import { t } from '@/locales';
import { discardMessage } from '@/stores/discardedMessages.store';
import { retryMessage } from '@/stores/messages.store';

import { MessageBubble } from './MessageBubble';

export function OutgoingMessageBubble({
  message,
  canRetry,
}: {
  message: OutgoingMessage;
  canRetry: boolean;
}) {
  return (
    <MessageBubble
      isOwn
      body={message.body}
      photo={message.file}
      caption={t(`messages.state.${message.state}`)}
    >
      {message.state === 'failed' && (
        <>
          <FieldError message={message.errorMessage} />
          <View className="flex-row gap-2">
            <Button
              variant="plain"
              size="compact"
              label={t('messages.discard')}
              onPress={() => discardMessage(message.id)}
            />
            {canRetry && (
              <Button
                variant="tinted"
                size="compact"
                label={t('messages.retry')}
                onPress={() => retryMessage(message.id)}
              />
            )}
          </View>
        </>
      )}
    </MessageBubble>
  );
}
