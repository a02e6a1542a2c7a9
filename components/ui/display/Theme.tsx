import { vars } from 'nativewind';
import { createContext, use } from 'react';
import { View, type ViewProps } from 'react-native';

import { PALETTES, type ColorScheme } from '@/constants/colors';

export const ColorSchemeContext = createContext<ColorScheme>('light');

const THEME_VARIABLES = { light: vars(PALETTES.light), dark: vars(PALETTES.dark) };

export function useColors() {
  return PALETTES[use(ColorSchemeContext)];
}

/** Defines Tailwind's colour variables. A modal needs its own, since the web renders it outside the root. */
export function ThemeScope(props: Omit<ViewProps, 'style'>) {
  return <View {...props} style={THEME_VARIABLES[use(ColorSchemeContext)]} />;
}
