import { StackActions, useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, TAB_BAR_HEIGHT, TAB_BAR_MARGIN } from '@/constants/layout';
import { t } from '@/locales';

import { KeyboardFrame } from './KeyboardFrame';
import { IconButton } from '../controls/IconButton';
import { Text } from '../display/Text';

/** Padding for scrolling content that keeps its end clear of the home bar and the tab bar. */
export function useContentPadding(hasTabBar = false) {
  const insets = useSafeAreaInsets();
  const tabBarSpace = hasTabBar ? TAB_BAR_HEIGHT + TAB_BAR_MARGIN : 0;
  return {
    paddingHorizontal: GUTTER,
    paddingTop: 4,
    paddingBottom: insets.bottom + tabBarSpace + GUTTER * 1.5,
  };
}

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  onBack?: () => void;
  actions?: ReactNode;
}

export function ScreenHeader({ title, subtitle, onBack, actions }: ScreenHeaderProps) {
  const navigation = useNavigation();

  // The root stack's anchor is open to members only, so a link can leave any other user with no history.
  function goBack(): void {
    const firstRouteName = navigation.getState()?.routeNames[0];
    if (navigation.canGoBack()) navigation.goBack();
    else if (firstRouteName) navigation.dispatch(StackActions.replace(firstRouteName));
  }

  return (
    <View className="min-h-14 flex-row items-center gap-1 py-1 pl-1 pr-2">
      <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onBack ?? goBack} />
      <View className="flex-1">
        {title ? (
          <Text role="heading" variant="subheading" numberOfLines={2}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

interface ScreenProps {
  header?: ReactNode;
  /** Pinned above the keyboard and the home bar. */
  footer?: ReactNode;
  hasTabBar?: boolean;
  /** False for content that scrolls by itself, such as a virtualised list. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
}

export function Screen({ header, footer, hasTabBar, isScrollable = true, scrollRef, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const contentPadding = useContentPadding(hasTabBar);
  return (
    <KeyboardFrame>
      <View role="main" className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
        {header}
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[contentPadding, { flexGrow: 1, gap: GUTTER }]}
          >
            {children}
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer ? (
          <View
            className="gap-2 border-t border-border px-4 pt-3"
            style={{ paddingBottom: insets.bottom + 12 }}
          >
            {footer}
          </View>
        ) : null}
      </View>
    </KeyboardFrame>
  );
}
