import { Image } from 'expo-image';
import { router } from 'expo-router';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Sun from 'lucide-react-native/icons/sun';
import Timer from 'lucide-react-native/icons/timer';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconSquare } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { t } from '@/locales';

const PROMISES = [
  { key: 'plan', icon: Sun, accent: 'streak' },
  { key: 'time', icon: Timer, accent: 'done' },
  { key: 'life', icon: CalendarHeart, accent: 'calm' },
] as const;

export default function WelcomeScreen() {
  return (
    <Screen
      footer={
        <>
          <Button label={t('auth.getStarted')} onPress={() => router.push('/sign-up')} />
          <Button label={t('auth.haveAccount')} variant="plain" onPress={() => router.push('/sign-in')} />
        </>
      }
    >
      <View className="grow items-center justify-center gap-1 pt-6">
        <View className="mb-5 rounded-full bg-primaryTint p-7">
          <Image source={require('@/assets/logo.png')} alt="" style={{ width: 150, height: 150 }} />
        </View>
        <Text role="heading" variant="display">
          {t('common.appName')}
        </Text>
        <Text variant="subheading" color="primary">
          {t('auth.tagline')}
        </Text>
      </View>
      <View className="gap-4 px-2">
        {PROMISES.map(({ key, icon, accent }) => (
          <View key={key} className="flex-row items-center gap-3">
            <IconSquare icon={icon} accent={accent} size={44} />
            <Text className="flex-1">{t(`auth.promises.${key}`)}</Text>
          </View>
        ))}
      </View>
    </Screen>
  );
}
