import { memo } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { TEXT_STYLES, type TextVariant } from '@/constants/typography';

import { useColors } from './Theme';

/** Large type is already legible, so it scales less than body text does. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  clock: 1.1,
  display: 1.2,
  title: 1.3,
  heading: 1.5,
};

const styles = StyleSheet.create(TEXT_STYLES);

interface TextProps extends Omit<NativeTextProps, 'onPress'> {
  variant?: TextVariant;
  color?: ColorToken;
}

export const Text = memo(function Text({ variant = 'body', color = 'text', style, ...props }: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[styles[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
});
