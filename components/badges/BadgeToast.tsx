import * as Haptics from 'expo-haptics';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { Pressable } from '@/components/ui/controls/Pressable';
import { Icon } from '@/components/ui/display/Icon';
import { Text } from '@/components/ui/display/Text';
import { t } from '@/locales';
import type { BadgeToastMessage } from '@/types/toast';

import { BadgeArtwork } from './BadgeArtwork';
import { EntranceTransition } from './EntranceTransition';

const ARTWORK_SIZE = 48;
const ARTWORK_START_KEYFRAME = { opacity: 0, rotation: -25, scaleX: 0.4, scaleY: 0.4 };

export interface BadgeToastProps {
  message: BadgeToastMessage;
  /** Reports the toast's height, excluding the bottom safe area inset. */
  onHeightChange: (height: number) => void;
}

export function BadgeToast({ message: { firstBadge, badgeIds }, onHeightChange }: BadgeToastProps) {
  const insets = useSafeAreaInsets();
  const title = t('badges.toastTitle', { name: firstBadge.name });
  const body =
    badgeIds.length > 1
      ? t('badges.andMore', { count: badgeIds.length - 1 })
      : t('badges.goalMet', { criteria: firstBadge.criteria });

  useEffect(() => {
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  }, []);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${body}`);
  }, [title, body]);

  function openReveal(): void {
    Toast.hide();
    router.push({ pathname: '/badges/reveal', params: { ids: badgeIds.join(',') } });
  }

  return (
    <View
      role="alert"
      className="w-full rounded-t-3xl bg-streakTint"
      style={{ paddingBottom: insets.bottom }}
    >
      <Pressable
        role="button"
        onPress={openReveal}
        onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
        className="flex-row items-center gap-3 px-4 py-3 active:opacity-70"
      >
        <View style={{ width: ARTWORK_SIZE, height: ARTWORK_SIZE }}>
          <EntranceTransition from={ARTWORK_START_KEYFRAME} durationMs={600}>
            <BadgeArtwork badge={firstBadge} size={ARTWORK_SIZE} />
          </EntranceTransition>
        </View>
        <View className="flex-1">
          <Text variant="strong">{title}</Text>
          <Text variant="small" color="muted" numberOfLines={2}>
            {body}
          </Text>
        </View>
        <Icon icon={ChevronRight} color="streak" />
      </Pressable>
    </View>
  );
}
