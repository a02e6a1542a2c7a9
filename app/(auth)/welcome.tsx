import { router } from 'expo-router';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Sun from 'lucide-react-native/icons/sun';
import Timer from 'lucide-react-native/icons/timer';
import { View } from 'react-native';

import { Button } from '@/components/ui/controls/Button';
import { IconSquare } from '@/components/ui/display/Icon';
import { Logo } from '@/components/ui/display/Logo';
import { Text } from '@/components/ui/display/Text';
import { Screen } from '@/components/ui/layout/Screen';
import { t } from '@/locales';

const FEATURE_HIGHLIGHTS = [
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
        <Logo size={150} />
        <Text role="heading" variant="display">
          {t('common.appName')}
        </Text>
        <Text variant="subheading" color="primary">
          {t('auth.tagline')}
        </Text>
      </View>
      <View className="gap-4 px-2">
        {FEATURE_HIGHLIGHTS.map(({ key, icon, accent }) => (
          <View key={key} className="flex-row items-center gap-3">
            <IconSquare icon={icon} accent={accent} size={44} />
            <Text className="flex-1">{t(`auth.highlights.${key}`)}</Text>
          </View>
        ))}
      </View>
    </Screen>
  );
}
