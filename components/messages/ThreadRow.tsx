import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PersonAvatar } from '@/components/photos/PersonAvatar';
import { Tag } from '@/components/ui/display/Tag';
import { Text } from '@/components/ui/display/Text';
import { ListRow } from '@/components/ui/layout/List';
import type { Thread } from '@/domain/community/threads';
import { useUnreadCount } from '@/hooks/community/useUnreadCounts';
import { useFailedMessages } from '@/hooks/community/useUnsentMessages';
import { t } from '@/locales';
import { selectUserId, useAuthStore } from '@/stores/auth.store';

import { describeLastMessage, getPartner } from './threadText';

interface ThreadRowProps {
  thread: Thread;
  subtitle?: string;
  /** Replaces the text of the last message. */
  preview?: string;
  tag?: ReactNode;
}

export function ThreadRow({ thread, subtitle, preview, tag }: ThreadRowProps) {
  const userId = useAuthStore(selectUserId);
  const partner = getPartner(thread, userId);
  const unreadCount = useUnreadCount([thread]);
  const failedCount = useFailedMessages().filter(({ threadId }) => threadId === thread.id).length;
  return (
    <ListRow
      leading={<PersonAvatar person={partner} size={44} />}
      title={partner.displayName}
      subtitle={subtitle}
      onPress={() => router.push(`/messages/${thread.id}`)}
    >
      <Text
        variant={unreadCount > 0 ? 'label' : 'small'}
        color={unreadCount > 0 ? 'text' : 'muted'}
        numberOfLines={1}
      >
        {preview ?? describeLastMessage(thread, userId)}
      </Text>
      <View className="flex-row flex-wrap gap-1">
        {tag}
        {unreadCount > 0 && <Tag accent="primary" label={t('messages.unread', { unreadCount })} />}
        {failedCount > 0 && (
          <Tag icon={CircleAlert} accent="primary" label={t('messages.failed', { failedCount })} />
        )}
      </View>
    </ListRow>
  );
}
