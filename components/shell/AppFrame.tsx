import { DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactNode } from 'react';
import { Appearance, Platform, useColorScheme, View } from 'react-native';

import { ColorSchemeContext, ThemeScope } from '@/components/ui/display/Theme';
import { PALETTES } from '@/constants/colors';
import { usePreferencesStore } from '@/stores/preferences.store';

import { ToastHost } from './ToastHost';

/** Applies the theme, centres the app in a wide window, and hosts toasts. */
export function AppFrame({ children }: { children: ReactNode }) {
  const theme = usePreferencesStore((preferences) => preferences.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, ...PALETTES[scheme] },
    }),
    [scheme],
  );

  // The keyboard and the system's dialogs follow the native appearance.
  useEffect(() => {
    if (Platform.OS !== 'web') Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  }, [theme]);

  return (
    <ColorSchemeContext value={scheme}>
      <ThemeProvider value={navigationTheme}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <ThemeScope className="flex-1 items-center bg-surface">
          <View className="w-full max-w-content flex-1 overflow-hidden bg-background">
            <ToastHost>{children}</ToastHost>
          </View>
        </ThemeScope>
      </ThemeProvider>
    </ColorSchemeContext>
  );
}
