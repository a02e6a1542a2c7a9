import Bell from 'lucide-react-native/icons/bell';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
  type ToastShowParams,
} from 'react-native-toast-message';

import { BadgeToast } from '@/components/badges/BadgeToast';
import { Pressable } from '@/components/ui/controls/Pressable';
import { IconSquare } from '@/components/ui/display/Icon';
import { Text } from '@/components/ui/display/Text';
import { ErrorToastContext } from '@/components/ui/feedback/Sheet';
import { useReducedMotion } from '@/hooks/device/useReducedMotion';
import { removeCurrentToast, useToastStore } from '@/stores/toast.store';
import { useToastLayoutStore } from '@/stores/toastLayout.store';
import type { BadgeToastMessage, TextToastMessage } from '@/types/toast';

const STYLES = {
  success: { icon: CircleCheck, accent: 'done', visibleMs: 2_500 },
  error: { icon: CircleAlert, accent: 'primary', visibleMs: 6_000 },
  reminder: { icon: Bell, accent: 'calm', visibleMs: 10_000 },
} as const;

const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

const BADGE_TOAST_OPTIONS: ToastShowParams = {
  type: 'badge',
  position: 'bottom',
  bottomOffset: 0,
  avoidKeyboard: false,
  visibilityTime: 7_000,
  // The library's slide runs on the JavaScript thread on Android, so `BadgeToast` has its own transition.
  animationConfig: NO_ANIMATION,
};

function ToastCard({ kind, title, body, onPress }: TextToastMessage) {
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
        <IconSquare icon={STYLES[kind].icon} accent={STYLES[kind].accent} />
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
  card: ({ props, isVisible }: ToastConfigParams<TextToastMessage>) =>
    isVisible ? <ToastCard {...props} /> : null,
  badge: ({ props, isVisible }: ToastConfigParams<BadgeToastMessage>) =>
    isVisible ? <BadgeToast {...props} /> : null,
};

/** Shows the queued toasts one after another. */
function ToastQueue() {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const message = useToastStore(({ queue }) => queue[0]);
  const spacerHeight = useToastLayoutStore((layout) =>
    layout.isTabBarVisible ? 0 : layout.badgeToastHeight,
  );

  useEffect(() => {
    if (!message) {
      Toast.hide();
    } else if (message.kind === 'badge') {
      Toast.show({ ...BADGE_TOAST_OPTIONS, props: message, onHide: removeCurrentToast });
    } else {
      const visibilityTime = STYLES[message.kind].visibleMs;
      Toast.show({ type: 'card', props: message, visibilityTime, onHide: removeCurrentToast });
      AccessibilityInfo.announceForAccessibility(`${message.title}. ${message.body ?? ''}`);
    }
  }, [message]);

  return (
    <>
      {/* This spacer shortens the screen above it, so that the badge toast overlaps nothing. `AppTabs` shortens its own. */}
      <View style={{ height: spacerHeight }} />
      <Toast
        config={TOAST_CONFIG}
        animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
        topOffset={insets.top + 96}
      />
    </>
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
