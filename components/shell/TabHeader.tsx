import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { View } from 'react-native';

import { PersonAvatar } from '@/components/photos/PersonAvatar';
import { CountBadge } from '@/components/ui/display/CountBadge';
import { IconButton } from '@/components/ui/controls/IconButton';
import { LargeHeader } from '@/components/ui/layout/LargeHeader';
import { Pressable } from '@/components/ui/controls/Pressable';
import { useMember } from '@/hooks/member/useMember';
import { useRecentUnreadCount } from '@/hooks/community/useThreads';
import { t } from '@/locales';

function MessagesButton() {
  const unreadCount = useRecentUnreadCount();
  return (
    <View>
      <IconButton
        icon={MessageCircle}
        label={unreadCount > 0 ? t('messages.withUnread', { unreadCount }) : t('messages.title')}
        onPress={() => router.push('/threads')}
      />
      <View aria-hidden className="absolute right-0 top-0" style={{ pointerEvents: 'none' }}>
        <CountBadge count={unreadCount} />
      </View>
    </View>
  );
}

export function TabHeader(props: { title: string; subtitle?: string }) {
  const profile = useMember((state) => state.profile);
  return (
    <LargeHeader {...props}>
      <MessagesButton />
      <Pressable
        role="button"
        aria-label={t('settings.title')}
        onPress={() => router.push('/settings')}
        className="active:opacity-60"
      >
        <PersonAvatar person={profile} size={44} />
      </Pressable>
    </LargeHeader>
  );
}
