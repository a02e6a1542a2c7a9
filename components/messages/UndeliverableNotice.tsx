import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';

import { Notice } from '@/components/ui/feedback/Notice';
import { findById } from '@/domain/collections';
import type { Thread } from '@/domain/community/threads';
import { useFailedMessages } from '@/hooks/community/useUnsentMessages';
import { t } from '@/locales';

/** Links to her failed messages whose thread is not in `threads`, and so has no row to mark. */
export function UndeliverableNotice({ threads }: { threads: Thread[] }) {
  const messages = useFailedMessages().filter(({ threadId }) => !findById(threads, threadId));
  const [firstMessage] = messages;
  if (!firstMessage) return null;
  return (
    <View className="pb-2">
      <Notice
        icon={CircleAlert}
        accent="primary"
        message={t('messages.undeliverable', { count: messages.length })}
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
