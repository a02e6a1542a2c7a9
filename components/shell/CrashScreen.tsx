import type { ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/feedback/States';
import { t } from '@/locales';

import { AppFrame } from './AppFrame';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <AppFrame>
      <View className="flex-1 justify-center">
        <EmptyState
          icon={CircleAlert}
          title={t('common.crashTitle')}
          message={t('common.crashMessage')}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      </View>
    </AppFrame>
  );
}
