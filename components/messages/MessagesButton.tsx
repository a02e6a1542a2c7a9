import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageCircleWarning from 'lucide-react-native/icons/message-circle-warning';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/controls/IconButton';
import { CountBadge } from '@/components/ui/display/CountBadge';
import { MAX_EXACT_UNREAD_COUNT, useTotalUnreadCount } from '@/hooks/community/useUnreadCounts';
import { useFailedMessages } from '@/hooks/community/useUnsentMessages';
import { t } from '@/locales';

function describeMessageCounts(unreadCount: number, failedCount: number): string {
  const parts = [t('messages.title')];
  if (unreadCount > MAX_EXACT_UNREAD_COUNT)
    parts.push(t('messages.unreadAbove', { unreadCount: MAX_EXACT_UNREAD_COUNT }));
  else if (unreadCount > 0) parts.push(t('messages.unread', { unreadCount }));
  if (failedCount > 0) parts.push(t('messages.failed', { failedCount }));
  return parts.join(', ');
}

export function MessagesButton() {
  const unreadCount = useTotalUnreadCount();
  const failedCount = useFailedMessages().length;
  return (
    <View>
      <IconButton
        icon={failedCount > 0 ? MessageCircleWarning : MessageCircle}
        color={failedCount > 0 ? 'primary' : 'text'}
        label={describeMessageCounts(unreadCount, failedCount)}
        onPress={() => router.push('/threads')}
      />
      <View aria-hidden className="absolute right-0 top-0" style={{ pointerEvents: 'none' }}>
        <CountBadge count={unreadCount} maxCount={MAX_EXACT_UNREAD_COUNT} />
      </View>
    </View>
  );
}
