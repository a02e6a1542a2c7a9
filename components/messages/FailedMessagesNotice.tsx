import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';

import { Notice } from '@/components/ui/feedback/Notice';
import type { OutgoingMessage } from '@/hooks/community/useUnsentMessages';
import { t } from '@/locales';

/** Links to the thread of the first of `messages`. */
export function FailedMessagesNotice({ messages, text }: { messages: OutgoingMessage[]; text: string }) {
  const [firstMessage] = messages;
  if (!firstMessage) return null;
  return (
    <View className="pb-2">
      <Notice
        icon={CircleAlert}
        accent="primary"
        message={text}
        actions={[
          {
            label: t('messages.showUndeliverable'),
            onPress: () => router.push(`/messages/${firstMessage.threadId}`),
          },
        ]}
      />
    </View>
  );
}
