import { router } from 'expo-router';

import { MessagesButton } from '@/components/messages/MessagesButton';
import { PersonAvatar } from '@/components/photos/PersonAvatar';
import { Pressable } from '@/components/ui/controls/Pressable';
import { LargeHeader, type LargeHeaderProps } from '@/components/ui/layout/LargeHeader';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

export function TabHeader(props: Omit<LargeHeaderProps, 'children'>) {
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
