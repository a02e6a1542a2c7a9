import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { clsx } from 'clsx';
import { BlurView } from 'expo-blur';
import { use } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { NARROW_WINDOW_WIDTH, TAB_BAR_HEIGHT, TAB_BAR_MARGIN } from '@/constants/layout';

import { Pressable } from '../controls/Pressable';
import { Icon, type IconComponent } from '../display/Icon';
import { Text } from '../display/Text';
import { ColorSchemeContext } from '../display/Theme';

interface TabBarProps extends BottomTabBarProps {
  iconsByRoute: Record<string, IconComponent>;
}

export function TabBar({ state, descriptors, navigation, insets, iconsByRoute }: TabBarProps) {
  const colorScheme = use(ColorSchemeContext);
  const labelSize = useWindowDimensions().width < NARROW_WINDOW_WIDTH ? 10 : 11;

  return (
    <View
      role="tablist"
      className="absolute flex-row overflow-hidden rounded-3xl border border-border p-1"
      style={{
        height: TAB_BAR_HEIGHT,
        left: TAB_BAR_MARGIN,
        right: TAB_BAR_MARGIN,
        bottom: insets.bottom + TAB_BAR_MARGIN,
      }}
    >
      <BlurView tint={colorScheme} intensity={60} style={StyleSheet.absoluteFill} />
      <View className="absolute inset-0 bg-frosted" />
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const icon = iconsByRoute[route.name];
        const { title, tabBarBadge } = descriptors[route.key]?.options ?? {};
        const color = isSelected ? 'primary' : 'muted';
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-label={tabBarBadge ? `${title}, ${tabBarBadge}` : undefined}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name)}
            className={clsx(
              'min-w-12 grow items-center justify-center gap-0.5 rounded-[20px] active:opacity-60',
              isSelected ? 'bg-primaryTint' : 'bg-transparent',
            )}
          >
            <View>
              {icon && <Icon icon={icon} color={color} size={22} />}
              {tabBarBadge ? (
                <View className="absolute -right-2 -top-1 h-2.5 w-2.5 rounded-full bg-primary" />
              ) : null}
            </View>
            <Text
              variant="tag"
              color={color}
              numberOfLines={1}
              allowFontScaling={false}
              style={{ fontSize: labelSize }}
            >
              {title}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
