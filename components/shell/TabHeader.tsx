import { router } from 'expo-router';
import { Pressable, View } from 'react-native';

import { PersonAvatar } from '@/components/photos/PersonAvatar';
import { Text } from '@/components/ui/Text';
import { useMember } from '@/hooks/useMember';
import { t } from '@/locales';

export function TabHeader({ title, subtitle }: { title: string; subtitle?: string }) {
  const { profile } = useMember();
  return (
    <View className="min-h-[68px] flex-row items-center gap-1 px-4 py-2">
      <View className="flex-1">
        {subtitle ? (
          <Text variant="small" color="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
        <Text role="heading" variant="title" numberOfLines={1}>
          {title}
        </Text>
      </View>
      <Pressable
        role="button"
        aria-label={t('settings.title')}
        onPress={() => router.push('/settings')}
        className="active:opacity-60"
      >
        <PersonAvatar person={profile} size={44} />
      </Pressable>
    </View>
  );
}
