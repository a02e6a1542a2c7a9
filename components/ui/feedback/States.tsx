import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import { ActivityIndicator, View } from 'react-native';

import { t } from '@/locales';

import { Notice } from './Notice';
import { Button, type ButtonProps } from '../controls/Button';
import { IconSquare, type IconComponent } from '../display/Icon';
import { Text } from '../display/Text';
import { useColors } from '../display/Theme';
import { Screen, ScreenHeader } from '../layout/Screen';

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message?: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'variant'>;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  return (
    <View className="items-center gap-3 px-4 py-10">
      <IconSquare icon={icon} accent="primary" size={64} />
      <Text variant="subheading" className="text-center">
        {title}
      </Text>
      {message ? (
        <Text color="muted" className="text-center">
          {message}
        </Text>
      ) : null}
      {action && <Button variant="tinted" className="mt-2" {...action} />}
    </View>
  );
}

export function LoadingState() {
  const colors = useColors();
  return (
    <View className="grow items-center justify-center py-12">
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.primary} />
    </View>
  );
}

export function UnreachableState({ onRetry }: { onRetry?: () => void }) {
  return (
    <EmptyState
      icon={CloudOff}
      title={t('common.unreachableTitle')}
      message={t('common.unreachableMessage')}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}

export function ErrorNotice({ message }: { message: string | undefined }) {
  return message ? <Notice isAlert icon={CircleAlert} accent="primary" message={message} /> : null;
}

export function NotFoundScreen() {
  return (
    <Screen header={<ScreenHeader />}>
      <EmptyState icon={SearchX} title={t('common.notFoundTitle')} message={t('common.notFoundMessage')} />
    </Screen>
  );
}
