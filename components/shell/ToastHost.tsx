import * as Haptics from 'expo-haptics';
import Bell from 'lucide-react-native/icons/bell';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SvgXml } from 'react-native-svg';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { IconSquare } from '@/components/ui/display/Icon';
import { Pressable } from '@/components/ui/controls/Pressable';
import { ErrorToastContext } from '@/components/ui/feedback/Sheet';
import { Text } from '@/components/ui/display/Text';
import { useReducedMotion } from '@/hooks/device/useReducedMotion';
import { removeCurrentToast, useToastStore } from '@/stores/toast.store';
import type { ToastMessage } from '@/types/toast';

const STYLES = {
  success: { icon: CircleCheck, accent: 'done', visibleMs: 2_500 },
  error: { icon: CircleAlert, accent: 'primary', visibleMs: 6_000 },
  badge: { icon: CircleCheck, accent: 'done', visibleMs: 4_500 },
  reminder: { icon: Bell, accent: 'calm', visibleMs: 10_000 },
} as const;

const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

function ToastCard({ kind, title, body, artworkSvg, onPress }: ToastMessage) {
  const handlePress = () => {
    Toast.hide();
    onPress?.();
  };
  return (
    <View role="alert" className="w-full px-4">
      <Pressable
        role="button"
        onPress={handlePress}
        className="flex-row items-center gap-3 rounded-2xl border border-outline bg-card p-3 active:opacity-80"
      >
        {artworkSvg ? (
          <SvgXml xml={artworkSvg} width={56} height={56} />
        ) : (
          <IconSquare icon={STYLES[kind].icon} accent={STYLES[kind].accent} />
        )}
        <View className="flex-1">
          <Text variant="strong">{title}</Text>
          {body ? (
            <Text variant="small" color="muted">
              {body}
            </Text>
          ) : null}
        </View>
      </Pressable>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  card: ({ props, isVisible }: ToastConfigParams<ToastMessage>) =>
    isVisible ? <ToastCard {...props} /> : null,
};

/** Shows the queued toasts one after another. */
function ToastQueue() {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const message = useToastStore(({ queue }) => queue[0]);

  useEffect(() => {
    if (!message) return Toast.hide();
    Toast.show({
      type: 'card',
      props: message,
      visibilityTime: STYLES[message.kind].visibleMs,
      onHide: removeCurrentToast,
    });
    AccessibilityInfo.announceForAccessibility(`${message.title}. ${message.body ?? ''}`);
    if (message.kind === 'badge') void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  }, [message]);

  return (
    <Toast
      config={TOAST_CONFIG}
      animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
      topOffset={insets.top + 68}
    />
  );
}

export function ToastHost({ children }: { children: ReactNode }) {
  const message = useToastStore(({ queue }) => queue[0]);
  return (
    <ErrorToastContext value={message?.kind === 'error' ? (message.body ?? message.title) : undefined}>
      {children}
      <ToastQueue />
    </ErrorToastContext>
  );
}
