import { clsx } from 'clsx';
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
import { TAB_BAR_MARGIN, TAB_BAR_OUTER_HEIGHT } from '@/constants/layout';
import { t } from '@/locales';
import { setBadgeToastHeight, useToastLayoutStore } from '@/stores/toastLayout.store';
import type { BadgeToastMessage } from '@/types/toast';

import { BadgeArtwork } from './BadgeArtwork';
import { EntranceTransition } from './EntranceTransition';

const ARTWORK_SIZE = 48;
const ARTWORK_START_KEYFRAME = { opacity: 0, rotation: -25, scaleX: 0.4, scaleY: 0.4 };

export function BadgeToast({ firstBadge, badgeIds }: BadgeToastMessage) {
  const insets = useSafeAreaInsets();
  const isTabBarVisible = useToastLayoutStore((layout) => layout.isTabBarVisible);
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

  useEffect(() => () => setBadgeToastHeight(0), []);

  function openReveal(): void {
    Toast.hide();
    router.push({ pathname: '/badges/reveal', params: { ids: badgeIds.join(',') } });
  }

  return (
    <View
      role="alert"
      className={clsx('self-stretch bg-streakTint', isTabBarVisible ? 'rounded-3xl' : 'rounded-t-3xl')}
      style={
        isTabBarVisible
          ? { marginHorizontal: TAB_BAR_MARGIN, marginBottom: insets.bottom + TAB_BAR_OUTER_HEIGHT }
          : { paddingBottom: insets.bottom }
      }
    >
      <Pressable
        role="button"
        onPress={openReveal}
        onLayout={({ nativeEvent }) => setBadgeToastHeight(nativeEvent.layout.height)}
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
