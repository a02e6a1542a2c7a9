import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PersonAvatar } from '@/components/photos/PersonAvatar';
import { ListRow } from '@/components/ui/layout/List';
import { Tag } from '@/components/ui/display/Tag';
import { Text } from '@/components/ui/display/Text';
import type { ListedThread } from '@/hooks/community/useThreads';
import { t } from '@/locales';
import { selectUserId, useAuthStore } from '@/stores/auth.store';

import { describeLastMessage, getPartner } from './threadText';

export function ThreadRow({ thread, tag }: { thread: ListedThread; tag?: ReactNode }) {
  const userId = useAuthStore(selectUserId);
  const partner = getPartner(thread, userId);
  const { unreadCount } = thread;
  return (
    <ListRow
      leading={<PersonAvatar person={partner} size={44} />}
      title={partner.displayName}
      onPress={() => router.push(`/messages/${thread.id}`)}
    >
      <Text
        variant={unreadCount > 0 ? 'label' : 'small'}
        color={unreadCount > 0 ? 'text' : 'muted'}
        numberOfLines={1}
      >
        {describeLastMessage(thread, userId)}
      </Text>
      <View className="flex-row flex-wrap gap-1">
        {tag}
        {unreadCount > 0 && <Tag accent="primary" label={t('messages.unread', { unreadCount })} />}
      </View>
    </ListRow>
  );
}
